import type { Currency } from '@unfurl/contract';
import sql, { empty } from 'sql-template-tag';
import type { Database, Queryable } from '../../../server/src/db/database.ts';
import type { PaymentSnapshot } from '../../../server/src/ports/paymentProvider.ts';

export interface LedgerRefund {
  amountMinor: number;
  status: 'pending' | 'succeeded' | 'failed';
}

/** One checkout as the provider sees it. Its checkout id and charge id both equal `paymentId`. */
export interface LedgerEntry {
  paymentId: string;
  accountId: string;
  amountMinor: number;
  currency: Currency;
  description: string;
  returnUrl: string;
  backUrl: string;
  status: PaymentSnapshot['status'];
  isDisputed: boolean;
  refunds: LedgerRefund[];
}

/** Returns every entry, or only the one for `paymentId`. */
export function readLedger(db: Queryable, paymentId?: string): Promise<LedgerEntry[]> {
  return db.query<LedgerEntry>(sql`
    SELECT id AS "paymentId", account_id AS "accountId", amount_minor AS "amountMinor", currency,
      description, return_url AS "returnUrl", back_url AS "backUrl", status,
      is_disputed AS "isDisputed",
      ARRAY(
        SELECT json_build_object('amountMinor', amount_minor, 'status', status)
        FROM payment_stand_in.refunds WHERE checkout_id = checkout.id ORDER BY id
      ) AS refunds
    FROM payment_stand_in.checkouts checkout ${paymentId ? sql`WHERE id = ${paymentId}` : empty}`);
}

export function sumRefunds(entry: LedgerEntry, status: LedgerRefund['status']): number {
  return entry.refunds
    .filter(refund => refund.status === status)
    .reduce((total, refund) => total + refund.amountMinor, 0);
}

/** Does nothing unless the checkout is open. */
export async function endCheckout(
  db: Queryable,
  paymentId: string,
  status: 'paid' | 'failed' | 'closed',
): Promise<void> {
  await db.query(sql`
    UPDATE payment_stand_in.checkouts SET status = ${status}
    WHERE id = ${paymentId} AND status = 'open'`);
}

/** Like a card processor, it never refunds more than remains, and never a disputed charge. */
export function addRefund(
  db: Database,
  paymentId: string,
  refund: { status: LedgerRefund['status']; amountMinor?: number; idempotencyKey?: string },
): Promise<void> {
  return db.runTransaction(async transaction => {
    await transaction.query(sql`
      SELECT FROM payment_stand_in.checkouts WHERE id = ${paymentId} FOR UPDATE`);
    const [entry] = await readLedger(transaction, paymentId);
    if (entry?.status !== 'paid' || entry.isDisputed) return;

    const remainingMinor =
      entry.amountMinor - sumRefunds(entry, 'succeeded') - sumRefunds(entry, 'pending');
    const amountMinor = Math.min(refund.amountMinor ?? remainingMinor, remainingMinor);
    if (amountMinor === 0) return;
    await transaction.query(sql`
      INSERT INTO payment_stand_in.refunds (checkout_id, idempotency_key, amount_minor, status)
      VALUES (${paymentId}, ${refund.idempotencyKey}, ${amountMinor}, ${refund.status})
      ON CONFLICT DO NOTHING`);
  });
}
