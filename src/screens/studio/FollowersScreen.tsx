import type { Follower } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { EmptyView, Page, TopBar } from '../../components/common';
import { OfflineBar, PagedListView } from '../../components/data';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { ShareButton } from '../../components/sharing/ShareButton';
import { useShareLink, type ShareTarget } from '../../components/sharing/useShareLink';
import { PersonRow, PersonRowSkeleton } from '../../components/teachers/PersonRow';
import { useFollowers, useStudioSummary } from '../../hooks/data/useStudio';
import { useCurrentUser } from '../../hooks/useSession';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatCalendarDate, toCalendarDate } from '../../utils/calendarDates';
import { formatPersonName } from '../../utils/names';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { GroupedListItem } from './parts/GroupedListItem';

function FollowerRow({ follower }: { follower: Follower }): ReactElement {
  const navigation = useStackNavigation();
  const name = formatPersonName(follower);
  const followDate = formatCalendarDate(
    toCalendarDate(new Date(follower.followedAt)),
    'd MMM yyyy',
  );
  const openProfile = (): void => navigation.navigate('Teacher', { teacherId: follower.id });
  return (
    <PersonRow
      name={name}
      photoUrl={follower.photoUrl}
      subtitle={joinParts([follower.isTeacher && 'Teacher', `Since ${followDate}`])}
      onPress={follower.isTeacher ? openProfile : undefined}
      trailing={<SafetyMenu key={follower.id} person={follower} label={`Options for ${name}`} />}
    />
  );
}

export function FollowersScreen(): ReactElement {
  const user = useCurrentUser();
  const query = useFollowers();
  const { data: summary } = useStudioSummary();
  const shareLink = useShareLink();
  const profile: ShareTarget = { collection: 'teachers', id: user.id, title: user.displayName };
  const followers = query.data ?? [];
  return (
    <Page
      scroll={false}
      header={
        <>
          <TopBar
            title="Followers"
            subtitle={summary && formatCount(summary.followerCount, 'person', 'people')}
            actions={<ShareButton {...profile} />}
          />
          <OfflineBar updatedAt={query.dataUpdatedAt} />
        </>
      }
    >
      <PagedListView
        query={query}
        data={followers}
        keyExtractor={follower => follower.id}
        renderItem={({ item, index }) => (
          <GroupedListItem index={index} itemCount={followers.length}>
            <FollowerRow follower={item} />
          </GroupedListItem>
        )}
        ItemSeparatorComponent={null}
        skeleton={<PersonRowSkeleton />}
        empty={
          <EmptyView
            icon="account-heart-outline"
            title="No followers yet"
            message="Followers see your events and messages in their feed."
            action={{ label: 'Share my profile', onPress: () => shareLink(profile) }}
          />
        }
      />
    </Page>
  );
}
