import type { Teacher } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useOptimisticTeacher, useSetFollowing } from '../../hooks/data/useFollows';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCurrentUser } from '../../hooks/useSession';
import { formatTeacherName } from '../../utils/names';
import { Button } from '../common';
import { showErrorToast } from '../data';

interface FollowButtonProps {
  teacher: Teacher;
  /** The size for a card. */
  compact?: boolean;
}

/** Renders nothing for the current user and for a blocked teacher. */
export function FollowButton({ teacher, compact }: FollowButtonProps): ReactElement | null {
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const { following } = useOptimisticTeacher(teacher);
  const setFollowing = useSetFollowing(showErrorToast);
  if (teacher.id === user.id || teacher.blocked) return null;

  const label = following ? 'Unfollow' : 'Follow';
  return (
    <Button
      label={label}
      aria-label={`${label} ${formatTeacherName(teacher)}`}
      variant={following ? 'secondary' : 'primary'}
      compact={compact}
      disabled={isOffline}
      onPress={() => setFollowing.mutate({ teacherId: teacher.id, following: !following })}
    />
  );
}
