import type { Teacher } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  FactRow,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
} from '../../../../components/common';
import { EventRowSkeleton } from '../../../../components/events/EventRow';
import { StyleTagList } from '../../../../components/styles/StyleTag';
import { useOptimisticTeacher } from '../../../../hooks/data/useFollows';
import { spacing } from '../../../../theme';
import { formatTeacherName } from '../../../../utils/names';
import { formatCount } from '../../../../utils/numbers';

const AVATAR_SIZE = 96;

export function TeacherIdentity({ teacher }: { teacher: Teacher }): ReactElement {
  const { followerCount } = useOptimisticTeacher(teacher);
  const name = formatTeacherName(teacher);
  return (
    <Stack gap="lg">
      <Stack align="center">
        <Avatar name={name} photoUrl={teacher.photoUrl} size={AVATAR_SIZE} />
        <Stack gap="xs" style={styles.texts}>
          <Text role="heading" variant="title" color="brand" align="center">
            {name}
          </Text>
          <View style={styles.facts}>
            <FactRow icon="map-marker-outline" text={teacher.primaryCity} />
            <FactRow icon="account-heart-outline" text={formatCount(followerCount, 'follower')} />
          </View>
        </Stack>
      </Stack>
      <StyleTagList yogaStyles={teacher.styles} maxCount={teacher.styles.length} centered />
      {teacher.bio ? (
        <Card>
          <Text>{teacher.bio}</Text>
        </Card>
      ) : null}
    </Stack>
  );
}

export function TeacherSkeleton(): ReactElement {
  return (
    <Stack gap="xl" style={styles.skeleton}>
      <SkeletonGroup>
        <Stack align="center">
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius="pill" />
          <Skeleton width="45%" height={24} />
          <Skeleton width="65%" />
        </Stack>
      </SkeletonGroup>
      <EventRowSkeleton count={2} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  texts: { alignSelf: 'stretch' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gutter,
  },
  skeleton: { padding: spacing.gutter },
});
