import type {
  EventCount,
  EventPin,
  EventSearchQuery,
  GeoBounds,
  PagedList,
  Teacher,
  TeacherSearchQuery,
  TeacherSuggestion,
  TeacherSuggestionsQuery,
  YogaEvent,
} from '@unfurl/contract';
import type { HttpClient } from './httpClient';

export function fetchEvents(
  api: HttpClient,
  query: Partial<EventSearchQuery>,
  signal: AbortSignal,
): Promise<PagedList<YogaEvent>> {
  return api.get('/events', { query, signal });
}

export function fetchEventCount(
  api: HttpClient,
  query: Partial<EventSearchQuery>,
  signal: AbortSignal,
): Promise<EventCount> {
  return api.get('/event-count', { query, signal });
}

export async function fetchEventPins(
  api: HttpClient,
  query: Partial<EventSearchQuery> & GeoBounds,
  signal: AbortSignal,
): Promise<EventPin[]> {
  const { items } = await api.get<PagedList<EventPin>>('/event-pins', { query, signal });
  return items;
}

export function fetchTeachers(
  api: HttpClient,
  query: Partial<TeacherSearchQuery>,
  signal: AbortSignal,
): Promise<PagedList<Teacher>> {
  return api.get('/teachers', { query, signal });
}

export async function fetchTeacherSuggestions(
  api: HttpClient,
  query: Partial<TeacherSuggestionsQuery>,
  signal: AbortSignal,
): Promise<TeacherSuggestion[]> {
  const { items } = await api.get<PagedList<TeacherSuggestion>>('/teacher-suggestions', {
    query,
    signal,
  });
  return items;
}
