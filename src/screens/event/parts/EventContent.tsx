import { useDeferredValue, type ReactElement } from 'react';
import { Card, Section, Stack } from '../../../components/common';
import { CancellationNote } from '../../../components/events/CancellationNote';
import { LinkedText } from '../../../components/links/LinkedText';
import { BookingCard } from './BookingCard';
import { EventFacts } from './EventFacts';
import { EventHeading } from './EventHeading';
import { EventNotices } from './EventNotices';
import type { EventPartProps } from './eventPartProps';
import { SeriesDates } from './SeriesDates';
import { VenueSection } from './VenueSection';

function EventSections({ event, state, now }: EventPartProps): ReactElement {
  return (
    <>
      {event.description !== '' && (
        <Section title="About" gap="sm">
          <LinkedText text={event.description} />
        </Section>
      )}
      {event.seriesId !== null && (
        <SeriesDates seriesId={event.seriesId} currentEventId={event.id} now={now} />
      )}
      {state !== 'cancelled' && (
        <VenueSection
          event={event}
          showsAttendButton={state !== 'cancellable' && state !== 'booked' && state !== 'ended'}
        />
      )}
      {state === 'reserve' && (
        <Card variant="outlined">
          <CancellationNote event={event} now={now} />
        </Card>
      )}
    </>
  );
}

export function EventContent(props: EventPartProps): ReactElement {
  const { event, state, now } = props;
  const booking = state === 'cancellable' || state === 'booked' ? event.myBooking : null;
  const bookingCard = booking && <BookingCard event={event} booking={booking} now={now} />;
  // The map is slow to mount, so the sections below the first screenful come in a second render.
  const showsSections = useDeferredValue(true, false);

  return (
    <>
      <Stack gap="lg">
        <EventHeading event={event} />
        <EventNotices {...props} />
        {/* Close to the start, Join and Directions must be reachable without scrolling. */}
        {state === 'booked' && bookingCard}
        <EventFacts event={event} now={now} />
        {state === 'cancellable' && bookingCard}
      </Stack>
      {showsSections && <EventSections {...props} />}
    </>
  );
}
