import type { AudienceSize } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createFieldError } from '../../http/httpError.ts';
import { requireTeacher } from '../teachers/requireTeacher.ts';

/** Throws unless the user is a teacher who, when `eventId` is set, published that event. */
export async function requireAudienceOwner(
  db: Queryable,
  userId: string,
  eventId: string | null,
): Promise<void> {
  await requireTeacher(db, userId);
  if (!eventId) return;
  const [event] = await db.query(sql`
    SELECT FROM events
    WHERE id = ${eventId} AND teacher_id = ${userId} AND published_at IS NOT NULL`);
  if (!event) throw createFieldError('eventId', 'Choose one of your own published events');
}

/** Counts the event's confirmed bookers, or the teacher's followers when `eventId` is null. */
export async function getAudienceSize(
  db: Queryable,
  teacherId: string,
  eventId: string | null,
): Promise<AudienceSize> {
  await requireAudienceOwner(db, teacherId, eventId);
  const count = eventId
    ? sql`SELECT confirmed_count FROM event_seats WHERE event_id = ${eventId}`
    : sql`SELECT follower_count FROM teacher_profiles WHERE user_id = ${teacherId}`;
  return db.queryOne(sql`SELECT (${count}) AS "recipientCount"`);
}
