import {
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { FeedItem, PagedList } from '@unfurl/contract';
import { fetchFeed } from '../../services/messages';
import { slicePages } from '../../services/pageRetention';
import { getFeedItemKey } from '../../utils/feedItems';
import { useIsSocketAttemptSettled } from '../realtime/socketAttempt';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

/** Holds the keys of the posts that the socket announced after the first page was fetched. */
const ANNOUNCED_POSTS_KEY = ['announcedPosts'];

type FeedData = InfiniteData<PagedList<FeedItem>>;

export interface Feed {
  query: PagedQueryResult<FeedItem>;
  hasUnfetchedPosts: boolean;
  /** Fetches the first page again and drops the later ones. Rejects when the request fails. */
  reloadFirstPage: () => Promise<unknown>;
}

export function getCachedFeedItems(queryClient: QueryClient): FeedItem[] {
  return (
    queryClient.getQueryData<FeedData>(queryKeys.feed)?.pages.flatMap(page => page.items) ?? []
  );
}

export function addAnnouncedPost(queryClient: QueryClient, itemKey: string): void {
  queryClient.setQueryData<string[]>(ANNOUNCED_POSTS_KEY, (keys = []) => [
    ...new Set([...keys, itemKey]),
  ]);
}

export function removeAnnouncedPosts(queryClient: QueryClient, itemKeys: string[]): void {
  queryClient.setQueryData<string[]>(ANNOUNCED_POSTS_KEY, keys =>
    keys?.filter(key => !itemKeys.includes(key)),
  );
}

export function useFeed(): Feed {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: announcedKeys = [] } = useQuery<string[]>({
    queryKey: ANNOUNCED_POSTS_KEY,
    queryFn: skipToken,
  });

  const query = usePagedQuery({
    queryKey: queryKeys.feed,
    async fetchPage({ cursor, signal }) {
      const earlierKeys = queryClient.getQueryData<string[]>(ANNOUNCED_POSTS_KEY) ?? [];
      const page = await fetchFeed(api, cursor, signal);
      if (!cursor) removeAnnouncedPosts(queryClient, earlierKeys);
      return page;
    },
    enabled: useIsSocketAttemptSettled(),
  });

  function reloadFirstPage(): Promise<unknown> {
    queryClient.setQueryData<FeedData>(queryKeys.feed, data => data && slicePages(data, 1), {
      updatedAt: query.dataUpdatedAt,
    });
    return query.refetch({ throwOnError: true });
  }

  const hasUnfetchedPosts = announcedKeys.some(key =>
    query.data?.every(item => getFeedItemKey(item) !== key),
  );
  return { query, hasUnfetchedPosts, reloadFirstPage };
}
