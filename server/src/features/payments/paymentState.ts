import type { BookingStatus, Currency, RefundStatus } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { lockEvents } from '../../db/locks.ts';

export interface RefundState {
  id: string;
  status: RefundStatus;
  amountMinor: number;
  needsSubmission: boolean;
  attemptCount: number;
}

/** A payment's row, with what settlement needs from its booking and its refund. */
export interface PaymentState {
  id: string;
  status: 'open' | 'paid' | 'closed';
  version: number;
  accountId: string;
  checkoutId: string | null;
  chargeId: string | null;
  refundedMinor: number;
  eventId: string;
  eventTitle: string;
  bookingId: string;
  bookingStatus: BookingStatus;
  amountMinor: number;
  currency: Currency;
  holdExpiresAt: Date;
  refund: RefundState | null;
}

/** A transaction that holds the event's lock, and the payment as read under that lock. */
export interface LockedPayment {
  transaction: Queryable;
  payment: PaymentState;
  now: Date;
}

export function getPaymentState(db: Queryable, paymentId: string): Promise<PaymentState> {
  return db.queryOne<PaymentState>(sql`
    SELECT payment.id, payment.status, payment.version, payment.account_id AS "accountId",
      payment.checkout_id AS "checkoutId", payment.charge_id AS "chargeId",
      payment.refunded_minor AS "refundedMinor", event.id AS "eventId", event.title AS "eventTitle",
      booking.id AS "bookingId", booking.status AS "bookingStatus",
      booking.amount_minor AS "amountMinor", booking.currency,
      booking.hold_expires_at AS "holdExpiresAt",
      (SELECT json_build_object(
         'id', id, 'status', status, 'amountMinor', amount_minor,
         'needsSubmission', needs_submission, 'attemptCount', attempt_count)
       FROM refunds WHERE booking_id = booking.id) AS refund
    FROM payments payment
    JOIN bookings booking ON booking.id = payment.booking_id
    JOIN events event ON event.id = booking.event_id
    WHERE payment.id = ${paymentId}`);
}

/** Runs `update` under the event's lock, publishes any visible change and returns the new state. */
export async function updatePayment(
  { db, clock, changes }: Infrastructure,
  previous: PaymentState,
  update: (locked: LockedPayment) => Promise<unknown>,
): Promise<PaymentState> {
  const { id, eventId } = previous;
  const next = await db.runTransaction(async transaction => {
    const now = clock.now();
    await lockEvents(transaction, [eventId], now);
    await update({ transaction, payment: await getPaymentState(transaction, id), now });
    return getPaymentState(transaction, id);
  });
  const hasChanged =
    next.bookingStatus !== previous.bookingStatus ||
    next.refund?.status !== previous.refund?.status;
  if (hasChanged) changes.publish({ type: 'event.updated', eventId });
  return next;
}
