import { PAYMENT_BACK_PATH, PAYMENT_RETURN_PATH } from '@unfurl/contract';
import sql from 'sql-template-tag';
import { closePayment } from './closePayment.ts';
import { requireProvider, type PaymentContext } from './paymentContext.ts';
import { getPaymentState, updatePayment, type PaymentState } from './paymentState.ts';

/** A page whose URL was never stored reached nobody, so the provider need not close it. */
async function abandonCheckout(context: PaymentContext, payment: PaymentState): Promise<void> {
  await updatePayment(context, payment, async locked => {
    if (locked.payment.checkoutId === null) await closePayment(locked, 'provider_unavailable');
  });
}

/** Creates a hold's payment page unless it has one. A provider error releases the seat. */
export async function openCheckout(context: PaymentContext, bookingId: string): Promise<void> {
  const { db, settings, changes } = context;
  const { paymentId } = await db.queryOne<{ paymentId: string }>(sql`
    SELECT id AS "paymentId" FROM payments WHERE booking_id = ${bookingId}`);
  const payment = await getPaymentState(db, paymentId);
  if (payment.checkoutId !== null) return;
  if (payment.bookingStatus !== 'pending_payment') return abandonCheckout(context, payment);

  const { checkoutId, url } = await requireProvider(context)
    .createCheckout({
      paymentId,
      accountId: payment.accountId,
      amountMinor: payment.amountMinor,
      currency: payment.currency,
      description: payment.eventTitle,
      holdExpiresAt: payment.holdExpiresAt,
      returnUrl: `${settings.publicUrl}${PAYMENT_RETURN_PATH}/${payment.eventId}`,
      backUrl: `${settings.publicUrl}${PAYMENT_BACK_PATH}/${payment.eventId}`,
    })
    .catch(async (error: unknown) => {
      await abandonCheckout(context, payment);
      throw error;
    });
  await db.query(sql`
    UPDATE payments SET checkout_id = ${checkoutId}, url = ${url}
    WHERE id = ${paymentId} AND status = 'open' AND checkout_id IS NULL`);
  changes.publish({ type: 'event.updated', eventId: payment.eventId });
}
