import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { PagedList } from '@unfurl/contract';
import { dropExcessPages } from '../../services/pageRetention';
import { findSkippablePage, moveRefetchWindow } from '../../services/refetchWindow';

interface PageRequest {
  /** Undefined for the first page. */
  cursor: string | undefined;
  signal: AbortSignal;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (request: PageRequest) => Promise<PagedList<Item>>;
  /** Keeps the items of the previous `queryKey` until the first page of the new one arrives. */
  keepPreviousItems?: boolean;
  enabled?: boolean;
}

/** `data` holds the items of all loaded pages. */
export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]> & {
  /** Takes an index of `data`. A refetch of a long list requests only the pages around it. */
  reportFirstVisibleItem: (itemIndex: number) => void;
};

function flattenPages<Item>(data: InfiniteData<PagedList<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  const { queryKey, fetchPage, keepPreviousItems = false, enabled = true } = options;
  const queryClient = useQueryClient();

  function findCachedQuery(): Query | undefined {
    return queryClient.getQueryCache().get(hashKey(queryKey));
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      findSkippablePage<Item>(findCachedQuery(), pageParam) ??
      fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
    enabled,
  });

  return {
    ...query,
    reportFirstVisibleItem: itemIndex => moveRefetchWindow(findCachedQuery(), itemIndex),
    // A manual refresh starts at, or returns to, the top of the list.
    refetch(refetchOptions) {
      dropExcessPages(findCachedQuery());
      return query.refetch(refetchOptions);
    },
  };
}
