import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { createNotFoundError } from '../../http/httpError.ts';

/** Pushes and mail about the message that are still undelivered are never sent. */
export async function deleteMessage(
  { db, changes }: Infrastructure,
  authorId: string,
  messageId: string,
): Promise<void> {
  const [message] = await db.query<{ eventId: string | null }>(sql`
    DELETE FROM messages WHERE id = ${messageId} AND author_id = ${authorId}
    RETURNING event_id AS "eventId"`);
  if (!message) throw createNotFoundError('message');
  changes.publish({ type: 'message.deleted', messageId, authorId, eventId: message.eventId });
}
