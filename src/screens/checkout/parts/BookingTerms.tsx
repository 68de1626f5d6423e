import { HOLD_MINUTES, type YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card } from '../../../components/common';
import { CancellationNote } from '../../../components/events/CancellationNote';
import { NoteRow } from '../../../components/events/NoteRow';

interface BookingTermsProps {
  event: YogaEvent;
  now: Date;
}

export function BookingTerms({ event, now }: BookingTermsProps): ReactElement {
  const isPaid = event.priceMinor > 0;
  const isOnline = event.mode === 'online';
  return (
    <Card variant="outlined" gap="lg">
      <CancellationNote event={event} now={now} />
      {isPaid && (
        <NoteRow
          icon="shield-lock-outline"
          title="Secure card payment"
          message={`We hold your place for ${HOLD_MINUTES} minutes while you pay. Unfurl never sees your card.`}
        />
      )}
      {(isOnline || event.addressPrivate) && (
        <NoteRow
          icon="key-outline"
          title={isOnline ? 'The link comes next' : 'The address comes next'}
          message="You see it as soon as your place is confirmed."
        />
      )}
    </Card>
  );
}
