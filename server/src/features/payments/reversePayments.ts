import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { enqueueJobs, type JobType } from '../../jobs/job.ts';

/** Only shortens the wait: the periodic sweep does the same work, so a lost job loses nothing. */
export const reconcilePaymentsJob: JobType<object> = {
  name: 'reconcile_payments',
  maxAttempts: 1,
  priority: 1,
};

/** Makes the bookings' payments due for reconciliation once the transaction commits. */
export async function scheduleReconciliation(
  transaction: Queryable,
  bookingIds: string[],
  now: Date,
): Promise<void> {
  const payments = await transaction.query(sql`
    UPDATE payments SET next_check_at = ${now}, check_count = 0
    WHERE booking_id = ANY (${bookingIds}) AND status <> 'closed' RETURNING id`);
  if (payments.length > 0) await enqueueJobs(transaction, reconcilePaymentsJob, [{}]);
}

/**
 * For bookings that have just ended under their event's lock: opens a refund of whatever was paid
 * and not yet returned, and has any open payment page closed.
 */
export async function reversePayments(
  transaction: Queryable,
  bookingIds: string[],
  now: Date,
): Promise<void> {
  await scheduleReconciliation(transaction, bookingIds, now);
  await transaction.query(sql`
    INSERT INTO refunds (booking_id, amount_minor, status, updated_at)
    SELECT booking_id, paid_minor - refunded_minor, 'pending', ${now}
    FROM payments WHERE booking_id = ANY (${bookingIds}) AND status = 'paid'`);
}
