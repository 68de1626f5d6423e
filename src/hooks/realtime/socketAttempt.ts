import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';

const QUERY_KEY = ['socketAttemptSettled'];

export function markSocketAttemptSettled(queryClient: QueryClient): void {
  queryClient.setQueryData(QUERY_KEY, true);
}

/**
 * True once the session's first socket is ready, has failed or is overdue. A query that is fetched
 * earlier must be fetched again when the socket is ready, so the lists that mount at launch wait.
 */
export function useIsSocketAttemptSettled(): boolean {
  return useQuery<boolean>({ queryKey: QUERY_KEY, queryFn: skipToken }).data ?? false;
}
