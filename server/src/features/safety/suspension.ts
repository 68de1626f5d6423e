import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { cancelEvents } from '../events/cancelEvents.ts';
import { deactivateTeacherProfile } from './deactivateTeacherProfile.ts';
import { REMOVAL_NOTE } from './removeContent.ts';

/**
 * Signs the account out, refuses its sign-ins, hides its teacher profile, and cancels and refunds
 * its published events. Returns false when no account has this address.
 */
export async function suspendUser(
  { db, clock, changes }: Infrastructure,
  email: string,
): Promise<boolean> {
  const now = clock.now();
  const suspension = await db.runTransaction(async transaction => {
    const [user] = await transaction.query<{ id: string }>(sql`
      UPDATE users SET suspended_at = coalesce(suspended_at, ${now})
      WHERE email = ${email} RETURNING id`);
    if (!user) return null;
    await transaction.query(sql`DELETE FROM sessions WHERE user_id = ${user.id}`);
    await transaction.query(sql`DELETE FROM calendar_subscriptions WHERE user_id = ${user.id}`);
    await deactivateTeacherProfile(transaction, user.id);

    const events = await transaction.query<{ id: string }>(sql`
      SELECT id FROM events WHERE teacher_id = ${user.id} AND status = 'published'`);
    const eventIds = events.map(event => event.id);
    await cancelEvents(transaction, eventIds, { note: REMOVAL_NOTE, now });
    return { userId: user.id, eventIds };
  });
  if (!suspension) return false;

  changes.publish({ type: 'sessions.revoked', userId: suspension.userId });
  for (const eventId of suspension.eventIds) changes.publish({ type: 'event.updated', eventId });
  return true;
}

/** Allows sign-in again; teacher mode stays off. Returns false when no account has this address. */
export async function restoreUser({ db }: Infrastructure, email: string): Promise<boolean> {
  const updatedRows = await db.query(sql`
    UPDATE users SET suspended_at = NULL WHERE email = ${email} RETURNING id`);
  return updatedRows.length > 0;
}
