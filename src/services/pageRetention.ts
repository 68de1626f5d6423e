import type { InfiniteData, Query } from '@tanstack/react-query';
import { MAX_RETAINED_PAGES } from '../config/cache';

export function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function slicePages<Page>(data: InfiniteData<Page>, pageCount: number): InfiniteData<Page> {
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

/** Keeps the first `MAX_RETAINED_PAGES` of `query`. Call it when no later page is on the screen. */
export function dropExcessPages(query: Query | undefined): void {
  const data = query?.state.data;
  if (isInfiniteData(data) && data.pages.length > MAX_RETAINED_PAGES) {
    query?.setState({ data: slicePages(data, MAX_RETAINED_PAGES) });
  }
}
