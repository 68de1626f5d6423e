import type { RefundStatus } from '@unfurl/contract';
import sql from 'sql-template-tag';
import { refundUpdatedJob } from '../../jobs/domainJobs.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import type { PaidSnapshot } from '../../ports/paymentProvider.ts';
import type { LockedPayment, RefundState } from './paymentState.ts';

/** Moves a refund to `status`, keeps its booking in step and notifies both people. */
export async function setRefundStatus(
  { transaction, payment, now }: LockedPayment,
  status: RefundStatus,
): Promise<void> {
  const changedRefunds = await transaction.query<{ refundId: string }>(sql`
    UPDATE refunds SET status = ${status}, updated_at = ${now}
    WHERE booking_id = ${payment.bookingId} AND status <> ${status} RETURNING id AS "refundId"`);
  const isReturned = status === 'succeeded' || status === 'repaid';
  await transaction.query(sql`
    UPDATE bookings SET status = ${isReturned ? 'refunded' : 'cancelled'}
    WHERE id = ${payment.bookingId} AND status = ${isReturned ? 'cancelled' : 'refunded'}`);
  if (status !== 'pending') await enqueueJobs(transaction, refundUpdatedJob, changedRefunds);
}

/** Returns what a refund becomes, given what the provider reports about its payment. */
export function computeRefundState(refund: RefundState, snapshot: PaidSnapshot): RefundState {
  if (refund.status === 'repaid') return refund;

  const owedMinor = snapshot.paidMinor - snapshot.refundedMinor;
  if (owedMinor === 0) return { ...refund, status: 'succeeded', needsSubmission: false };

  const isInFlight = snapshot.pendingRefundMinor >= owedMinor;
  const needsSubmission = refund.needsSubmission && !isInFlight && !snapshot.isDisputed;
  const next = { ...refund, amountMinor: owedMinor, needsSubmission };
  if (isInFlight || needsSubmission || refund.status === 'waived') return next;

  // Nothing is left to submit, and the provider holds no refund that covers the amount.
  return { ...next, status: snapshot.isDisputed ? 'disputed' : 'failed' };
}
