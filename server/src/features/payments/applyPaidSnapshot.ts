import sql from 'sql-template-tag';
import { bookingsConfirmedJob, eventChangedJob, refundUpdatedJob } from '../../jobs/domainJobs.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import type { PaidSnapshot } from '../../ports/paymentProvider.ts';
import { failHold } from './closePayment.ts';
import type { LockedPayment, RefundState } from './paymentState.ts';
import { computeRefundState, setRefundStatus } from './refundStatus.ts';
import { scheduleReconciliation } from './reversePayments.ts';

async function confirmHold({ transaction, payment }: LockedPayment): Promise<void> {
  const { changeId } = await transaction.queryOne<{ changeId: string | null }>(sql`
    UPDATE bookings SET status = 'confirmed'
    WHERE id = ${payment.bookingId} AND status = 'pending_payment'
    RETURNING change_id AS "changeId"`);
  const bookingIds = [payment.bookingId];
  await enqueueJobs(transaction, bookingsConfirmedJob, [{ bookingIds }]);
  // The event was moved while the student was on the payment page.
  if (changeId) await enqueueJobs(transaction, eventChangedJob, [{ changeId, bookingIds }]);
}

/** Confirms or ends an active booking as the snapshot requires. Returns whether it has a seat. */
async function settleBooking(locked: LockedPayment, snapshot: PaidSnapshot): Promise<boolean> {
  const { transaction, payment, now } = locked;
  if (snapshot.refundedMinor === snapshot.paidMinor) {
    await transaction.query(sql`
      UPDATE bookings SET status = 'refunded', end_reason = 'provider_refunded', ended_at = ${now}
      WHERE id = ${payment.bookingId} AND status IN ('pending_payment', 'confirmed')`);
    return false;
  }
  if (payment.bookingStatus !== 'pending_payment') return payment.bookingStatus === 'confirmed';

  if (snapshot.paidMinor !== payment.amountMinor || snapshot.currency !== payment.currency) {
    await failHold(locked, 'payment_failed');
    return false;
  }
  await confirmHold(locked);
  return true;
}

/** Opens the refund for late money, or records one that was made in the provider's dashboard. */
async function insertRefund(
  { transaction, payment, now }: LockedPayment,
  snapshot: PaidSnapshot,
): Promise<RefundState> {
  const refund = await transaction.queryOne<RefundState>(sql`
    INSERT INTO refunds (booking_id, amount_minor, status, updated_at)
    VALUES (${payment.bookingId}, ${snapshot.paidMinor - payment.refundedMinor}, 'pending', ${now})
    RETURNING id, status, amount_minor AS "amountMinor", needs_submission AS "needsSubmission",
      attempt_count AS "attemptCount"`);
  if (snapshot.refundedMinor < snapshot.paidMinor) {
    await enqueueJobs(transaction, refundUpdatedJob, [{ refundId: refund.id }]);
    await scheduleReconciliation(transaction, [payment.bookingId], now);
  }
  return refund;
}

/** Returns whether the refund still awaits its submission or its result. */
async function settleRefund(locked: LockedPayment, snapshot: PaidSnapshot): Promise<boolean> {
  const current = locked.payment.refund ?? (await insertRefund(locked, snapshot));
  const next = computeRefundState(current, snapshot);
  await locked.transaction.query(sql`
    UPDATE refunds SET amount_minor = ${next.amountMinor}, needs_submission = ${next.needsSubmission}
    WHERE id = ${next.id}`);
  await setRefundStatus(locked, next.status);
  return next.needsSubmission || snapshot.pendingRefundMinor > 0;
}

/** Money that has arrived either keeps its booking or has a refund, never both and never neither. */
export async function applyPaidSnapshot(
  locked: LockedPayment,
  snapshot: PaidSnapshot,
): Promise<void> {
  const hasSeat = await settleBooking(locked, snapshot);
  const hasPendingWork = !hasSeat && (await settleRefund(locked, snapshot));
  await locked.transaction.query(sql`
    UPDATE payments SET status = 'paid', url = NULL, charge_id = ${snapshot.chargeId},
      paid_minor = ${snapshot.paidMinor}, refunded_minor = ${snapshot.refundedMinor},
      is_disputed = ${snapshot.isDisputed},
      next_check_at = CASE WHEN ${hasPendingWork} THEN coalesce(next_check_at, ${locked.now}) END
    WHERE id = ${locked.payment.id}`);
}
