import type { Booking } from '@unfurl/contract';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { createViewer } from '../../views/viewer.ts';
import { logProviderError, type PaymentContext } from '../payments/paymentContext.ts';
import { settlePayment } from '../payments/settlePayment.ts';
import { getBooking } from './getBooking.ts';

// Just under the app's fastest polling interval of two seconds.
const MIN_POLL_INTERVAL_MS = 1500;

/** Returns false when any process polled the provider for this payment a moment ago. */
async function claimPoll({ db, clock }: Infrastructure, paymentId: string): Promise<boolean> {
  const now = clock.now();
  const claimedRows = await db.query(sql`
    UPDATE payments SET polled_at = ${now}
    WHERE id = ${paymentId}
      AND (polled_at IS NULL OR polled_at <= ${subMilliseconds(now, MIN_POLL_INTERVAL_MS)})
    RETURNING id`);
  return claimedRows.length > 0;
}

/** Returns a booking. A hold is first checked with the provider, so no webhook is needed. */
export async function pollBooking(
  context: PaymentContext,
  studentId: string,
  bookingId: string,
): Promise<Booking> {
  const booking = await getBooking(context.db, createViewer(context, studentId), bookingId);
  if (booking.status !== 'pending_payment' || booking.paymentId === null) return booking;
  if (!(await claimPoll(context, booking.paymentId))) return booking;

  await settlePayment(context, booking.paymentId).catch(error => logProviderError(context, error));
  return getBooking(context.db, createViewer(context, studentId), bookingId);
}
