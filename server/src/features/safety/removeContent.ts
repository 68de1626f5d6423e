import sql, { empty } from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { deleteMessage } from '../messages/deleteMessage.ts';
import { redactEvents } from './redactEvents.ts';

export const REMOVAL_NOTE = 'Unfurl has removed this event.';

/** Cancels, refunds and redacts an event or its whole series. Returns false for an unknown id. */
export async function removeEvent(
  { db, clock, changes }: Infrastructure,
  targetId: string,
  scope: 'event' | 'series',
): Promise<boolean> {
  const seriesCondition = sql`OR series_id = (SELECT series_id FROM events WHERE id = ${targetId})`;
  const events = await db.query<{ id: string }>(sql`
    SELECT id FROM events WHERE id = ${targetId} ${scope === 'series' ? seriesCondition : empty}`);
  const eventIds = events.map(event => event.id);

  await db.runTransaction(transaction =>
    redactEvents(transaction, eventIds, { note: REMOVAL_NOTE, now: clock.now() }),
  );
  for (const eventId of eventIds) changes.publish({ type: 'event.updated', eventId });
  return eventIds.length > 0;
}

/** Deletes a message and its photo. Returns false for an unknown id. */
export async function removeMessage(context: Infrastructure, messageId: string): Promise<boolean> {
  const [message] = await context.db.query<{ authorId: string; photoId: string | null }>(sql`
    SELECT author_id AS "authorId", photo_id AS "photoId" FROM messages WHERE id = ${messageId}`);
  if (!message) return false;
  await context.db.query(sql`DELETE FROM photos WHERE id = ${message.photoId}`);
  await deleteMessage(context, message.authorId, messageId);
  return true;
}
