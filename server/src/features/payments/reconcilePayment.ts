import sql from 'sql-template-tag';
import { openCheckout } from './openCheckout.ts';
import { requireProvider, type PaymentContext } from './paymentContext.ts';
import { updatePayment, type PaymentState, type RefundState } from './paymentState.ts';
import { settlePayment } from './settlePayment.ts';

function recordRefundAttempt(
  context: PaymentContext,
  payment: PaymentState,
  refund: RefundState,
  result: 'accepted' | 'error',
): Promise<PaymentState> {
  return updatePayment(context, payment, async ({ transaction }) => {
    // A snapshot from before the request would show an accepted refund as failed.
    await transaction.query(
      sql`UPDATE payments SET version = version + 1 WHERE id = ${payment.id}`,
    );
    await transaction.query(sql`
      UPDATE refunds SET attempt_count = attempt_count + 1, needs_submission = ${result === 'error'}
      WHERE id = ${refund.id} AND needs_submission AND attempt_count = ${refund.attemptCount}`);
  });
}

/**
 * Settles a payment, then makes the one provider call that its state still needs: opening its page,
 * closing its page or refunding it. Settling first means no refund is requested blindly.
 */
export async function reconcilePayment(context: PaymentContext, paymentId: string): Promise<void> {
  const provider = requireProvider(context);
  const payment = await settlePayment(context, paymentId);
  const { accountId, checkoutId, chargeId, refund } = payment;

  if (checkoutId === null) {
    await openCheckout(context, payment.bookingId);
  } else if (payment.status === 'open' && payment.bookingStatus !== 'pending_payment') {
    await provider.closeCheckout({ accountId, checkoutId });
    await settlePayment(context, paymentId);
  } else if (chargeId !== null && refund?.needsSubmission) {
    const idempotencyKey = `refund:${refund.id}:${refund.attemptCount}`;
    try {
      await provider.createRefund({ accountId, chargeId, idempotencyKey });
    } catch (error) {
      await recordRefundAttempt(context, payment, refund, 'error');
      throw error;
    }
    await recordRefundAttempt(context, payment, refund, 'accepted');
    await settlePayment(context, paymentId);
  }
}
