import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  EventStats,
  Follower,
  SeriesScope,
  StudioEventGroup,
  StudioSummary,
  YogaEvent,
} from '@unfurl/contract';
import {
  fetchEventStats,
  fetchFollowers,
  fetchStudioEvents,
  fetchStudioSummary,
} from '../../services/studio';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

export function useStudioSummary(): UseQueryResult<StudioSummary> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.studio, 'summary'],
    queryFn: ({ signal }) => fetchStudioSummary(api, signal),
  });
}

export function useStudioEvents(group: StudioEventGroup): PagedQueryResult<YogaEvent> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.studio, 'events', group],
    fetchPage: ({ cursor, signal }) => fetchStudioEvents(api, { group, cursor }, signal),
  });
}

export function useFollowers(): PagedQueryResult<Follower> {
  const api = useApi();
  const { data: summary } = useStudioSummary();
  return usePagedQuery({
    // The count is in the key, so the list is never older than the number shown beside it.
    queryKey: [...queryKeys.studio, 'followers', summary?.followerCount],
    fetchPage: ({ cursor, signal }) => fetchFollowers(api, cursor, signal),
    keepPreviousItems: true,
  });
}

export function useEventStats(eventId: string, scope: SeriesScope): UseQueryResult<EventStats> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.registrations, eventId, 'stats', scope],
    queryFn: ({ signal }) => fetchEventStats(api, eventId, scope, signal),
    staleTime: 0,
  });
}
