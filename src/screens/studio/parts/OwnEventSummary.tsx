import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Banner, FactRow, Row, Stack, StatusPill, Text } from '../../../components/common';
import { EventBadge } from '../../../components/events/EventBadge';
import { useEventStats } from '../../../hooks/data/useStudio';
import { formatDate } from '../../../utils/calendarDates';
import { getEventLocationIcon } from '../../../utils/eventLabels';
import { formatEventDay, formatEventTimeRange } from '../../../utils/eventTimes';
import { formatPrice } from '../../../utils/numbers';
import { joinParts } from '../../../utils/text';
import { getWallDate } from '../../../utils/times';
import { CoverCard } from './CoverCard';

function SeriesFact({ eventId, now }: { eventId: string; now: Date }): ReactElement {
  const { data: series } = useEventStats(eventId, 'following');
  const lastDate = series && formatDate(getWallDate(series.lastStartLocal), now);
  return <FactRow icon="repeat" text={lastDate ? `Weekly until ${lastDate}` : 'Weekly'} />;
}

function StatusBanner({ event }: { event: YogaEvent }): ReactElement | null {
  if (event.publishedAt === null) {
    return <Banner tone="neutral" icon="eye-off-outline" message="Only you can see this draft." />;
  }
  if (event.status !== 'cancelled') return null;
  return (
    <Banner
      tone="neutral"
      icon="calendar-remove"
      title="This event is cancelled"
      message={
        event.cancellationNote
          ? `“${event.cancellationNote}”`
          : 'Registrations shows who had booked, and any refunds.'
      }
    />
  );
}

export function OwnEventSummary({ event, now }: { event: YogaEvent; now: Date }): ReactElement {
  const badge = <EventBadge event={event} now={now} fallback={<StatusPill label="Published" />} />;
  return (
    <CoverCard event={event} badge={badge}>
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="heading">
          {event.title}
        </Text>
        <Text variant="heading" color="brand">
          {formatPrice(event.priceMinor, event.currency)}
        </Text>
      </Row>
      <Stack gap="xs">
        <FactRow icon="calendar-blank-outline" text={formatEventDay(event, now, 'long')} />
        <FactRow icon="clock-outline" text={formatEventTimeRange(event)} />
        {event.seriesId !== null && event.status !== 'cancelled' && (
          <SeriesFact eventId={event.id} now={now} />
        )}
        <FactRow
          icon={getEventLocationIcon(event)}
          text={event.onlineUrl ?? joinParts([event.venueName, event.address], ', ')}
          numberOfLines={event.mode === 'online' ? 1 : undefined}
        />
        {event.addressPrivate && (
          <FactRow icon="lock-outline" text="Only attendees see the address" />
        )}
      </Stack>
      <StatusBanner event={event} />
    </CoverCard>
  );
}
