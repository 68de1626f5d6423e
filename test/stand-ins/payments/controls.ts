import type { PayoutStatus } from '@unfurl/contract';
import sql from 'sql-template-tag';
import {
  logProviderError,
  type PaymentContext,
} from '../../../server/src/features/payments/paymentContext.ts';
import { handleProviderNotice } from '../../../server/src/features/payments/providerNotices.ts';
import type { ProviderNotice } from '../../../server/src/ports/paymentProvider.ts';
import {
  failNextCall,
  getFaults,
  setFaults,
  type Faults,
  type ScheduledFailure,
} from './faults.ts';
import { addRefund, endCheckout, readLedger } from './ledger.ts';

/** A `Booking` fits this type. */
export interface PaymentTarget {
  paymentId: string | null;
}

/**
 * What students, teachers and banks can do at the provider. Each action resolves once the server
 * code has handled its notice. All state is in the database, so any process can call them.
 */
export function createControls(context: PaymentContext) {
  const { db } = context;

  async function deliverNotice(notice: ProviderNotice) {
    const { noticeCount } = await getFaults(db);
    const deliveries = Array.from({ length: noticeCount }, () =>
      handleProviderNotice(context, notice).catch(error => logProviderError(context, error)),
    );
    await Promise.all(deliveries);
  }

  async function getLedgerEntry({ paymentId }: PaymentTarget) {
    const [entry] = paymentId ? await readLedger(db, paymentId) : [];
    if (!entry) throw new Error(`No checkout has paymentId ${paymentId}`);
    return entry;
  }

  async function sendNotice(target: PaymentTarget) {
    const { accountId, paymentId } = await getLedgerEntry(target);
    await deliverNotice({ subject: 'payment', accountId, objectId: paymentId });
  }

  return {
    getLedgerEntry,
    sendNotice,
    setFaults: (faults: Partial<Faults>) => setFaults(db, faults),
    failNextCall: (failure: ScheduledFailure) => failNextCall(db, failure),

    /** `none` closes the account. */
    async setAccountStatus(accountId: string, status: PayoutStatus) {
      await db.query(sql`
        UPDATE payment_stand_in.accounts SET status = ${status}, needs_details = false
        WHERE id = ${accountId}`);
      await deliverNotice({ subject: 'account', accountId });
    },

    async settleCheckout(target: PaymentTarget, outcome: 'paid' | 'failed') {
      const { paymentId } = await getLedgerEntry(target);
      await endCheckout(db, paymentId, outcome);
      await sendNotice(target);
    },

    /** `amountMinor` defaults to all that remains. */
    async refundInDashboard(target: PaymentTarget, amountMinor?: number) {
      const { paymentId } = await getLedgerEntry(target);
      await addRefund(db, paymentId, { status: 'succeeded', amountMinor });
      await sendNotice(target);
    },

    /** Decides the latest refund. As at a card processor, a succeeded one can still fail. */
    async finishRefund(target: PaymentTarget, status: 'succeeded' | 'failed') {
      await db.query(sql`
        UPDATE payment_stand_in.refunds SET status = ${status}
        WHERE status <> 'failed' AND id = (
          SELECT max(id) FROM payment_stand_in.refunds WHERE checkout_id = ${target.paymentId})`);
      await sendNotice(target);
    },

    async disputePayment(target: PaymentTarget) {
      await db.query(sql`
        UPDATE payment_stand_in.checkouts SET is_disputed = true
        WHERE id = ${target.paymentId} AND status = 'paid'`);
      await sendNotice(target);
    },
  };
}

export type PaymentControls = ReturnType<typeof createControls>;
