import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import Stripe from 'stripe';
import {
  PaymentProviderError,
  type CheckoutReference,
  type CheckoutRequest,
  type PaymentSnapshot,
  type RefundRequest,
} from '../../src/ports/paymentProvider.ts';
import { fromStripeAmount, toStripeAmount } from './amounts.ts';

// Stripe requires at least 30 minutes, so the server closes the page itself when the hold ends.
const SESSION_EXPIRY_MARGIN_MINUTES = 31;

const NOTHING_TO_REFUND_CODES = [
  'charge_already_refunded',
  'charge_disputed',
  'refund_disputed_payment',
];

/** `stripeAccount` makes it a direct charge: the money never passes through the platform. */
export async function createCheckout(
  stripe: Stripe,
  request: CheckoutRequest,
): Promise<{ checkoutId: string; url: string }> {
  const priceData = {
    currency: request.currency.toLowerCase(),
    unit_amount: toStripeAmount(request.amountMinor, request.currency),
    product_data: { name: request.description },
  };
  const session = await stripe.checkout.sessions.create(
    {
      mode: 'payment',
      submit_type: 'book',
      line_items: [{ quantity: 1, price_data: priceData }],
      // Bank debits settle days after the hold has ended.
      allowed_payment_method_types: ['card'],
      adaptive_pricing: { enabled: false },
      client_reference_id: request.paymentId,
      payment_intent_data: {
        description: request.description,
        metadata: { unfurl_payment_id: request.paymentId },
      },
      success_url: request.returnUrl,
      cancel_url: request.backUrl,
      expires_at: getUnixTime(addMinutes(request.holdExpiresAt, SESSION_EXPIRY_MARGIN_MINUTES)),
    },
    { stripeAccount: request.accountId, idempotencyKey: `checkout:${request.paymentId}` },
  );
  if (!session.url) throw new PaymentProviderError(`Checkout Session ${session.id} has no url`);
  return { checkoutId: session.id, url: session.url };
}

function sumRefunds(refunds: Stripe.Refund[], statuses: Stripe.Refund['status'][]): number {
  return refunds
    .filter(refund => statuses.includes(refund.status))
    .reduce((total, refund) => total + fromStripeAmount(refund.amount, refund.currency), 0);
}

/** The snapshot's `chargeId` is the PaymentIntent's id, which refunds and disputes both carry. */
export async function getPayment(
  stripe: Stripe,
  { accountId, checkoutId }: CheckoutReference,
): Promise<PaymentSnapshot> {
  const options = { stripeAccount: accountId };
  const session = await stripe.checkout.sessions.retrieve(
    checkoutId,
    { expand: ['payment_intent.latest_charge'] },
    options,
  );
  if (session.status === 'expired') return { status: 'closed' };
  if (session.payment_status !== 'paid') return { status: 'open' };

  const intent = session.payment_intent as Stripe.PaymentIntent;
  const charge = intent.latest_charge as Stripe.Charge;
  const refunds = await stripe.refunds
    .list({ payment_intent: intent.id, limit: 100 }, options)
    .autoPagingToArray({ limit: 1000 });
  return {
    status: 'paid',
    chargeId: intent.id,
    paidMinor: fromStripeAmount(charge.amount, charge.currency),
    currency: charge.currency.toUpperCase(),
    refundedMinor: sumRefunds(refunds, ['succeeded']),
    pendingRefundMinor: sumRefunds(refunds, ['pending', 'requires_action']),
    isDisputed: charge.disputed,
  };
}

export async function closeCheckout(stripe: Stripe, reference: CheckoutReference): Promise<void> {
  const { accountId, checkoutId } = reference;
  try {
    await stripe.checkout.sessions.expire(checkoutId, {}, { stripeAccount: accountId });
  } catch (error) {
    // Stripe's refusal to expire a session that has ended carries no error code.
    if ((await getPayment(stripe, reference)).status === 'open') throw error;
  }
}

export async function createRefund(stripe: Stripe, request: RefundRequest): Promise<void> {
  try {
    await stripe.refunds.create(
      { payment_intent: request.chargeId },
      { stripeAccount: request.accountId, idempotencyKey: request.idempotencyKey },
    );
  } catch (error) {
    const code = error instanceof Stripe.errors.StripeError ? error.code : undefined;
    if (!code || !NOTHING_TO_REFUND_CODES.includes(code)) throw error;
  }
}
