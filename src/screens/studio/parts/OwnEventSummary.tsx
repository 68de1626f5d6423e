import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  Banner,
  Card,
  Divider,
  FactRow,
  Row,
  Stack,
  StatusPill,
  Text,
} from '../../../components/common';
import { EventBadge } from '../../../components/events/EventBadge';
import { EventThumbnail } from '../../../components/events/EventCover';
import { useEventStats } from '../../../hooks/data/useStudio';
import { formatDate } from '../../../utils/calendarDates';
import { formatEventLocation, getEventLocationIcon } from '../../../utils/eventLabels';
import { formatEventDay, formatEventTimeRange } from '../../../utils/eventTimes';
import { formatPrice } from '../../../utils/numbers';
import { getWallDate } from '../../../utils/times';
import { CapacityBar } from './CapacityBar';

const THUMBNAIL_SIZE = 56;

function BookingState({ event }: { event: YogaEvent }): ReactElement {
  if (event.publishedAt === null) {
    return <Banner tone="neutral" icon="eye-off-outline" message="Only you can see this draft." />;
  }
  if (event.status === 'cancelled') {
    return (
      <Banner
        tone="neutral"
        icon="calendar-remove"
        title="This event is cancelled"
        message={event.cancellationNote ?? 'Registrations shows who had booked, and any refunds.'}
      />
    );
  }
  return (
    <>
      <Divider />
      <CapacityBar event={event} />
    </>
  );
}

export function OwnEventSummary({ event, now }: { event: YogaEvent; now: Date }): ReactElement {
  const { data: series } = useEventStats(event.id, 'following');
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <EventThumbnail event={event} size={THUMBNAIL_SIZE} />
        <Stack fill gap="xs" align="flex-start">
          <EventBadge event={event} now={now} fallback={<StatusPill label="Published" />} />
          <Text role="heading" variant="heading">
            {event.title}
          </Text>
        </Stack>
      </Row>
      <Stack gap="sm">
        <FactRow icon="calendar-blank-outline" text={formatEventDay(event, now, 'long')} />
        <FactRow icon="clock-outline" text={formatEventTimeRange(event)} />
        {series && series.eventCount > 1 && (
          <FactRow
            icon="repeat"
            text={`Weekly until ${formatDate(getWallDate(series.lastStartLocal), now)}`}
          />
        )}
        <FactRow icon={getEventLocationIcon(event)} text={formatEventLocation(event)} />
        <FactRow icon="ticket-outline" text={formatPrice(event.priceMinor, event.currency)} />
      </Stack>
      <BookingState event={event} />
    </Card>
  );
}
