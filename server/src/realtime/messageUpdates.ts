import type { MessageFrame } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database.ts';
import { listUserIds, sendFrame, type Connection } from './connection.ts';
import { selectConnectedFollows } from './followers.ts';

/** Sends the frame to the message's author and audience. */
export async function sendMessageUpdate(
  db: Queryable,
  connections: Connection[],
  frame: MessageFrame,
): Promise<void> {
  const { authorId, eventId } = frame;
  const follows = selectConnectedFollows(listUserIds(connections), sql`ARRAY[${authorId}::uuid]`);
  const audience = await db.query<{ id: string }>(
    eventId
      ? sql`SELECT student_id AS id FROM bookings WHERE event_id = ${eventId} AND status = 'confirmed'`
      : sql`SELECT follower_id AS id FROM (${follows}) follows`,
  );
  const recipientIds = new Set([authorId, ...audience.map(user => user.id)]);
  for (const { socket, userId } of connections) {
    if (recipientIds.has(userId)) sendFrame(socket, frame);
  }
}
