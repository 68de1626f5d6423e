import type { MessageInput } from '@unfurl/contract';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { consumeRateLimit, type RateLimit } from '../../db/rateLimits.ts';
import { messageCreatedJob } from '../../jobs/domainJobs.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { resolvePhotoId } from '../photos/photoUrls.ts';
import { requireAudienceOwner } from './audience.ts';

export const MESSAGE_RATE_LIMIT: RateLimit = { name: 'messages', maxHits: 60, windowMinutes: 60 };

async function findSentMessageId(
  db: Queryable,
  authorId: string,
  idempotencyKey: string,
): Promise<string | undefined> {
  const [message] = await db.query<{ id: string }>(sql`
    SELECT id FROM messages WHERE author_id = ${authorId} AND idempotency_key = ${idempotencyKey}`);
  return message?.id;
}

/** Returns the message's id. A job notifies the audience, so its size does not affect this call. */
export async function sendMessage(
  context: Infrastructure,
  authorId: string,
  input: MessageInput,
  idempotencyKey: string | null = null,
): Promise<string> {
  const { db, clock, changes } = context;
  const sentMessageId = idempotencyKey && (await findSentMessageId(db, authorId, idempotencyKey));
  if (sentMessageId) return sentMessageId;

  await consumeRateLimit(context, MESSAGE_RATE_LIMIT, authorId);
  const newId = randomUUID();
  const messageId = await db.runTransaction(async transaction => {
    await requireAudienceOwner(transaction, authorId, input.eventId);
    const photoId = await resolvePhotoId(transaction, authorId, input.imageUrl, 'imageUrl');
    // The conflict is a retry that arrived while the first attempt was still running.
    const { id } = await transaction.queryOne<{ id: string }>(sql`
      INSERT INTO messages (
        id, author_id, audience, event_id, text, photo_id, created_at, idempotency_key,
        notified_booking_ids
      ) VALUES (
        ${newId}, ${authorId}, ${input.audience}, ${input.eventId}, ${input.text}, ${photoId},
        ${clock.now()}, ${idempotencyKey},
        ARRAY(SELECT id FROM bookings WHERE event_id = ${input.eventId} AND status = 'confirmed')
      )
      ON CONFLICT (author_id, idempotency_key) WHERE idempotency_key IS NOT NULL
        DO UPDATE SET created_at = messages.created_at
      RETURNING id`);
    if (id === newId) await enqueueJobs(transaction, messageCreatedJob, [{ messageId: id }]);
    return id;
  });
  if (messageId === newId) {
    changes.publish({ type: 'message.created', messageId, authorId, eventId: input.eventId });
  }
  return messageId;
}
