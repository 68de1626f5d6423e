import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { lockEvents } from '../../db/locks.ts';
import { createUnauthenticatedError, HttpError } from '../../http/httpError.ts';
import { createViewer, type Viewer } from '../../views/viewer.ts';
import { deactivateTeacherProfile } from '../safety/deactivateTeacherProfile.ts';
import { redactEvents } from '../safety/redactEvents.ts';
import { listDeletionBlockers } from './blockers.ts';

interface AffectedEvents {
  taughtIds: string[];
  bookedIds: string[];
}

/** After this, the user can neither book nor publish, and nobody can book the user's events. */
async function lockUserData(
  transaction: Queryable,
  { userId, now }: Viewer,
): Promise<AffectedEvents> {
  const [user] = await transaction.query(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
  if (!user) throw createUnauthenticatedError();
  // The follower-count trigger locks teacher profiles in id order. Left to the cascade, it would
  // run after this user's profile is locked, and two mutual followers could deadlock.
  await transaction.query(sql`
    DELETE FROM follows WHERE follower_id = ${userId} OR teacher_id = ${userId}`);
  await deactivateTeacherProfile(transaction, userId);

  const events = await transaction.queryOne<AffectedEvents>(sql`
    SELECT ARRAY(SELECT id::text FROM events WHERE teacher_id = ${userId}) AS "taughtIds",
      ARRAY(
        SELECT event_id::text FROM bookings
        WHERE student_id = ${userId}
          AND (status = 'pending_payment' OR (status = 'confirmed' AND event_start_at > ${now}))
      ) AS "bookedIds"`);
  await lockEvents(transaction, [...events.taughtIds, ...events.bookedIds], now);
  return events;
}

async function assertNoBlockers(transaction: Queryable, viewer: Viewer): Promise<void> {
  const blockers = await listDeletionBlockers(transaction, viewer);
  if (blockers.length === 0) return;
  const message = 'Your account can’t be deleted while bookings or refunds depend on it.';
  throw new HttpError('deletion_blocked', message, { blockers });
}

/** Only free bookings remain, because a future paid one is a blocker. */
async function cancelFutureBookings(
  transaction: Queryable,
  { userId, now }: Viewer,
): Promise<void> {
  await transaction.query(sql`
    UPDATE bookings SET status = 'cancelled', end_reason = 'student_cancelled', ended_at = ${now}
    WHERE student_id = ${userId} AND status = 'confirmed' AND event_start_at > ${now}`);
}

/** Erases the personal data that no foreign key to `users` removes. */
async function eraseUnreferencedData(transaction: Queryable, userId: string): Promise<void> {
  const email = sql`(SELECT email FROM users WHERE id = ${userId})`;
  await transaction.query(sql`DELETE FROM sign_in_codes WHERE email = ${email}`);
  await transaction.query(sql`DELETE FROM social_attempts WHERE suggested_email = ${email}`);
  await transaction.query(sql`UPDATE reports SET details = '' WHERE reporter_id = ${userId}`);
}

export async function deleteUser(context: Infrastructure, userId: string): Promise<void> {
  const viewer = createViewer(context, userId);
  const changedEventIds = await context.db.runTransaction(async transaction => {
    const { taughtIds, bookedIds } = await lockUserData(transaction, viewer);
    await assertNoBlockers(transaction, viewer);

    await cancelFutureBookings(transaction, viewer);
    await transaction.query(sql`
      DELETE FROM events WHERE teacher_id = ${userId} AND published_at IS NULL`);
    await redactEvents(transaction, taughtIds, { note: null, now: viewer.now });
    await eraseUnreferencedData(transaction, userId);
    await transaction.query(sql`DELETE FROM users WHERE id = ${userId}`);
    return [...taughtIds, ...bookedIds];
  });

  context.changes.publish({ type: 'sessions.revoked', userId });
  for (const eventId of changedEventIds)
    context.changes.publish({ type: 'event.updated', eventId });
}
