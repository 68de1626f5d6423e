import type { Teacher } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  FactRow,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
} from '../../../../components/common';
import { CoverPanel } from '../../../../components/covers/CoverPanel';
import { DrawnCover } from '../../../../components/events/cover/DrawnCover';
import { EventRowSkeleton } from '../../../../components/events/EventRow';
import { StyleTagList } from '../../../../components/styles/StyleTag';
import { useOptimisticTeacher } from '../../../../hooks/data/useFollows';
import { createThemedStyles } from '../../../../theme';
import { formatTeacherName } from '../../../../utils/names';
import { formatCount } from '../../../../utils/numbers';
import { TeacherBio } from './TeacherBio';

export const TEACHER_COVER_HEIGHT = 176;

const AVATAR_SIZE = 88;

export function TeacherIdentity({ teacher }: { teacher: Teacher }): ReactElement {
  const styles = useStyles();
  const { followerCount } = useOptimisticTeacher(teacher);
  const name = formatTeacherName(teacher);
  return (
    <>
      <View aria-hidden style={styles.cover}>
        <DrawnCover yogaStyle={teacher.styles[0] ?? 'other'} seed={teacher.id} />
      </View>
      <CoverPanel>
        <Stack gap="md">
          <View style={styles.avatarRing}>
            <Avatar name={name} photoUrl={teacher.photoUrl} size={AVATAR_SIZE} />
          </View>
          <Stack gap="xs">
            <Text role="heading" variant="title" color="brand" align="center">
              {name}
            </Text>
            <View style={styles.facts}>
              <FactRow icon="map-marker-outline" text={teacher.primaryCity} />
              <FactRow icon="account-heart-outline" text={formatCount(followerCount, 'follower')} />
            </View>
          </Stack>
          <StyleTagList yogaStyles={teacher.styles} centered />
          {teacher.bio ? <TeacherBio bio={teacher.bio} /> : null}
        </Stack>
      </CoverPanel>
    </>
  );
}

export function TeacherSkeleton(): ReactElement {
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  cover: { height: TEACHER_COVER_HEIGHT, overflow: 'hidden' },
  avatarRing: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE + spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.canvas,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  skeleton: { padding: spacing.gutter },
}));
