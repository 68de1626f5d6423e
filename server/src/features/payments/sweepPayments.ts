import { subMinutes } from 'date-fns/subMinutes';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { lockEvents } from '../../db/locks.ts';
import type { PaymentReconciler } from './paymentReconciler.ts';
import { getPaymentState, updatePayment } from './paymentState.ts';
import { setRefundStatus } from './refundStatus.ts';

const REFUND_DELAY_MINUTES = 30;

async function expireHolds({ db, clock, changes }: Infrastructure): Promise<void> {
  const now = clock.now();
  const events = await db.query<{ eventId: string }>(sql`
    SELECT DISTINCT event_id AS "eventId" FROM bookings
    WHERE status = 'pending_payment' AND hold_expires_at <= ${now}`);
  for (const { eventId } of events) {
    // Taking an event's lock fails its expired holds.
    await lockEvents(db, [eventId], now);
    changes.publish({ type: 'event.updated', eventId });
  }
}

async function markDelayedRefunds(context: Infrastructure): Promise<void> {
  const { db, clock } = context;
  const payments = await db.query<{ id: string }>(sql`
    SELECT payment.id FROM refunds refund JOIN payments payment USING (booking_id)
    WHERE refund.is_open AND refund.status = 'pending'
      AND refund.updated_at <= ${subMinutes(clock.now(), REFUND_DELAY_MINUTES)}`);
  for (const { id } of payments) {
    await updatePayment(context, await getPaymentState(db, id), async locked => {
      if (locked.payment.refund?.status === 'pending') await setRefundStatus(locked, 'delayed');
    });
  }
}

/** Finds all unfinished payment work in the tables, so it needs no queued job to have survived. */
export async function sweepPayments(
  context: Infrastructure,
  reconcileDuePayments: PaymentReconciler,
): Promise<void> {
  await expireHolds(context);
  await reconcileDuePayments();
  await markDelayedRefunds(context);
}
