import { partialMatchKey, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { isUuid, MAX_WATCHED_EVENTS, type PagedList } from '@unfurl/contract';
import { createStore } from '../../services/store';
import type { Unsubscribe } from '../../types/device';
import { queryKeys } from '../data/queryKeys';

/** The cache's other event types fire on every render of a query hook, and change no list. */
const LIST_CHANGE_TYPES = ['updated', 'observerAdded', 'observerRemoved'];

/** One element per mounted `useWatchedEvent`, newest first. */
export const eventWatchers = createStore<{ eventId: string }[]>([]);

/** Lists the events of `useWatchedEvent`, then those in mounted search results, up to the limit. */
export function listWatchedEventIds(queryClient: QueryClient): string[] {
  const listedIds = queryClient
    .getQueriesData<Partial<InfiniteData<PagedList<{ id: string }>>>>({
      queryKey: queryKeys.events,
      type: 'active',
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items.map(event => event.id));
  // An id from a malformed link would make the server close the socket.
  const openIds = eventWatchers
    .getState()
    .map(watcher => watcher.eventId)
    .filter(isUuid);
  return [...new Set([...openIds, ...listedIds])].slice(0, MAX_WATCHED_EVENTS);
}

export function subscribeToWatchedEvents(
  queryClient: QueryClient,
  onChange: () => void,
): Unsubscribe {
  let previousIds = '';

  function detectChange(): void {
    const ids = listWatchedEventIds(queryClient).join();
    if (ids === previousIds) return;
    previousIds = ids;
    onChange();
  }

  const subscriptions = [
    eventWatchers.subscribe(detectChange),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (LIST_CHANGE_TYPES.includes(type) && partialMatchKey(query.queryKey, queryKeys.events)) {
        detectChange();
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
