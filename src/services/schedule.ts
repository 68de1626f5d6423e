import {
  MAX_PAGE_SIZE,
  type CalendarSubscription,
  type PagedList,
  type ScheduleItem,
  type ScheduleQuery,
  type ScheduleSummary,
  type YogaEvent,
} from '@unfurl/contract';
import type { HttpClient } from './httpClient';

/** Drops each item's `booking`: it equals `event.myBooking`, which the entity cache keeps current. */
export async function fetchScheduleEvents(
  api: HttpClient,
  query: Partial<ScheduleQuery>,
  signal: AbortSignal,
): Promise<PagedList<YogaEvent>> {
  const page = await api.get<PagedList<ScheduleItem>>('/schedule', { query, signal });
  return { ...page, items: page.items.map(item => item.event) };
}

export function fetchScheduleSummary(
  api: HttpClient,
  timeZone: string,
  signal: AbortSignal,
): Promise<ScheduleSummary> {
  return api.get('/schedule/summary', { query: { tz: timeZone }, signal });
}

export function fetchSeriesEvents(
  api: HttpClient,
  seriesId: string,
  signal: AbortSignal,
): Promise<PagedList<YogaEvent>> {
  return api.get('/events', { query: { seriesId, limit: MAX_PAGE_SIZE }, signal });
}

export function fetchCalendarSubscription(
  api: HttpClient,
  signal: AbortSignal,
): Promise<CalendarSubscription> {
  return api.get('/me/calendar', { signal });
}

/** Creates the subscription address, which revokes any previous one. */
export function issueCalendarSubscription(api: HttpClient): Promise<CalendarSubscription> {
  return api.put('/me/calendar');
}

export function revokeCalendarSubscription(api: HttpClient): Promise<CalendarSubscription> {
  return api.delete('/me/calendar');
}
