import { CANCELLATION_NOTICE_HOURS, isCancellable, type Booking } from '@unfurl/contract';
import { formatDeadline } from '../../../utils/times';

export function formatCancellationWindow(
  deadline: Date | string,
  amountMinor: number,
  now: Date,
): string {
  const refundClause = amountMinor > 0 ? ' for a full refund' : '';
  return `You can cancel${refundClause} before ${formatDeadline(deadline, now)}.`;
}

/** States the deadline of a confirmed `booking`, or why it can no longer be cancelled. */
export function formatCancellationTerms(booking: Booking, now: Date): string {
  return isCancellable(booking, now)
    ? formatCancellationWindow(booking.cancellableUntil, booking.amountMinor, now)
    : `This booking can no longer be cancelled. Cancelling closes ${CANCELLATION_NOTICE_HOURS} hours before the start.`;
}
