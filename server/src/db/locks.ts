import sql from 'sql-template-tag';
import type { Queryable } from './database.ts';

// The lock order is: user, teacher profile, event, booking, payment, refund.

export interface SeatCounts {
  eventId: string;
  confirmedCount: number;
  /** Live holds only. */
  pendingCount: number;
}

/**
 * Locks events in id order and fails their expired holds. Every write to an event, or to its
 * bookings, payments or refunds, does this first and reads their state afterwards.
 */
export function lockEvents(
  transaction: Queryable,
  eventIds: string[],
  now: Date,
): Promise<SeatCounts[]> {
  return transaction.query<SeatCounts>(sql`
    SELECT seats.event_id AS "eventId", seats.confirmed_count AS "confirmedCount",
      seats.pending_count AS "pendingCount"
    FROM unnest(${eventIds.toSorted()}::uuid[]) AS id, lock_event(id, ${now}) seats
    WHERE seats.event_id IS NOT NULL`);
}

/** Serialises following and blocking between two users, so that no follow outlives a block. */
export async function lockUserPair(
  transaction: Queryable,
  userIds: [string, string],
): Promise<void> {
  await transaction.query(sql`
    SELECT pg_advisory_xact_lock(hashtextextended(${userIds.toSorted().join()}, 0))`);
}
