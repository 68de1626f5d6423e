import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import type { PaymentContext } from './paymentContext.ts';
import { reconcilePayment } from './reconcilePayment.ts';
import { reconcilePaymentsJob } from './reversePayments.ts';

// The number of concurrent provider calls, which paces a mass refund.
const BATCH_SIZE = 4;

// A graceful shutdown waits for the run to end.
const RUN_TIMEOUT_MS = 20_000;

/**
 * Claiming schedules the next check in advance, so an error and a crash are retried alike: at each
 * sweep during a hold, and afterwards with a backoff from 30 seconds to an hour.
 */
function claimDuePayments({ db, clock }: Infrastructure): Promise<{ id: string }[]> {
  const now = clock.now();
  return db.query(sql`
    WITH due AS (
      SELECT payment.id, booking.status = 'pending_payment' AS is_hold
      FROM payments payment JOIN bookings booking ON booking.id = payment.booking_id
      WHERE payment.next_check_at <= ${now}
      ORDER BY is_hold DESC, payment.next_check_at, booking.sequence
      LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE OF payment SKIP LOCKED
    )
    UPDATE payments SET
      next_check_at = ${now}::timestamptz
        + least(INTERVAL '30 seconds' * 2 ^ least(check_count, 7), INTERVAL '1 hour'),
      check_count = CASE WHEN due.is_hold THEN 0 ELSE check_count + 1 END
    FROM due WHERE payments.id = due.id RETURNING payments.id`);
}

/** Returns false when no payment was due. */
async function reconcileBatch(context: PaymentContext): Promise<boolean> {
  const payments = await claimDuePayments(context);
  await Promise.all(
    payments.map(({ id }) =>
      reconcilePayment(context, id).catch((err: unknown) =>
        context.logger.warn({ err, paymentId: id }, 'payment reconciliation failed'),
      ),
    ),
  );
  return payments.length > 0;
}

export type PaymentReconciler = () => Promise<void>;

/**
 * Allows one run at a time, so a slow provider occupies one job worker and the others keep sending
 * pushes. A run that times out, or that made another call return early, enqueues the next run.
 */
export function createPaymentReconciler(context: PaymentContext): PaymentReconciler {
  let isRunning = false;
  let hasSkippedCall = false;

  return async () => {
    if (!context.paymentProvider) return;
    if (isRunning) {
      hasSkippedCall = true;
      return;
    }

    isRunning = true;
    hasSkippedCall = false;
    const timeout = AbortSignal.timeout(RUN_TIMEOUT_MS);
    let hasDuePayments = true;
    try {
      while (hasDuePayments && !timeout.aborted) hasDuePayments = await reconcileBatch(context);
    } finally {
      isRunning = false;
    }
    if (hasDuePayments || hasSkippedCall) await enqueueJobs(context.db, reconcilePaymentsJob, [{}]);
  };
}
