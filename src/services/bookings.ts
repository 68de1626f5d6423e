import type { Booking, PagedList, ReservationInput, YogaEvent } from '@unfurl/contract';
import type { HttpClient } from './httpClient';
import { hasErrorCode } from './requestError';

/** Resolves to the existing booking when there is one, as after a request that timed out. */
export async function reserveSeat(
  api: HttpClient,
  eventId: string,
  input: ReservationInput,
): Promise<Booking> {
  try {
    return await api.post<Booking>(`/events/${eventId}/bookings`, input);
  } catch (error) {
    if (hasErrorCode(error, 'already_booked') && error.details.booking)
      return error.details.booking;
    throw error;
  }
}

export function fetchBooking(
  api: HttpClient,
  bookingId: string,
  signal: AbortSignal,
): Promise<Booking> {
  return api.get(`/bookings/${bookingId}`, { signal });
}

export function cancelReservation(api: HttpClient, bookingId: string): Promise<Booking> {
  return api.delete(`/bookings/${bookingId}`);
}

export function fetchOverlappingEvents(
  api: HttpClient,
  eventId: string,
  signal: AbortSignal,
): Promise<PagedList<YogaEvent>> {
  return api.get(`/events/${eventId}/overlaps`, { signal });
}
