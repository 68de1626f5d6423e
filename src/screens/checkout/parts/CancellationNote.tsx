import { CANCELLATION_NOTICE_HOURS } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { formatDeadline } from '../../../utils/times';
import { NoteRow } from './NoteRow';

interface CancellationNoteProps {
  deadline: Date;
  isPaid: boolean;
  now: Date;
}

export function CancellationNote({ deadline, isPaid, now }: CancellationNoteProps): ReactElement {
  if (now >= deadline) {
    const reason = `The event starts within ${CANCELLATION_NOTICE_HOURS} hours.`;
    return (
      <NoteRow
        icon="calendar-lock-outline"
        tone="caution"
        title="This booking cannot be cancelled"
        message={isPaid ? `${reason} You are refunded if the teacher cancels.` : reason}
      />
    );
  }
  const ending = isPaid ? ' for a full refund.' : ', so that someone else can come.';
  return (
    <NoteRow
      icon="calendar-refresh-outline"
      title="If your plans change"
      message={`Cancel before ${formatDeadline(deadline, now)}${ending}`}
    />
  );
}
