import type { ReactElement } from 'react';
import { EmptyView, Page, TopBar } from '../../components/common';
import { OfflineBar } from '../../components/data';
import { useFollowedTeachers } from '../../hooks/data/useFollows';
import type { StackScreenProps } from '../../types/routes';
import { PagedTeacherList } from './parts/PagedLists';

export function FollowingScreen({ navigation }: StackScreenProps<'Following'>): ReactElement {
  const query = useFollowedTeachers();
  const header = (
    <>
      <TopBar title="Following" />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
    </>
  );

  return (
    <Page header={header} scroll={false}>
      <PagedTeacherList
        query={query}
        empty={
          <EmptyView
            icon="account-heart-outline"
            title="You’re not following anyone yet"
            message="Follow a teacher to see their events and messages in your Feed."
            action={{
              label: 'Discover teachers',
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Page>
  );
}
