import sql from 'sql-template-tag';
import type { Infrastructure } from '../../../server/src/context.ts';
import {
  InvalidSignatureError,
  PaymentProviderError,
  type AccountSnapshot,
  type PaymentProvider,
  type PaymentSnapshot,
} from '../../../server/src/ports/paymentProvider.ts';
import { callWithFaults } from './faults.ts';
import { addRefund, endCheckout, readLedger, sumRefunds, type LedgerEntry } from './ledger.ts';

export const CHECKOUT_PATH = '/stand-in/checkouts';
export const ONBOARDING_PATH = '/stand-in/accounts';

function toSnapshot(entry: LedgerEntry): PaymentSnapshot {
  if (entry.status !== 'paid') return { status: entry.status };
  return {
    status: 'paid',
    chargeId: entry.paymentId,
    paidMinor: entry.amountMinor,
    currency: entry.currency,
    refundedMinor: sumRefunds(entry, 'succeeded'),
    pendingRefundMinor: sumRefunds(entry, 'pending'),
    isDisputed: entry.isDisputed,
  };
}

export function createProvider({ db, settings }: Infrastructure): PaymentProvider {
  return {
    onboardingOpensIn: 'webview',
    countries: ['DE', 'AT', 'AU', 'CA', 'CH', 'ES', 'FR', 'GB', 'IE', 'JP', 'NL', 'PT', 'US'],

    createAccount: ({ idempotencyKey }) =>
      callWithFaults(db, { operation: 'createAccount' }, async () => {
        const account = await db.queryOne<{ id: string }>(sql`
          INSERT INTO payment_stand_in.accounts (idempotency_key) VALUES (${idempotencyKey})
          ON CONFLICT (idempotency_key) DO UPDATE SET idempotency_key = excluded.idempotency_key
          RETURNING id`);
        return account.id;
      }),

    createOnboardingUrl: (accountId, returnUrl) =>
      callWithFaults(db, { operation: 'createOnboardingUrl' }, async () => {
        await db.query(sql`
          UPDATE payment_stand_in.accounts SET return_url = ${returnUrl} WHERE id = ${accountId}`);
        return `${settings.publicUrl}${ONBOARDING_PATH}/${accountId}`;
      }),

    getAccount: accountId =>
      callWithFaults(db, { operation: 'getAccount' }, async () => {
        const [account] = await db.query<AccountSnapshot>(sql`
          SELECT status, needs_details AS "needsDetails"
          FROM payment_stand_in.accounts WHERE id = ${accountId}`);
        return account ?? { status: 'none', needsDetails: false };
      }),

    createCheckout: ({ paymentId, ...request }) =>
      callWithFaults(db, { operation: 'createCheckout', paymentId }, async () => {
        await db.query(sql`
          INSERT INTO payment_stand_in.checkouts
            (id, account_id, amount_minor, currency, description, return_url, back_url)
          VALUES (${paymentId}, ${request.accountId}, ${request.amountMinor}, ${request.currency},
            ${request.description}, ${request.returnUrl}, ${request.backUrl})
          ON CONFLICT DO NOTHING`);
        return { checkoutId: paymentId, url: `${settings.publicUrl}${CHECKOUT_PATH}/${paymentId}` };
      }),

    getPayment: ({ accountId, checkoutId }) =>
      callWithFaults(db, { operation: 'getPayment', paymentId: checkoutId }, async () => {
        const [entry] = await readLedger(db, checkoutId);
        if (entry?.accountId === accountId) return toSnapshot(entry);
        throw new PaymentProviderError(`Account ${accountId} has no checkout ${checkoutId}`);
      }),

    closeCheckout: ({ checkoutId }) =>
      callWithFaults(db, { operation: 'closeCheckout', paymentId: checkoutId }, () =>
        endCheckout(db, checkoutId, 'closed'),
      ),

    createRefund: ({ chargeId, idempotencyKey }) =>
      callWithFaults(db, { operation: 'createRefund', paymentId: chargeId }, faults =>
        addRefund(db, chargeId, { status: faults.refundStatus, idempotencyKey }),
      ),

    parseWebhook() {
      throw new InvalidSignatureError('The stand-in delivers notices in process, not by webhook');
    },
  };
}
