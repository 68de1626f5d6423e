import type { Teacher } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { sizes, spacing } from '../../theme';
import { formatTeacherName } from '../../utils/names';
import { Avatar, Card, Skeleton, SkeletonGroup, Stack, Text, Touchable } from '../common';
import { FollowButton } from './FollowButton';

const AVATAR_SIZE = 72;

interface TeacherTileProps {
  teacher: Teacher;
  /** Why the teacher is suggested, such as "Teaches Yin nearby". */
  reason: string;
}

/** A narrow card for a Rail. */
export function TeacherTile({ teacher, reason }: TeacherTileProps): ReactElement {
  const { openTeacher } = useDetailNavigation();
  const name = formatTeacherName(teacher);
  return (
    <Card padding="md" style={styles.tile}>
      <Touchable onPress={() => openTeacher(teacher)} style={styles.identity}>
        <Avatar name={name} photoUrl={teacher.photoUrl} size={AVATAR_SIZE} />
        <Stack gap="xxs" style={styles.texts}>
          <Text variant="bodyStrong" align="center" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="inkMuted" align="center" numberOfLines={2}>
            {reason}
          </Text>
        </Stack>
      </Touchable>
      <FollowButton teacher={teacher} compact />
    </Card>
  );
}

export function TeacherTileSkeleton(): ReactElement {
  return (
    <SkeletonGroup count={3} horizontal>
      <Card padding="md" style={styles.tile}>
        <Stack style={styles.identity}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius="pill" />
          <Skeleton width="75%" height={18} />
          <Skeleton width="90%" />
        </Stack>
        <Skeleton height={sizes.touchTarget} radius="control" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tile: { width: 152 },
  identity: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  texts: { alignSelf: 'stretch' },
});
