import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

const THROTTLE_INTERVAL_MS = 500;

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
    await Promise.all(keys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
    setTimeout(() => void flushKeys(), THROTTLE_INTERVAL_MS);
  }

  return keys => {
    keys.forEach(key => pendingKeys.set(hashKey(key), key));
    if (!isThrottled) void flushKeys();
  };
}
