import { EVENT_TYPE_LABELS, type YogaEvent } from '@unfurl/contract';
import { memo, type ReactElement } from 'react';
import { sizes } from '../../theme';
import { formatEventLocation } from '../../utils/eventLabels';
import { formatEventStart } from '../../utils/eventTimes';
import { formatTeacherName } from '../../utils/names';
import { formatDistance, formatPrice } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Card, Row, Skeleton, SkeletonGroup, Stack, Text, Touchable } from '../common';
import { StyleTag } from '../styles/StyleTag';
import { EventBadge } from './EventBadge';
import { EventThumbnail } from './EventCover';
import type { EventItemProps } from './eventItemProps';

interface EventRowProps extends EventItemProps {
  /** Replaces the line with the teacher and the distance or venue. */
  detail?: string;
}

function formatTeacherAndLocation(event: YogaEvent): string {
  const location =
    event.distanceKm == null ? formatEventLocation(event) : formatDistance(event.distanceKm);
  return joinParts([formatTeacherName(event.teacher), location]);
}

function PriceSummary({ event }: { event: YogaEvent }): ReactElement {
  const showsType = event.type !== 'class' && event.type !== 'other';
  return (
    <Text variant="detailStrong">
      {formatPrice(event.priceMinor, event.currency)}
      {showsType && (
        <Text variant="detail" color="inkMuted">{` · ${EVENT_TYPE_LABELS[event.type]}`}</Text>
      )}
    </Text>
  );
}

export const EventRow = memo(function EventRow({
  event,
  now,
  onPress,
  timeLabel = formatEventStart(event, now),
  detail = formatTeacherAndLocation(event),
  summary = <PriceSummary event={event} />,
  badge = (
    <EventBadge event={event} now={now} fallback={<StyleTag yogaStyle={event.styles[0]} />} />
  ),
  footer,
}: EventRowProps): ReactElement {
  return (
    <Card padding="md">
      <Touchable feedback="card" onPress={() => onPress(event)}>
        <Row gap="md" align="flex-start">
          <EventThumbnail event={event} />
          <Stack fill gap="xxs">
            <Text variant="captionStrong" color="brand">
              {timeLabel}
            </Text>
            <Text variant="bodyStrong" numberOfLines={2}>
              {event.title}
            </Text>
            <Text variant="detail" color="inkMuted" numberOfLines={1}>
              {detail}
            </Text>
            <Row wrap gap="xs" justify="space-between">
              {summary}
              {badge}
            </Row>
          </Stack>
        </Row>
      </Touchable>
      {footer}
    </Card>
  );
});

export function EventRowSkeleton({ count = 5 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup count={count}>
      <Card padding="md">
        <Row gap="md">
          <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius="control" />
          <Stack fill gap="sm">
            <Skeleton width="45%" height={12} />
            <Skeleton width="90%" height={16} />
            <Skeleton width="65%" />
            <Skeleton width="25%" />
          </Stack>
        </Row>
      </Card>
    </SkeletonGroup>
  );
}
