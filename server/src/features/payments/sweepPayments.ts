import { addSeconds } from 'date-fns/addSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { lockEvents } from '../../db/locks.ts';
import { enqueueJobs, type JobType } from '../../jobs/job.ts';
import type { PaymentReconciler } from './paymentReconciler.ts';
import { getPaymentState, updatePayment } from './paymentState.ts';
import { setRefundStatus } from './refundStatus.ts';

const REFUND_DELAY_MINUTES = 30;
const FINAL_CHECK_LEAD_SECONDS = 5;

// The interval between sweeps, plus the lead and a margin for a late sweep.
const FINAL_CHECK_LOOKAHEAD_SECONDS = 75;

export const checkExpiringHoldJob: JobType<{ bookingId: string }> = {
  name: 'check_expiring_hold',
  maxAttempts: 1,
  priority: -1,
};

/** Without a final check, a payment made after a hold's last sweep would depend on its webhook. */
async function enqueueFinalHoldChecks({ db, clock }: Infrastructure): Promise<void> {
  const holds = await db.query<{ bookingId: string; expiresAt: Date }>(sql`
    SELECT id AS "bookingId", hold_expires_at AS "expiresAt" FROM bookings
    WHERE status = 'pending_payment'
      AND hold_expires_at <= ${addSeconds(clock.now(), FINAL_CHECK_LOOKAHEAD_SECONDS)}`);
  for (const { bookingId, expiresAt } of holds) {
    const runAt = subSeconds(expiresAt, FINAL_CHECK_LEAD_SECONDS);
    await enqueueJobs(db, checkExpiringHoldJob, [{ bookingId }], { runAt });
  }
}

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
  await enqueueFinalHoldChecks(context);
  await reconcileDuePayments();
  await markDelayedRefunds(context);
}
