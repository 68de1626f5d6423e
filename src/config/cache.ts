/** A query younger than this is not refetched on mount or when the app returns to the foreground. */
export const QUERY_STALE_TIME_MS = 15_000;

/** Android cannot read a stored value of more than about 2 MB. */
export const OFFLINE_CACHE_MAX_BYTES = 1_000_000;

/**
 * A refetch requests every cached page of a list in sequence before it shows new rows. This limit
 * applies to the offline cache, to a manual refresh and to a list that is no longer mounted.
 */
export const MAX_RETAINED_PAGES = 5;

/** Increment it when the shape of a persisted response changes: older caches are then discarded. */
export const OFFLINE_CACHE_VERSION = '1';
