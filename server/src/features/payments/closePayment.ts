import type { BookingEndReason } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { LockedPayment } from './paymentState.ts';

/** Does nothing unless the booking is still a hold. */
export async function failHold(
  { transaction, payment, now }: LockedPayment,
  endReason: BookingEndReason,
): Promise<void> {
  await transaction.query(sql`
    UPDATE bookings SET status = 'failed', end_reason = ${endReason}, ended_at = ${now}
    WHERE id = ${payment.bookingId} AND status = 'pending_payment'`);
}

/** Records that no money can arrive for this payment any more, and fails its hold. */
export async function closePayment(
  locked: LockedPayment,
  endReason: BookingEndReason,
): Promise<void> {
  await failHold(locked, endReason);
  await locked.transaction.query(sql`
    UPDATE payments SET status = 'closed', url = NULL, next_check_at = NULL
    WHERE id = ${locked.payment.id} AND status = 'open'`);
}
