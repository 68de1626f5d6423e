import type { Teacher } from '@unfurl/contract';
import type { ReactElement, ReactNode } from 'react';
import { formatTeacherName } from '../../utils/names';
import { formatCount } from '../../utils/numbers';
import { Card, Skeleton, SkeletonGroup, Stack, Text, Touchable } from '../common';
import { StyleTagList } from '../styles/StyleTag';
import { PersonPlaceholder, PersonRow } from './PersonRow';

const AVATAR_SIZE = 56;

interface TeacherCardProps {
  teacher: Teacher;
  onPress: (teacher: Teacher) => void;
  /** The Follow button, in its compact size. */
  action?: ReactNode;
}

export function TeacherCard({ teacher, onPress, action }: TeacherCardProps): ReactElement {
  return (
    <Card>
      <PersonRow
        name={formatTeacherName(teacher)}
        photoUrl={teacher.photoUrl}
        avatarSize={AVATAR_SIZE}
        subtitle={
          <>
            <Text variant="detail" color="inkMuted" numberOfLines={1}>
              {teacher.primaryCity}
            </Text>
            <Text variant="caption" color="inkMuted">
              {formatCount(teacher.followerCount, 'follower')}
            </Text>
          </>
        }
        onPress={() => onPress(teacher)}
        trailing={action}
      />
      {/* This only enlarges the touch target. The row above is the card's accessible button. */}
      <Touchable
        feedback="row"
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress(teacher)}
      >
        <Stack gap="sm">
          {teacher.bio ? (
            <Text variant="detail" color="inkMuted" numberOfLines={2}>
              {teacher.bio}
            </Text>
          ) : null}
          <StyleTagList yogaStyles={teacher.styles} maxCount={3} />
        </Stack>
      </Touchable>
    </Card>
  );
}

export function TeacherCardSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup count={count}>
      <Card>
        <PersonPlaceholder />
        <Skeleton />
        <Skeleton width="50%" height={24} radius="pill" />
      </Card>
    </SkeletonGroup>
  );
}
