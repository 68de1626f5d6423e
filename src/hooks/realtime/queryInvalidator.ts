import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

const THROTTLE_INTERVAL_MS = 500;

/** Refetches the queries under `queryKey`, and discards any response that is still in flight. */
export function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // An invalidation alone does not restart the first fetch of a query.
  void queryClient.cancelQueries({ queryKey, predicate: query => query.state.data === undefined });
  return queryClient.invalidateQueries({ queryKey });
}

/**
 * Returns a function that invalidates queries at once, then at most once per interval. Many
 * bookings in a row, or an edit to a whole series, would otherwise start a request per frame.
 */
export function createQueryInvalidator(queryClient: QueryClient): (keys: QueryKey[]) => void {
  const pendingKeys = new Map<string, QueryKey>();
  let isThrottled = false;

  async function flushKeys(): Promise<void> {
    const keys = [...pendingKeys.values()];
    pendingKeys.clear();
    isThrottled = keys.length > 0;
    if (!isThrottled) return;
    // An invalidation cancels a refetch in progress, so on a slow network none would finish.
    await Promise.all(keys.map(queryKey => restartQueries(queryClient, queryKey)));
    setTimeout(() => void flushKeys(), THROTTLE_INTERVAL_MS);
  }

  return keys => {
    keys.forEach(key => pendingKeys.set(hashKey(key), key));
    if (!isThrottled) void flushKeys();
  };
}
