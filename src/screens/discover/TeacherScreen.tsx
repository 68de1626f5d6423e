import { useEffect, type ReactElement } from 'react';
import { EmptyView, Page, TopBar } from '../../components/common';
import { OfflineBar, QueryView } from '../../components/data';
import { SafetyMenu } from '../../components/safety/SafetyMenu';
import { ShareButton } from '../../components/sharing/ShareButton';
import { FollowButton } from '../../components/teachers/FollowButton';
import { useEntity } from '../../hooks/data/useEntity';
import { useCurrentUser } from '../../hooks/useSession';
import { hasErrorCode } from '../../services/requestError';
import type { StackScreenProps } from '../../types/routes';
import { formatTeacherName } from '../../utils/names';
import { BlockedTeacherView } from './parts/teacher/BlockedTeacherView';
import { TeacherContent } from './parts/teacher/TeacherContent';
import { TeacherSkeleton } from './parts/teacher/TeacherIdentity';

export function TeacherScreen({
  navigation,
  route,
}: StackScreenProps<'Teacher'>): ReactElement | null {
  const { teacherId } = route.params;
  const isOwnProfile = useCurrentUser().id === teacherId;
  const query = useEntity('teacher', teacherId);
  const hasStoppedTeaching = hasErrorCode(query.error, 'not_found');
  const teacher = hasStoppedTeaching ? undefined : query.data;

  useEffect(() => {
    if (isOwnProfile) navigation.replace('EditAccount');
  }, [isOwnProfile, navigation]);
  if (isOwnProfile) return null;

  const actions = teacher && (
    <>
      <ShareButton collection="teachers" id={teacherId} title={formatTeacherName(teacher)} />
      <SafetyMenu
        person={teacher}
        isBlocked={teacher.blocked}
        reportTarget={{ targetType: 'teacher', targetId: teacherId }}
      />
    </>
  );
  const header = (
    <>
      <TopBar actions={actions} />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
    </>
  );

  return (
    <Page
      header={header}
      footer={teacher && !teacher.blocked && <FollowButton teacher={teacher} />}
      scroll={false}
    >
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
                onRefresh={() => void query.refetch()}
              />
            )
          }
        </QueryView>
      )}
    </Page>
  );
}
