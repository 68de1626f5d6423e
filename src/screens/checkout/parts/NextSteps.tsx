import type { Booking, YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card } from '../../../components/common';
import { CancellationNote } from '../../../components/events/CancellationNote';
import { NoteRow } from '../../../components/events/NoteRow';
import { useCurrentUser } from '../../../hooks/useSession';
import { formatEventLocation } from '../../../utils/eventLabels';

interface NextStepsProps {
  event: YogaEvent;
  booking: Booking;
  now: Date;
}

export function NextSteps({ event, booking, now }: NextStepsProps): ReactElement {
  const { email } = useCurrentUser();
  const isPaid = booking.amountMinor > 0;
  return (
    <Card variant="outlined" gap="lg">
      {event.mode === 'online' ? (
        <NoteRow
          icon="video-outline"
          title="How to join"
          message="The link is with the event in your schedule."
        />
      ) : (
        <NoteRow
          icon="directions"
          title="Where to go"
          message={event.address ?? formatEventLocation(event)}
        />
      )}
      <NoteRow
        icon="email-outline"
        title={isPaid ? 'Your receipt' : 'Your confirmation'}
        message={`It’s on its way to ${email}.`}
      />
      <CancellationNote event={event} now={now} deadline={new Date(booking.cancellableUntil)} />
    </Card>
  );
}
