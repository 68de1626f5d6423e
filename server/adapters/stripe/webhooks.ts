import type { IncomingHttpHeaders } from 'node:http';
import Stripe from 'stripe';
import { InvalidSignatureError, type ProviderNotice } from '../../src/ports/paymentProvider.ts';
import type { StripeSettings } from './settings.ts';

function toNotice(event: Stripe.Event, accountId: string): ProviderNotice | null {
  switch (event.type) {
    case 'account.updated':
    case 'account.application.deauthorized':
      return { subject: 'account', accountId };
    case 'checkout.session.completed':
    case 'checkout.session.expired':
      return { subject: 'payment', accountId, objectId: event.data.object.id };
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
    case 'charge.dispute.created': {
      const objectId = event.data.object.payment_intent;
      return typeof objectId === 'string' ? { subject: 'payment', accountId, objectId } : null;
    }
    default:
      return null;
  }
}

export function parseWebhook(
  { secretKey, webhookSecret }: StripeSettings,
  body: Buffer,
  headers: IncomingHttpHeaders,
): ProviderNotice | null {
  let event: Stripe.Event;
  try {
    event = Stripe.webhooks.constructEvent(body, headers['stripe-signature'] ?? '', webhookSecret);
  } catch (error) {
    throw new InvalidSignatureError('Stripe-Signature does not match the body', { cause: error });
  }
  // A live Connect endpoint also receives test events.
  const isOwnMode = event.livemode === secretKey.includes('_live_');
  return isOwnMode && event.account ? toNotice(event, event.account) : null;
}
