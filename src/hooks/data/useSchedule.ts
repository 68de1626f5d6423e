import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MAX_PAGE_SIZE, type ScheduleSummary, type YogaEvent } from '@unfurl/contract';
import { useEffect } from 'react';
import { fetchScheduleEvents, fetchScheduleSummary } from '../../services/schedule';
import { getDeviceTimeZone } from '../../utils/times';
import { useIsSocketAttemptSettled } from '../realtime/socketAttempt';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

// No key contains the phone's time zone, so the offline cache still matches after a flight.

/** The first page has the default size, so that it arrives quickly. Later pages are full-size. */
export function useUpcomingSchedule(): PagedQueryResult<YogaEvent> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.schedule, 'upcoming'],
    fetchPage({ cursor, signal }) {
      const limit = cursor ? MAX_PAGE_SIZE : undefined;
      return fetchScheduleEvents(api, { when: 'upcoming', cursor, limit }, signal);
    },
    enabled: useIsSocketAttemptSettled(),
  });
}

export function usePastSchedule(): PagedQueryResult<YogaEvent> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.schedule, 'past'],
    fetchPage: ({ cursor, signal }) => fetchScheduleEvents(api, { when: 'past', cursor }, signal),
  });
}

export function useScheduleSummary({ enabled = true } = {}): UseQueryResult<ScheduleSummary> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.schedule, 'summary'],
    queryFn: ({ signal }) => fetchScheduleSummary(api, getDeviceTimeZone(), signal),
    enabled,
  });
}

/** Fetches one page of `query` after another while `isEnabled`. A failed request ends the run. */
export function useAutoPaging(query: PagedQueryResult<unknown>, isEnabled: boolean): void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const shouldFetch = isEnabled && query.isEnabled && hasNextPage && !isFetching && !isError;
  const itemCount = data?.length;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, itemCount, fetchNextPage]);
}
