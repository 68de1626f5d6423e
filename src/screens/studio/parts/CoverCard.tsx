import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack } from '../../../components/common';
import { EventCover } from '../../../components/events/EventCover';
import { radii, spacing } from '../../../theme';

const COVER_HEIGHT = 128;

interface CoverCardProps extends Pick<ComponentProps<typeof EventCover>, 'event'> {
  /** Rendered over the cover. */
  badge?: ReactNode;
  children: ReactNode;
}

export function CoverCard({ event, badge, children }: CoverCardProps): ReactElement {
  return (
    <Card padding="none" gap="none">
      <EventCover event={event} height={COVER_HEIGHT} style={styles.cover}>
        <Row style={styles.badge}>{badge}</Row>
      </EventCover>
      <Stack gap="sm" style={styles.body}>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  badge: { padding: spacing.md },
  body: { padding: spacing.lg },
});
