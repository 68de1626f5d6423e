import { MAX_UNACKNOWLEDGED_PUSHES, type Push } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database.ts';
import { createBatcher } from '../utils/batcher.ts';
import { selectIsMessageVisible } from '../views/messageJson.ts';
import { sendFrame, type Connection } from './connection.ts';

interface SyncRequest {
  connection: Connection;
  acknowledgedIds: string[];
}

/** Deletes the acknowledged pushes, then sends those that still wait for the connection's device. */
export type PushSynchronizer = (
  connection: Connection,
  acknowledgedIds?: string[],
) => Promise<void>;

async function deleteAcknowledgedPushes(db: Queryable, requests: SyncRequest[]): Promise<void> {
  const pushIds = requests.flatMap(request => request.acknowledgedIds);
  if (pushIds.length === 0) return;
  const sessionIds = requests.flatMap(request =>
    request.acknowledgedIds.map(() => request.connection.sessionId),
  );
  await db.query(sql`
    DELETE FROM push_deliveries WHERE (session_id, push_id) IN (
      SELECT * FROM unnest(${sessionIds}::uuid[], ${pushIds}::uuid[])
    )`);
}

/** Returns one row per request, in order. */
function listWaitingPushes(db: Queryable, requests: SyncRequest[]): Promise<{ pushes: Push[] }[]> {
  const sessionIds = requests.map(request => request.connection.sessionId);
  const userIds = requests.map(request => request.connection.userId);
  return db.query(sql`
    SELECT to_json(ARRAY(
      SELECT json_build_object(
        'id', push.id, 'title', push.title, 'body', push.body, 'target',
        json_strip_nulls(json_build_object('eventId', push.event_id, 'messageId', push.message_id))
      )
      FROM push_deliveries JOIN pushes push ON push.id = push_id
      WHERE session_id = request.session_id AND (
        push.message_id IS NULL OR (
          SELECT ${selectIsMessageVisible(sql`request.user_id`)}
          FROM messages message WHERE message.id = push.message_id
        )
      )
      ORDER BY push.sequence LIMIT ${MAX_UNACKNOWLEDGED_PUSHES}
    )) AS pushes
    FROM unnest(${sessionIds}::uuid[], ${userIds}::uuid[])
      WITH ORDINALITY AS request (session_id, user_id, index)
    ORDER BY request.index`);
}

/** Batches run one at a time, so a push is never read again while its deletion is in flight. */
export function createPushSynchronizer(db: Queryable): PushSynchronizer {
  const submitRequest = createBatcher(async (requests: SyncRequest[]) => {
    await deleteAcknowledgedPushes(db, requests);
    const rows = await listWaitingPushes(db, requests);
    return requests.map(({ connection }, index) => {
      const waitingPushes = rows[index]?.pushes ?? [];
      const pushes = waitingPushes.filter(push => !connection.sentPushIds.has(push.id));
      connection.sentPushIds = new Set(waitingPushes.map(push => push.id));
      if (pushes.length > 0) sendFrame(connection.socket, { type: 'pushes', pushes });
    });
  });
  return (connection, acknowledgedIds = []) => submitRequest({ connection, acknowledgedIds });
}

export async function filterPushRecipients(
  db: Queryable,
  connections: Connection[],
  pushIds: string[],
): Promise<Connection[]> {
  const deliveries = await db.query<{ sessionId: string }>(sql`
    SELECT session_id AS "sessionId" FROM push_deliveries WHERE push_id = ANY (${pushIds})`);
  const sessionIds = new Set(deliveries.map(delivery => delivery.sessionId));
  return connections.filter(connection => sessionIds.has(connection.sessionId));
}
