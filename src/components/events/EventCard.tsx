import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import {
  formatEventLocation,
  formatEventType,
  getEventLocationIcon,
} from '../../utils/eventLabels';
import { formatEventDuration, formatEventStart } from '../../utils/eventTimes';
import { formatTeacherName } from '../../utils/names';
import { formatPrice } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import {
  Avatar,
  Card,
  FactRow,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  Tag,
  Text,
  Touchable,
} from '../common';
import { StyleTag } from '../styles/StyleTag';
import { EventBadge } from './EventBadge';
import { EventCover } from './EventCover';
import type { EventItemProps } from './eventItemProps';
import { SeatsLeftPill } from './SeatsLeftPill';

const COVER_HEIGHT = 156;

interface EventCardProps extends EventItemProps {
  /** Replaces the event type on the cover, such as "Next up". */
  coverLabel?: string;
  coverHeight?: number;
}

export const EventCard = memo(function EventCard({
  event,
  now,
  onPress,
  coverLabel = formatEventType(event),
  coverHeight = COVER_HEIGHT,
  timeLabel = joinParts([formatEventStart(event, now), formatEventDuration(event)]),
  summary = (
    <Text variant="price" color="brand">
      {formatPrice(event.priceMinor, event.currency)}
    </Text>
  ),
  badge = (
    <EventBadge event={event} now={now} fallback={<SeatsLeftPill seatCount={event.placesLeft} />} />
  ),
  footer,
}: EventCardProps): ReactElement {
  const { palette } = useTheme();
  const teacherName = formatTeacherName(event.teacher);
  return (
    <Card padding="none" gap="none">
      <Touchable feedback="row" onPress={() => onPress(event)}>
        <EventCover event={event} height={coverHeight} style={styles.cover}>
          <Row wrap justify="space-between" style={styles.coverTags}>
            <Tag label={coverLabel} colorPair={{ solid: palette.ink, wash: palette.surface }} />
            <StyleTag yogaStyle={event.styles[0]} solid />
          </Row>
        </EventCover>
        <Stack gap="sm" style={styles.body}>
          <Row>
            <Avatar name={teacherName} photoUrl={event.teacher?.photoUrl} size={32} />
            <Text variant="detailMedium" numberOfLines={1}>
              {teacherName}
            </Text>
          </Row>
          <Text variant="heading" numberOfLines={3}>
            {event.title}
          </Text>
          <Stack gap="xs">
            <FactRow icon="clock-outline" text={timeLabel} />
            <FactRow
              icon={getEventLocationIcon(event)}
              text={formatEventLocation(event)}
              numberOfLines={1}
            />
          </Stack>
          {summary || badge ? (
            <Row wrap justify="space-between">
              {summary}
              {badge}
            </Row>
          ) : null}
        </Stack>
      </Touchable>
      {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
    </Card>
  );
});

export function EventCardSkeleton({ count = 2 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup count={count}>
      <Card>
        <Skeleton height={COVER_HEIGHT - spacing.lg} radius="control" />
        <Row>
          <Skeleton width={32} height={32} radius="pill" />
          <Skeleton width="35%" />
        </Row>
        <Skeleton width="80%" height={18} />
        <Skeleton width="60%" />
        <Skeleton width="45%" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cover: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  coverTags: { padding: spacing.md },
  body: { padding: spacing.lg, paddingTop: spacing.md },
  footer: { padding: spacing.lg, paddingTop: 0 },
});
