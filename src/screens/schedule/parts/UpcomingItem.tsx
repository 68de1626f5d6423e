import { isLiveHold } from '@unfurl/contract';
import { memo, type ReactElement } from 'react';
import { FactRow, StatusPill, Text } from '../../../components/common';
import { AttendButton } from '../../../components/events/AttendButton';
import { EventCard } from '../../../components/events/EventCard';
import { EventRow } from '../../../components/events/EventRow';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { toCalendarDate } from '../../../utils/calendarDates';
import { hasEventStarted } from '../../../utils/eventActions';
import { formatEventLocation } from '../../../utils/eventLabels';
import { formatEventDayNumber, formatEventProgress } from '../../../utils/eventProgress';
import { formatEventTimeRange, getEventDate } from '../../../utils/eventTimes';
import { isAttending } from '../../../utils/scheduleEvents';
import type { ScheduleEventRow } from '../../../utils/scheduleRows';
import { AttendanceBadge } from './AttendanceBadge';
import { AttendanceNote } from './AttendanceNote';
import { ContinuePaymentButton } from './ContinuePaymentButton';

const NEXT_UP_COVER_HEIGHT = 96;

interface UpcomingItemProps extends Omit<ScheduleEventRow, 'key'> {
  now: Date;
}

function formatTimeLabel({ event, date, now }: UpcomingItemProps): string {
  const isInProgress = isAttending(event, now) && hasEventStarted(event, now);
  if (date === toCalendarDate(now)) {
    return isInProgress ? formatEventProgress(event, now) : formatEventTimeRange(event);
  }
  return date === getEventDate(event)
    ? formatEventTimeRange(event)
    : formatEventDayNumber(event, date);
}

export const UpcomingItem = memo(function UpcomingItem(props: UpcomingItemProps): ReactElement {
  const { kind, event, overlap, now } = props;
  const { openEvent } = useDetailNavigation();
  const booking = event.myBooking;
  const isNext = kind === 'nextUp';
  const isInProgress = isAttending(event, now) && hasEventStarted(event, now);

  const bookedPill = booking?.movedFrom ? (
    <StatusPill label="Changed" icon="calendar-arrow-right" tone="caution" />
  ) : (
    <StatusPill label="Booked" icon="check" />
  );
  const itemProps = {
    event,
    now,
    onPress: openEvent,
    badge: <AttendanceBadge event={event} now={now} fallback={bookedPill} />,
    footer: (
      <>
        {overlap && (
          <FactRow
            icon="alert-outline"
            color="caution"
            text={`Overlaps with ${overlap.title}`}
            numberOfLines={2}
          />
        )}
        {booking && isLiveHold(booking, now) && <ContinuePaymentButton hold={booking} />}
        {(isNext || isInProgress) && (
          <AttendButton event={event} variant={isNext ? 'primary' : 'secondary'} />
        )}
      </>
    ),
  };

  if (isNext) {
    return (
      <EventCard
        {...itemProps}
        coverLabel={isInProgress ? 'Now' : 'Next up'}
        coverHeight={NEXT_UP_COVER_HEIGHT}
        timeLabel={formatEventTimeRange(event)}
        summary={
          <>
            <Text variant="bodyStrong" color="brand">
              {formatEventProgress(event, now)}
            </Text>
            {!booking && <AttendanceNote event={event} />}
          </>
        }
      />
    );
  }
  return (
    <EventRow
      {...itemProps}
      timeLabel={formatTimeLabel(props)}
      detail={booking ? undefined : formatEventLocation(event)}
      summary={<AttendanceNote event={event} />}
    />
  );
});
