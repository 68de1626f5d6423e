import type { Teacher } from '@unfurl/contract';
import type { ReactElement, ReactNode } from 'react';
import { formatTeacherName } from '../../utils/names';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Card, Row, Skeleton, SkeletonGroup, Stack, Text, Touchable } from '../common';
import { StyleTagList } from '../styles/StyleTag';
import { PersonPlaceholder, PersonRow } from './PersonRow';

const AVATAR_SIZE = 52;

interface TeacherCardProps {
  teacher: Teacher;
  onPress: (teacher: Teacher) => void;
  /** The Follow button, in its compact size. */
  action?: ReactNode;
}

export function TeacherCard({ teacher, onPress, action }: TeacherCardProps): ReactElement {
  return (
    <Card gap="sm">
      <Touchable feedback="card" onPress={() => onPress(teacher)}>
        <Stack gap="sm">
          <PersonRow
            name={formatTeacherName(teacher)}
            photoUrl={teacher.photoUrl}
            avatarSize={AVATAR_SIZE}
            subtitle={joinParts([
              teacher.primaryCity,
              formatCount(teacher.followerCount, 'follower'),
            ])}
          />
          {teacher.bio ? (
            <Text variant="detail" numberOfLines={2}>
              {teacher.bio}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      <Row>
        <Stack fill>
          <StyleTagList yogaStyles={teacher.styles} maxCount={2} />
        </Stack>
        {action}
      </Row>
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
