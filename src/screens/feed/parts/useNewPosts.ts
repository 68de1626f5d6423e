import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { FeedItem } from '@unfurl/contract';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { showErrorToast } from '../../../components/data';
import type { Feed } from '../../../hooks/data/useFeed';
import { getFeedItemKey } from '../../../utils/feedItems';

const TOP_THRESHOLD = 24;

// A constant, because iOS can shift the offset when this prop is toggled on a mounted list.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: TOP_THRESHOLD };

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

  // `seenFirstKey` changes only at the top, where anchoring would leave a new post out of view.
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [seenFirstKey]);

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
      maintainVisibleContentPosition: SCROLL_ANCHORING,
    },
  };
}
