import type {
  AddressMatch,
  EventCancellation,
  EventStats,
  Follower,
  GeoPoint,
  PagedList,
  SeriesScope,
  StudioEventsQuery,
  StudioSummary,
  TimeZoneOption,
  Venue,
  VenueDefaults,
  YogaEvent,
} from '@unfurl/contract';
import type { HttpClient } from './httpClient';

export function fetchStudioSummary(api: HttpClient, signal: AbortSignal): Promise<StudioSummary> {
  return api.get('/studio', { signal });
}

export function fetchStudioEvents(
  api: HttpClient,
  query: Partial<StudioEventsQuery>,
  signal: AbortSignal,
): Promise<PagedList<YogaEvent>> {
  return api.get('/studio/events', { query, signal });
}

export function fetchFollowers(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<PagedList<Follower>> {
  return api.get('/studio/followers', { query: { cursor }, signal });
}

export function fetchVenues(api: HttpClient, signal: AbortSignal): Promise<PagedList<Venue>> {
  return api.get('/studio/venues', { signal });
}

export function fetchAddressMatch(
  api: HttpClient,
  address: string,
  signal: AbortSignal,
): Promise<AddressMatch> {
  return api.get('/studio/address-match', { query: { q: address }, signal });
}

export function fetchVenueDefaults(
  api: HttpClient,
  point: GeoPoint,
  signal: AbortSignal,
): Promise<VenueDefaults> {
  return api.get('/studio/venue-defaults', { query: point, signal });
}

export function fetchTimeZones(
  api: HttpClient,
  signal: AbortSignal,
): Promise<PagedList<TimeZoneOption>> {
  return api.get('/studio/time-zones', { signal });
}

export function fetchEventStats(
  api: HttpClient,
  eventId: string,
  scope: SeriesScope,
  signal: AbortSignal,
): Promise<EventStats> {
  return api.get(`/events/${eventId}/stats`, { query: { scope }, signal });
}

export function cancelEvent(
  api: HttpClient,
  eventId: string,
  cancellation: EventCancellation,
): Promise<YogaEvent> {
  return api.post(`/events/${eventId}/cancel`, cancellation);
}
