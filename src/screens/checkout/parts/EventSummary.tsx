import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement, ReactNode } from 'react';
import {
  Card,
  Divider,
  FactRow,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
} from '../../../components/common';
import { EventThumbnail } from '../../../components/events/EventCover';
import { formatEventLocation, getEventLocationIcon } from '../../../utils/eventLabels';
import { formatEventDay, formatEventTimeRange } from '../../../utils/eventTimes';
import { formatTeacherName } from '../../../utils/names';

const THUMBNAIL_SIZE = 64;

interface EventSummaryProps {
  event: YogaEvent;
  now: Date;
  /** Further fact rows. */
  children?: ReactNode;
}

export function EventSummary({ event, now, children }: EventSummaryProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <EventThumbnail event={event} size={THUMBNAIL_SIZE} />
        <Stack fill gap="xxs">
          <Text variant="heading">{event.title}</Text>
          <Text variant="detail" color="inkMuted">
            with {formatTeacherName(event.teacher)}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Stack gap="sm">
        <FactRow icon="calendar-outline" color="ink" text={formatEventDay(event, now, 'long')} />
        <FactRow icon="clock-outline" color="ink" text={formatEventTimeRange(event)} />
        <FactRow icon={getEventLocationIcon(event)} color="ink" text={formatEventLocation(event)} />
        {children}
      </Stack>
    </Card>
  );
}

export function EventSummarySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Row gap="md">
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius="control" />
          <Stack fill gap="sm">
            <Skeleton width="80%" height={18} />
            <Skeleton width="45%" />
          </Stack>
        </Row>
        <Skeleton width="60%" />
        <Skeleton width="40%" />
        <Skeleton width="55%" />
      </Card>
    </SkeletonGroup>
  );
}
