import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { PaymentContext } from './paymentContext.ts';
import { reconcilePayment } from './reconcilePayment.ts';

// These pace a mass refund below the provider's rate limit. The next sweep continues it.
const BATCH_SIZE = 4;
const MAX_PAYMENTS_PER_RUN = 200;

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

async function reconcileDuePayments(context: PaymentContext): Promise<void> {
  const timeout = AbortSignal.timeout(RUN_TIMEOUT_MS);

  for (let count = 0; count < MAX_PAYMENTS_PER_RUN && !timeout.aborted; count += BATCH_SIZE) {
    const payments = await claimDuePayments(context);
    if (payments.length === 0) return;
    await Promise.all(
      payments.map(({ id }) =>
        reconcilePayment(context, id).catch((err: unknown) =>
          context.logger.warn({ err, paymentId: id }, 'payment reconciliation failed'),
        ),
      ),
    );
  }
}

export type PaymentReconciler = () => Promise<void>;

/**
 * Allows one run at a time, which also claims the payments that become due meanwhile. A slow
 * provider therefore occupies one job worker, and the others keep sending pushes.
 */
export function createPaymentReconciler(context: PaymentContext): PaymentReconciler {
  let isRunning = false;
  return async () => {
    if (isRunning || !context.paymentProvider) return;
    isRunning = true;
    try {
      await reconcileDuePayments(context);
    } finally {
      isRunning = false;
    }
  };
}
