import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Stack, Text } from '../../../components/common';
import { EventCover } from '../../../components/events/EventCover';
import { useCurrentUser } from '../../../hooks/useSession';
import { radii, spacing } from '../../../theme';

const COVER_HEIGHT = 112;

/** Replaces the next event while the teacher has none. */
export function PlanClassCard(): ReactElement {
  const { id, teacher } = useCurrentUser();
  const yogaStyle = teacher?.styles[0] ?? 'hatha';
  return (
    <Card padding="none" gap="none">
      <EventCover
        event={{ id, styles: [yogaStyle], imageUrl: null }}
        height={COVER_HEIGHT}
        style={styles.cover}
      />
      <Stack gap="xs" style={styles.body}>
        <Text role="heading" variant="heading">
          Your studio is ready
        </Text>
        <Text variant="detail" color="inkMuted">
          Describe a class once and repeat it weekly. A month’s timetable takes a few minutes.
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: { padding: spacing.lg },
});
