import { QueryClient } from '@tanstack/react-query';
import { QUERY_STALE_TIME_MS } from '../config/cache';
import { dropExcessPages } from './pageRetention';
import { launchQueryKeys, persistedQueryKeys } from './persistedQueryKeys';

export function createQueryClient(): QueryClient {
  // With `networkMode: 'always'` an offline request fails at once. The default mode would pause it,
  // and a paused reservation could be sent hours later.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: QUERY_STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  // Garbage collection would drop a tab that was not opened from the offline cache.
  for (const queryKey of Object.values(persistedQueryKeys)) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  for (const queryKey of launchQueryKeys) {
    const defaults = queryClient.getQueryDefaults(queryKey);
    queryClient.setQueryDefaults(queryKey, { ...defaults, refetchOnMount: false });
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerRemoved' && query.getObserversCount() === 0) dropExcessPages(query);
  });

  return queryClient;
}
