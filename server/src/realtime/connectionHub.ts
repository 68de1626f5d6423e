import { SOCKET_CLOSE_CODES, type MessageFrame } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../context.ts';
import { createBatcher } from '../utils/batcher.ts';
import type { Change } from './changePublisher.ts';
import { sendFrame, type Connection } from './connection.ts';
import { sendEventUpdates } from './eventUpdates.ts';
import { sendMessageUpdate } from './messageUpdates.ts';
import {
  createPushSynchronizer,
  filterPushRecipients,
  type PushSynchronizer,
} from './pushDeliveries.ts';

/** The authenticated sockets of this process. */
export interface ConnectionHub {
  /** The connection is removed when its socket closes. */
  addConnection(connection: Connection): void;
  syncPushes: PushSynchronizer;
  dispatchChange(change: Change): Promise<unknown>;
  /** Closes the sockets whose session has expired or was revoked. */
  verifySessions(): Promise<void>;
  /** Recovers from an interval in which changes were missed. */
  resyncConnections(): Promise<void>;
}

export function createConnectionHub(context: Infrastructure): ConnectionHub {
  const { db, clock } = context;
  const connections = new Set<Connection>();
  const syncPushes = createPushSynchronizer(db);

  async function verifySessions(targets = [...connections]): Promise<void> {
    if (targets.length === 0) return;
    const sessions = await db.query<{ id: string }>(sql`
      SELECT id FROM sessions
      WHERE id = ANY (${targets.map(target => target.sessionId)}) AND expires_at > ${clock.now()}`);
    const validIds = new Set(sessions.map(session => session.id));
    for (const { socket, sessionId } of targets) {
      if (!validIds.has(sessionId)) socket.close(SOCKET_CLOSE_CODES.unauthenticated);
    }
  }

  // Each kind of change uses at most one pool connection, however fast changes arrive.
  const dispatchEvent = createBatcher(async (eventIds: string[]) => {
    await sendEventUpdates(context, [...connections], eventIds);
    return eventIds;
  });
  const dispatchMessage = createBatcher(async (frames: MessageFrame[]) => {
    for (const frame of frames) await sendMessageUpdate(db, [...connections], frame);
    return frames;
  });
  const dispatchPush = createBatcher(async (pushIds: string[]) => {
    const recipients = await filterPushRecipients(db, [...connections], pushIds);
    await Promise.all(recipients.map(connection => syncPushes(connection)));
    return pushIds;
  });

  async function dispatchChange(change: Change): Promise<unknown> {
    if (connections.size === 0) return;
    switch (change.type) {
      case 'event.updated':
        return dispatchEvent(change.eventId);
      case 'message.created':
      case 'message.deleted':
        return dispatchMessage(change);
      case 'push.created':
        return dispatchPush(change.pushId);
      case 'sessions.revoked':
        return verifySessions([...connections].filter(({ userId }) => userId === change.userId));
    }
  }

  async function resyncConnections(): Promise<void> {
    for (const { socket } of connections) sendFrame(socket, { type: 'resync' });
    await verifySessions();
    await Promise.all([...connections].map(connection => syncPushes(connection)));
  }

  function addConnection(connection: Connection): void {
    connections.add(connection);
    connection.socket.once('close', () => connections.delete(connection));
  }

  return { addConnection, syncPushes, dispatchChange, verifySessions, resyncConnections };
}
