import type { DehydratedState } from '@tanstack/react-query';
import { isInfiniteData, slicePages } from './pageRetention';

export type DehydratedQuery = DehydratedState['queries'][number];

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/g;

/** An upper bound on the UTF-8 size of `value` as a JSON array element, separator included. */
function estimateBytes(value: unknown): number {
  const json = JSON.stringify(value);
  const nonAsciiCount = json.length - json.replace(NON_ASCII_PATTERN, '').length;
  return json.length + 2 * nonAsciiCount + 1;
}

export function truncatePages(query: DehydratedQuery, pageCount: number): DehydratedQuery {
  const { data } = query.state;
  if (!isInfiniteData(data)) return query;
  return { ...query, state: { ...query.state, data: slicePages(data, pageCount) } };
}

/**
 * Fits `queries`, given in descending order of priority, into `maxBytes`. Each query gets its first
 * page before any gets a second. Pages are dropped from the end, so the last cursor stays valid.
 */
export function limitQueries(queries: DehydratedQuery[], maxBytes: number): DehydratedQuery[] {
  let remainingBytes = maxBytes;

  function tryAllocate(value: unknown): boolean {
    const byteCount = estimateBytes(value);
    if (byteCount > remainingBytes) return false;
    remainingBytes -= byteCount;
    return true;
  }

  function allocateLaterPages(query: DehydratedQuery): DehydratedQuery {
    const { data } = query.state;
    if (!isInfiniteData(data)) return query;
    const { pages, pageParams } = data;
    let pageCount = 1;
    while (pageCount < pages.length && tryAllocate([pages[pageCount], pageParams[pageCount]])) {
      pageCount += 1;
    }
    return truncatePages(query, pageCount);
  }

  return queries.filter(query => tryAllocate(truncatePages(query, 1))).map(allocateLaterPages);
}
