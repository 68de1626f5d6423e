import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { FeedItem } from '@unfurl/contract';
import { useRef, useState, type RefObject } from 'react';
import { showErrorToast } from '../../../components/data';
import type { Feed } from '../../../hooks/data/useFeed';
import { getFeedItemKey } from '../../../utils/feedItems';

const TOP_THRESHOLD = 24;

interface NewPosts {
  hasNewPosts: boolean;
  showNewPosts: () => void;
  listProps: Pick<FlashListProps<FeedItem>, 'onScroll' | 'maintainVisibleContentPosition'> & {
    listRef: RefObject<FlashListRef<FeedItem> | null>;
  };
}

/** Tracks posts that are not fetched yet, and posts that a refetch put above the viewport. */
export function useNewPosts({ query, hasUnfetchedPosts, reloadFirstPage }: Feed): NewPosts {
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const [seenFirstKey, setSeenFirstKey] = useState<string>();

  const itemKeys = query.data?.map(getFeedItemKey) ?? [];
  if (isAtTop && seenFirstKey !== itemKeys[0]) setSeenFirstKey(itemKeys[0]);
  const hasPostsAbove = seenFirstKey !== undefined && itemKeys.indexOf(seenFirstKey) > 0;

  function showNewPosts(): void {
    setIsAtTop(true);
    listRef.current?.scrollToTop({ animated: false });
    if (hasUnfetchedPosts) reloadFirstPage().catch(showErrorToast);
  }

  return {
    hasNewPosts: hasUnfetchedPosts || hasPostsAbove,
    showNewPosts,
    listProps: {
      listRef,
      onScroll: event => setIsAtTop(event.nativeEvent.contentOffset.y <= TOP_THRESHOLD),
      maintainVisibleContentPosition: { disabled: isAtTop },
    },
  };
}
