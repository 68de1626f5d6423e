import sql from 'sql-template-tag';
import type { PaymentSnapshot } from '../../ports/paymentProvider.ts';
import { applyPaidSnapshot } from './applyPaidSnapshot.ts';
import { closePayment } from './closePayment.ts';
import { requireProvider, type PaymentContext } from './paymentContext.ts';
import {
  getPaymentState,
  updatePayment,
  type LockedPayment,
  type PaymentState,
} from './paymentState.ts';

/** The payment changed during the provider call, so the snapshot may be older than its row. */
class StaleSnapshotError extends Error {}

async function applySnapshot(
  locked: LockedPayment,
  snapshot: PaymentSnapshot,
  expectedVersion: number,
): Promise<void> {
  const { transaction, payment } = locked;
  if (payment.version !== expectedVersion) throw new StaleSnapshotError();
  if (snapshot.status === 'paid') await applyPaidSnapshot(locked, snapshot);
  else await closePayment(locked, 'payment_failed');
  await transaction.query(sql`UPDATE payments SET version = version + 1 WHERE id = ${payment.id}`);
}

/**
 * Asks the provider about a payment and brings the payment, its booking and its refund into line
 * with the answer. Webhooks, polls and jobs all call it, in any order and any number of times.
 */
export async function settlePayment(
  context: PaymentContext,
  paymentId: string,
): Promise<PaymentState> {
  const payment = await getPaymentState(context.db, paymentId);
  const { accountId, checkoutId, version } = payment;
  if (checkoutId === null) return payment;

  const snapshot = await requireProvider(context).getPayment({ accountId, checkoutId });
  if (snapshot.status === 'open') return payment;
  try {
    return await updatePayment(context, payment, locked =>
      applySnapshot(locked, snapshot, version),
    );
  } catch (error) {
    if (error instanceof StaleSnapshotError) return settlePayment(context, paymentId);
    throw error;
  }
}
