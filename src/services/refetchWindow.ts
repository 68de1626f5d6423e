import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PagedList } from '@unfurl/contract';
import { MAX_RETAINED_PAGES } from '../config/cache';
import { slicePages } from './pageRetention';

// A refetch of a long list requests only its window: the last `MAX_RETAINED_PAGES` pages. The pages
// above stay cached, which preserves the scroll position. Scrolling up moves the window along.

const PAGES_KEPT_BELOW_VIEWPORT = 2;

interface CachedPage<Item> extends PagedList<Item> {
  /** A refetch skipped this page. */
  isStale?: boolean;
}

const visiblePageIndices = new WeakMap<Query, number>();

function getListData<Item>(query: Query): InfiniteData<CachedPage<Item>> {
  return (query.state.data ?? { pages: [], pageParams: [] }) as InfiniteData<CachedPage<Item>>;
}

function findPageIndex(pages: CachedPage<unknown>[], itemIndex: number): number {
  let itemCount = 0;
  for (const [pageIndex, page] of pages.entries()) {
    itemCount += page.items.length;
    if (itemIndex < itemCount) return pageIndex;
  }
  return pages.length - 1;
}

/** Returns the cached page at `cursor`, marked as stale, if it is above the window and viewport. */
export function findSkippablePage<Item>(
  query: Query | undefined,
  cursor: string | null,
): CachedPage<Item> | undefined {
  if (!query) return undefined;
  const { pages, pageParams } = getListData<Item>(query);
  const visibleIndex = visiblePageIndices.get(query) ?? 0;
  const pageIndex = pageParams.indexOf(cursor);
  const page = pages[pageIndex];
  const isSkippable = pageIndex < Math.min(visibleIndex, pages.length - MAX_RETAINED_PAGES);
  return page && isSkippable ? { ...page, isStale: true } : undefined;
}

/** Keeps the first visible item inside the window, and refetches once its page is a stale one. */
export function moveRefetchWindow(query: Query | undefined, visibleItemIndex: number): void {
  if (!query) return;
  const data = getListData(query);
  const visibleIndex = findPageIndex(data.pages, visibleItemIndex);
  if (visibleIndex === visiblePageIndices.get(query)) return;
  visiblePageIndices.set(query, visibleIndex);

  const isAboveWindow = visibleIndex < data.pages.length - MAX_RETAINED_PAGES;
  if (isAboveWindow) {
    const pageCount = Math.max(visibleIndex + 1 + PAGES_KEPT_BELOW_VIEWPORT, MAX_RETAINED_PAGES);
    query.setState({ data: slicePages(data, pageCount) });
  }

  // A fetch in progress would restore the dropped pages. In an unchanged window, a refetch in
  // progress already covers the stale page.
  const isFetching = query.state.fetchStatus === 'fetching';
  const isRefetching = isFetching && !query.state.fetchMeta?.fetchMore;
  if ((isAboveWindow && isFetching) || (data.pages[visibleIndex]?.isStale && !isRefetching)) {
    // A failure is stored in the query's state.
    query.fetch(undefined, { cancelRefetch: true }).catch(() => undefined);
  }
}
