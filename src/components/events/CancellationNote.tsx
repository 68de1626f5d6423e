import {
  CANCELLATION_NOTICE_HOURS,
  getCancellationDeadline,
  type YogaEvent,
} from '@unfurl/contract';
import type { ReactElement } from 'react';
import { formatCancellationWindow } from '../../utils/cancellationTerms';
import { NoteRow } from './NoteRow';

interface CancellationNoteProps {
  event: YogaEvent;
  now: Date;
  /** Defaults to the deadline of a new booking. */
  deadline?: Date;
}

export function CancellationNote({
  event,
  now,
  deadline = getCancellationDeadline(event.startAt),
}: CancellationNoteProps): ReactElement {
  if (now < deadline) {
    return (
      <NoteRow
        icon="calendar-refresh-outline"
        title="If your plans change"
        message={formatCancellationWindow(event, deadline, now)}
      />
    );
  }
  const reason = `The event starts within ${CANCELLATION_NOTICE_HOURS} hours.`;
  return (
    <NoteRow
      icon="calendar-lock-outline"
      tone="caution"
      title="This booking cannot be cancelled"
      message={event.priceMinor > 0 ? `${reason} You are refunded if the teacher cancels.` : reason}
    />
  );
}
