import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CalendarSubscription } from '@unfurl/contract';
import {
  fetchCalendarSubscription,
  issueCalendarSubscription,
  revokeCalendarSubscription,
} from '../../services/schedule';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';

const QUERY_KEY = [...queryKeys.preferences, 'calendar'];

export type SubscriptionChange = 'issue' | 'revoke';

export function useCalendarSubscription(): UseQueryResult<CalendarSubscription> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => fetchCalendarSubscription(api, signal),
  });
}

export function useChangeCalendarSubscription(): UseMutationResult<
  CalendarSubscription,
  Error,
  SubscriptionChange
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: change =>
      change === 'issue' ? issueCalendarSubscription(api) : revokeCalendarSubscription(api),
    onSuccess: subscription => queryClient.setQueryData(QUERY_KEY, subscription),
  });
}
