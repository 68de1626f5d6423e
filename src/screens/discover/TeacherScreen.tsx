import { useEffect, type ReactElement } from 'react';
import { EmptyView, Page, TopBar } from '../../components/common';
import { CoverToolbar } from '../../components/covers/CoverToolbar';
import { useCoverVisibility } from '../../components/covers/useCoverVisibility';
import { OfflineBar, QueryView } from '../../components/data';
import { FollowButton } from '../../components/teachers/FollowButton';
import { useEntity } from '../../hooks/data/useEntity';
import { useCurrentUser } from '../../hooks/useSession';
import { hasErrorCode } from '../../services/requestError';
import type { StackScreenProps } from '../../types/routes';
import { formatTeacherName } from '../../utils/names';
import { BlockedTeacherView } from './parts/teacher/BlockedTeacherView';
import { TeacherActions } from './parts/teacher/TeacherActions';
import { TeacherContent } from './parts/teacher/TeacherContent';
import { TEACHER_COVER_HEIGHT, TeacherSkeleton } from './parts/teacher/TeacherIdentity';

export function TeacherScreen({
  navigation,
  route,
}: StackScreenProps<'Teacher'>): ReactElement | null {
  const { teacherId } = route.params;
  const isOwnProfile = useCurrentUser().id === teacherId;
  const query = useEntity('teacher', teacherId);
  const hasStoppedTeaching = hasErrorCode(query.error, 'not_found');
  const teacher = hasStoppedTeaching ? undefined : query.data;
  const { isCoverVisible, handleScroll } = useCoverVisibility(TEACHER_COVER_HEIGHT);

  useEffect(() => {
    if (isOwnProfile) navigation.replace('EditAccount');
  }, [isOwnProfile, navigation]);
  if (isOwnProfile) return null;

  const header = (
    <>
      {!teacher && <TopBar title="Teacher" />}
      <OfflineBar updatedAt={query.dataUpdatedAt} />
    </>
  );

  return (
    <Page
      header={header}
      footer={teacher && !teacher.blocked && <FollowButton teacher={teacher} />}
      scroll={false}
    >
      {teacher && (
        <CoverToolbar
          title={formatTeacherName(teacher)}
          isOverCover={isCoverVisible && !teacher.blocked}
          renderActions={variant => <TeacherActions teacher={teacher} variant={variant} />}
        />
      )}
      {hasStoppedTeaching ? (
        <EmptyView
          icon="account-off-outline"
          title="No longer teaching here"
          message="They have left, or are taking a break."
          action={{
            label: 'Find another teacher',
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<TeacherSkeleton />}>
          {loadedTeacher =>
            loadedTeacher.blocked ? (
              <BlockedTeacherView teacher={loadedTeacher} />
            ) : (
              <TeacherContent
                key={teacherId}
                teacher={loadedTeacher}
                onScroll={handleScroll}
                onRefresh={() => void query.refetch()}
              />
            )
          }
        </QueryView>
      )}
    </Page>
  );
}
