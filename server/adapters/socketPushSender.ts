import sql from 'sql-template-tag';
import type { Infrastructure } from '../src/context.ts';
import type { PushSender } from '../src/ports/pushSender.ts';

/**
 * Stores each push for the users' enabled devices. The process that holds a device's socket sends
 * it at once; any other device gets it when it next connects.
 */
export function createSocketPushSender({ db, clock, changes }: Infrastructure): PushSender {
  return {
    async send(userIds, title, body, { eventId, messageId }) {
      // FOR KEY SHARE keeps a concurrent sign-out from failing the insert for the whole batch.
      const [push] = await db.query<{ id: string }>(sql`
        WITH device AS (
          SELECT session_id FROM sessions JOIN devices ON session_id = sessions.id
          WHERE user_id = ANY (${userIds}) AND enabled
          FOR KEY SHARE OF devices
        ), push AS (
          INSERT INTO pushes (teacher_id, event_id, message_id, title, body, created_at)
          SELECT source.*, ${title}, ${body}, ${clock.now()} FROM (
            SELECT teacher_id, id, NULL::uuid FROM events
            WHERE id = ${eventId} AND teacher_id IS NOT NULL
            UNION ALL
            SELECT author_id, NULL, id FROM messages WHERE id = ${messageId}
          ) source
          WHERE EXISTS (SELECT FROM device)
          RETURNING id
        ), delivery AS (
          INSERT INTO push_deliveries (session_id, push_id) SELECT session_id, id FROM device, push
        )
        SELECT id FROM push`);
      if (push) changes.publish({ type: 'push.created', pushId: push.id });
    },
  };
}
