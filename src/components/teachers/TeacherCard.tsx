import type { Teacher } from '@unfurl/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOptimisticTeacher } from '../../hooks/data/useFollows';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { formatTeacherName } from '../../utils/names';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Card, Row, Skeleton, SkeletonGroup, Stack, Text, Touchable } from '../common';
import { StyleTagList } from '../styles/StyleTag';
import { FollowButton } from './FollowButton';
import { PersonPlaceholder, PersonRow } from './PersonRow';

const AVATAR_SIZE = 52;

export const TeacherCard = memo(function TeacherCard({
  teacher,
}: {
  teacher: Teacher;
}): ReactElement {
  const { openTeacher } = useDetailNavigation();
  const { followerCount } = useOptimisticTeacher(teacher);
  return (
    <Card gap="sm">
      <Touchable feedback="card" onPress={() => openTeacher(teacher)}>
        <Stack gap="sm">
          <PersonRow
            name={formatTeacherName(teacher)}
            photoUrl={teacher.photoUrl}
            avatarSize={AVATAR_SIZE}
            subtitle={joinParts([teacher.primaryCity, formatCount(followerCount, 'follower')])}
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
        <View style={styles.action}>
          <FollowButton teacher={teacher} compact />
        </View>
      </Row>
    </Card>
  );
});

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

// Fits "Unfollow", so that the tags do not wrap differently after a tap.
const styles = StyleSheet.create({ action: { minWidth: 96 } });
