import type { FeedItem } from '@unfurl/contract';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Page, TabHeader } from '../../components/common';
import { OfflineBar, PagedListView } from '../../components/data';
import { NotificationPrompt } from '../../components/notifications/NotificationPrompt';
import { useFeed } from '../../hooks/data/useFeed';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing } from '../../theme';
import { hasEventStarted } from '../../utils/eventActions';
import { getFeedItemKey } from '../../utils/feedItems';
import { EmptyFeed } from './parts/EmptyFeed';
import { FeedCard, FeedFooter, FeedSkeleton } from './parts/FeedCard';
import { NewPostsPill } from './parts/NewPostsPill';
import { useNewPosts } from './parts/useNewPosts';

function hasStarted(item: FeedItem, now: Date): boolean {
  return item.kind === 'event' && hasEventStarted(item.event, now);
}

export function FeedScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { isTeacher } = useCurrentUser();
  const now = useNow();
  const feed = useFeed();
  const { query } = feed;
  // An event can start while its page is cached.
  const items = useMemo(
    () => query.data?.filter(item => !hasStarted(item, now)),
    [query.data, now],
  );
  const { listProps, hasNewPosts, showNewPosts } = useNewPosts(feed);

  const header = (
    <>
      <TabHeader
        title="Feed"
        subtitle="From the teachers you follow"
        actions={
          isTeacher && (
            <IconButton
              icon="square-edit-outline"
              label="Write a message"
              onPress={() => navigation.navigate('Composer')}
            />
          )
        }
      />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
    </>
  );

  return (
    <Page header={header} scroll={false}>
      {hasNewPosts && <NewPostsPill onPress={showNewPosts} />}
      <PagedListView
        {...listProps}
        query={query}
        data={items}
        keyExtractor={getFeedItemKey}
        getItemType={item => item.kind}
        renderItem={({ item }) => <FeedCard item={item} now={now} />}
        ListHeaderComponent={
          items?.length ? <NotificationPrompt reason="following" style={styles.prompt} /> : null
        }
        skeleton={<FeedSkeleton />}
        footer={items?.length ? <FeedFooter /> : null}
        empty={<EmptyFeed />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ prompt: { marginBottom: spacing.md } });
