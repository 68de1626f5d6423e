import type { PagedList, Registration, RegistrationsQuery } from '@unfurl/contract';
import type { HttpClient } from './httpClient';

const BYTE_ORDER_MARK = '\uFEFF';

export interface CheckIn {
  bookingId: string;
  checkedIn: boolean;
}

export function fetchRegistrations(
  api: HttpClient,
  eventId: string,
  query: RegistrationsQuery,
  signal: AbortSignal,
): Promise<PagedList<Registration>> {
  return api.get(`/events/${eventId}/registrations`, { query, signal });
}

/** Excel needs the byte order mark to read UTF-8, and some platforms' HTTP decoders remove it. */
export async function fetchRegistrationsCsv(api: HttpClient, eventId: string): Promise<string> {
  const csv = await api.get<string>(`/events/${eventId}/registrations.csv`, {
    responseType: 'text',
  });
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}

export function saveCheckIn(api: HttpClient, { bookingId, checkedIn }: CheckIn): Promise<void> {
  return api.put(`/bookings/${bookingId}/check-in`, { checkedIn });
}
