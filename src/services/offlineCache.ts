import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import {
  MAX_RETAINED_PAGES,
  OFFLINE_CACHE_MAX_BYTES,
  OFFLINE_CACHE_VERSION,
} from '../config/cache';
import { limitQueries, truncatePages, type DehydratedQuery } from './offlineCacheLimit';
import { persistedQueryKeys } from './persistedQueryKeys';
import type { UserStorage } from './userStorage';

const PERSISTED_ROOTS: unknown[] = Object.values(persistedQueryKeys).flat();

function getRootIndex(queryKey: QueryKey): number {
  return PERSISTED_ROOTS.indexOf(queryKey[0]);
}

/** Unlike the library's default, this keeps a query whose latest refetch failed. */
function shouldPersistQuery(query: Query): boolean {
  return getRootIndex(query.queryKey) >= 0 && query.state.data !== undefined;
}

/** A restored query shows its data without the previous error, and refetches when it mounts. */
function resetFetchState(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

function serializeClient(client: PersistedClient): string {
  const queriesByPriority = client.clientState.queries
    .map(query => truncatePages(resetFetchState(query), MAX_RETAINED_PAGES))
    .sort((first, second) => getRootIndex(first.queryKey) - getRootIndex(second.queryKey));
  const queries = limitQueries(queriesByPriority, OFFLINE_CACHE_MAX_BYTES);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the persisted queries into `queryClient`, then saves them whenever their data changes. */
export async function attachOfflineCache(
  queryClient: QueryClient,
  storage: UserStorage,
): Promise<void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: 'offlineCache',
      serialize: serializeClient,
    }),
    buster: OFFLINE_CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };

  // The library removes an unreadable cache before it rejects, which leaves a cache miss.
  await persistQueryClientRestore(options).catch(() => undefined);

  queryClient.getQueryCache().subscribe(event => {
    const hasNewData =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (hasNewData && shouldPersistQuery(event.query)) void persistQueryClientSave(options);
  });
}
