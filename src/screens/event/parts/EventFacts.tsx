import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card } from '../../../components/common';
import { LOW_SEAT_COUNT } from '../../../components/events/SeatsLeftPill';
import { formatDate } from '../../../utils/calendarDates';
import { hasEventStarted, isAddressHidden } from '../../../utils/eventActions';
import { formatSeatsLeft, getEventLocationIcon } from '../../../utils/eventLabels';
import {
  countEventDays,
  formatEventDay,
  formatEventDuration,
  formatEventTimeRange,
  getEventDate,
} from '../../../utils/eventTimes';
import { formatCount } from '../../../utils/numbers';
import { joinParts } from '../../../utils/text';
import { EventFact } from './EventFact';
import type { EventPartProps } from './eventPartProps';

/** Avoids "Today" and "Yesterday", which mislead when the venue is in another time zone. */
function formatDateFact(event: YogaEvent, now: Date): { title: string; detail: string } {
  const timeRange = formatEventTimeRange(event);
  if (countEventDays(event) > 1) return { title: formatEventDay(event, now), detail: timeRange };
  return {
    title: formatDate(getEventDate(event), now, 'long'),
    detail: joinParts([timeRange, formatEventDuration(event)]),
  };
}

function formatLocationDetail(event: YogaEvent): string | null {
  if (event.mode === 'online') return event.onlineUrl ? 'Live video' : 'Link shown after booking';
  if (isAddressHidden(event)) return joinParts([event.locality, 'Address shown after booking']);
  return event.address ?? event.locality;
}

export function EventFacts({ event, now }: Omit<EventPartProps, 'state'>): ReactElement {
  const isOpen = event.status === 'published' && !hasEventStarted(event, now);
  return (
    <Card>
      <EventFact icon="calendar-outline" {...formatDateFact(event, now)} />
      <EventFact
        icon={getEventLocationIcon(event)}
        title={event.mode === 'online' ? 'Online' : (event.venueName ?? 'In person')}
        detail={formatLocationDetail(event)}
      />
      {isOpen && (
        <EventFact
          icon="account-multiple-outline"
          tone={event.placesLeft <= LOW_SEAT_COUNT ? 'caution' : 'brand'}
          title={event.placesLeft > 0 ? formatSeatsLeft(event.placesLeft) : 'No places left'}
          detail={`Room for ${formatCount(event.capacity, 'person', 'people')}`}
        />
      )}
    </Card>
  );
}
