import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { reversePayments } from '../payments/reversePayments.ts';

/**
 * Ends the confirmed bookings and live holds of a cancelled event, opens their refunds and returns
 * their ids. The caller has locked the event.
 */
export async function endEventBookings(
  transaction: Queryable,
  eventId: string,
  now: Date,
): Promise<string[]> {
  const bookings = await transaction.query<{ id: string }>(sql`
    UPDATE bookings SET end_reason = 'event_cancelled', ended_at = ${now},
      status = CASE
        WHEN status = 'pending_payment' THEN 'failed'
        WHEN amount_minor = 0 THEN 'refunded'
        ELSE 'cancelled'
      END
    WHERE event_id = ${eventId} AND status IN ('pending_payment', 'confirmed')
    RETURNING id`);
  const bookingIds = bookings.map(booking => booking.id);
  await reversePayments(transaction, bookingIds, now);
  return bookingIds;
}
