import type { ServerFrame } from '@unfurl/contract';
import type { WebSocket } from 'ws';
import type { Session } from '../http/route.ts';

export const MAX_BUFFERED_BYTES = 256 * 1024;

/** An authenticated socket. */
export interface Connection extends Session {
  socket: WebSocket;
  watchedEventIds: Set<string>;
  /** Pushes that were sent on this socket and are not yet acknowledged. */
  sentPushIds: Set<string>;
}

/** A client that stops reading is disconnected. It refetches when it reconnects. */
export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

export function listUserIds(connections: Connection[]): string[] {
  return [...new Set(connections.map(connection => connection.userId))];
}
