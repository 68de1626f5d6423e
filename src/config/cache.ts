/** A query younger than this is not refetched on mount or when the app returns to the foreground. */
export const QUERY_STALE_TIME_MS = 15_000;

/** Android cannot read a stored value of more than about 2 MB. */
export const OFFLINE_CACHE_MAX_BYTES = 1_000_000;

/**
 * A refetch requests a list's pages in sequence before it shows new rows, so it requests at most
 * this many. The offline cache, a manual refresh and a list that is no longer mounted keep no more.
 */
export const MAX_RETAINED_PAGES = 5;

/** Increment it when the shape of a persisted response changes: older caches are then discarded. */
export const OFFLINE_CACHE_VERSION = '1';
