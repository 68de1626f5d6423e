import {
  keepPreviousData,
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  EventCount,
  EventPin,
  EventSearchQuery,
  GeoBounds,
  Teacher,
  TeacherSearchQuery,
  TeacherSuggestion,
  TeacherSuggestionsQuery,
  YogaEvent,
} from '@unfurl/contract';
import type { HttpClient } from '../../services/httpClient';
import {
  fetchEventCount,
  fetchEventPins,
  fetchEvents,
  fetchTeachers,
  fetchTeacherSuggestions,
} from '../../services/search';
import { useApi } from '../useApi';
import { useCurrentUser } from '../useSession';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

type EventQuery = Partial<EventSearchQuery>;

export function useEventSearch(query: EventQuery): PagedQueryResult<YogaEvent> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.events, 'search', query],
    fetchPage: ({ cursor, signal }) => fetchEvents(api, { ...query, cursor }, signal),
    keepPreviousItems: true,
  });
}

function buildCountOptions(api: HttpClient, query: EventQuery): UseQueryOptions<EventCount> {
  return {
    queryKey: [...queryKeys.events, 'count', query],
    queryFn: ({ signal }) => fetchEventCount(api, query, signal),
  };
}

export function useEventCount(query: EventQuery): UseQueryResult<EventCount> {
  return useQuery({ ...buildCountOptions(useApi(), query), placeholderData: keepPreviousData });
}

export function useEventCounts(queries: EventQuery[]): UseQueryResult<EventCount>[] {
  const api = useApi();
  return useQueries({ queries: queries.map(query => buildCountOptions(api, query)) });
}

/** Sends no request while `viewport` is null. */
export function useEventPins(
  query: EventQuery,
  viewport: GeoBounds | null,
): UseQueryResult<EventPin[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.events, 'pins', query, viewport],
    queryFn: viewport
      ? ({ signal }) => fetchEventPins(api, { ...query, ...viewport }, signal)
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useTeacherSearch(query: Partial<TeacherSearchQuery>): PagedQueryResult<Teacher> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.teachers, 'search', query],
    fetchPage: ({ cursor, signal }) => fetchTeachers(api, { ...query, cursor }, signal),
    keepPreviousItems: true,
  });
}

export function useTeacherSuggestions(
  query: Partial<TeacherSuggestionsQuery>,
): UseQueryResult<TeacherSuggestion[]> {
  const api = useApi();
  const { styles: favouriteStyles } = useCurrentUser();
  return useQuery({
    queryKey: [...queryKeys.teachers, 'suggestions', query, favouriteStyles],
    queryFn: ({ signal }) => fetchTeacherSuggestions(api, query, signal),
  });
}
