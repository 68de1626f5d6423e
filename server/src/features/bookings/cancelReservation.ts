import { CANCELLATION_NOTICE_HOURS, isCancellable, type Booking } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { lockEvents } from '../../db/locks.ts';
import { HttpError } from '../../http/httpError.ts';
import { createViewer } from '../../views/viewer.ts';
import { reversePayments } from '../payments/reversePayments.ts';
import { getBooking } from './getBooking.ts';

/** Cancels a confirmed booking or releases a hold. A booking that has ended is returned as it is. */
export async function cancelReservation(
  context: Infrastructure,
  studentId: string,
  bookingId: string,
): Promise<Booking> {
  const viewer = createViewer(context, studentId);
  const { eventId } = await getBooking(context.db, viewer, bookingId);

  const endedBooking = await context.db.runTransaction(async transaction => {
    await lockEvents(transaction, [eventId], viewer.now);
    const booking = await getBooking(transaction, viewer, bookingId);
    if (booking.endReason !== null) return booking;

    const isHold = booking.status === 'pending_payment';
    if (!isHold && !isCancellable(booking, viewer.now)) {
      throw new HttpError(
        'cancel_too_late',
        `A booking can be cancelled until ${CANCELLATION_NOTICE_HOURS} hours before the start.`,
      );
    }
    await transaction.query(sql`
      UPDATE bookings SET status = ${isHold ? 'failed' : 'cancelled'},
        end_reason = ${isHold ? 'hold_released' : 'student_cancelled'}, ended_at = ${viewer.now}
      WHERE id = ${bookingId} AND status = ${booking.status}`);
    if (booking.amountMinor > 0) await reversePayments(transaction, [bookingId], viewer.now);
    return getBooking(transaction, viewer, bookingId);
  });
  context.changes.publish({ type: 'event.updated', eventId });
  return endedBooking;
}
