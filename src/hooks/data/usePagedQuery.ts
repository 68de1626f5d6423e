import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { PagedList } from '@unfurl/contract';
import { dropExcessPages } from '../../services/pageRetention';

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
export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: InfiniteData<PagedList<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  const { queryKey, fetchPage, keepPreviousItems = false, enabled = true } = options;
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
    enabled,
  });

  return {
    ...query,
    // A manual refresh starts at, or returns to, the top of the list.
    refetch(refetchOptions) {
      dropExcessPages(queryClient.getQueryCache().find({ queryKey }));
      return query.refetch(refetchOptions);
    },
  };
}
