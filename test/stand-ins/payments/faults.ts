import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import type { Queryable } from '../../../server/src/db/database.ts';
import {
  PaymentProviderError,
  type PaymentProvider,
} from '../../../server/src/ports/paymentProvider.ts';
import type { LedgerRefund } from './ledger.ts';

export interface Faults {
  /** Delays every provider call. */
  latencyMs: number;
  /** Makes every provider call fail. The pages keep working. */
  isDown: boolean;
  /** How many times each notice is delivered: 0 loses it, 2 repeats it. */
  noticeCount: number;
  /** The status in which each new refund starts. */
  refundStatus: LedgerRefund['status'];
}

export interface ScheduledFailure {
  operation: keyof PaymentProvider;
  /** Restricts the failure to a call about this payment. */
  paymentId?: string | null;
  /** When true, the call takes effect and only its response is lost. */
  takesEffect?: boolean;
}

const NO_FAULTS: Faults = {
  latencyMs: 0,
  isDown: false,
  noticeCount: 1,
  refundStatus: 'succeeded',
};

export async function getFaults(db: Queryable): Promise<Faults> {
  const { settings } = await db.queryOne<{ settings: Partial<Faults> }>(sql`
    SELECT settings FROM payment_stand_in.faults`);
  return { ...NO_FAULTS, ...settings };
}

/** Replaces all faults and scheduled failures, so `{}` restores normal service. */
export async function setFaults(db: Queryable, faults: Partial<Faults>): Promise<void> {
  await db.query(sql`
    WITH cleared AS (DELETE FROM payment_stand_in.scheduled_failures)
    UPDATE payment_stand_in.faults SET settings = ${JSON.stringify(faults)}`);
}

export async function failNextCall(db: Queryable, failure: ScheduledFailure): Promise<void> {
  await db.query(sql`
    INSERT INTO payment_stand_in.scheduled_failures (operation, payment_id, takes_effect)
    VALUES (${failure.operation}, ${failure.paymentId}, ${failure.takesEffect ?? false})`);
}

/** Runs one provider call under the current faults. */
export async function callWithFaults<Result>(
  db: Queryable,
  { operation, paymentId }: ScheduledFailure,
  call: (faults: Faults) => Promise<Result>,
): Promise<Result> {
  const faults = await getFaults(db);
  if (faults.latencyMs > 0) await sleep(faults.latencyMs);
  if (faults.isDown) throw new PaymentProviderError(`${operation} failed: isDown is set`);

  const [failure] = await db.query<{ takesEffect: boolean }>(sql`
    DELETE FROM payment_stand_in.scheduled_failures WHERE id = (
      SELECT id FROM payment_stand_in.scheduled_failures
      WHERE operation = ${operation} AND (payment_id IS NULL OR payment_id = ${paymentId})
      ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED
    ) RETURNING takes_effect AS "takesEffect"`);
  if (!failure) return call(faults);
  if (failure.takesEffect) await call(faults);
  throw new PaymentProviderError(`${operation} failed as scheduled`);
}
