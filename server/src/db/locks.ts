import sql from 'sql-template-tag';
import type { Queryable } from './database.ts';

// The lock order is: user, teacher profile, event, booking, payment, refund.

/**
 * Locks events in id order and fails their expired holds. Every write to an event, or to its
 * bookings, payments or refunds, does this first and reads their state afterwards.
 */
export async function lockEvents(
  transaction: Queryable,
  eventIds: string[],
  now: Date,
): Promise<void> {
  await transaction.query(sql`
    SELECT FROM unnest(${eventIds.toSorted()}::uuid[]) AS id, lock_event(id, ${now})`);
}

/**
 * Delays the deletion of either account until the commit, and serialises what the two users do to
 * each other, so that no follow outlives a block. Returns false when either account does not exist.
 */
export async function lockUserPair(
  transaction: Queryable,
  userIds: [string, string],
): Promise<boolean> {
  await transaction.query(sql`
    SELECT pg_advisory_xact_lock(hashtextextended(${userIds.toSorted().join()}, 0))`);
  const users = await transaction.query(sql`
    SELECT FROM users WHERE id = ANY (${userIds}) FOR KEY SHARE`);
  return users.length === userIds.length;
}
