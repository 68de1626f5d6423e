import { HEARTBEAT_INTERVAL_MS, REALTIME_PATH, SOCKET_CLOSE_CODES } from '@unfurl/contract';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Infrastructure } from '../context.ts';
import type { SessionLookup } from '../http/route.ts';
import { startChangeListener } from './changeListener.ts';
import { createSocketHandler } from './clientFrames.ts';
import { sendFrame } from './connection.ts';
import { createConnectionHub } from './connectionHub.ts';

const MAX_SOCKETS = 20_000;
const MAX_FRAME_BYTES = 8192;
const CLOSE_TIMEOUT_MS = 1000;

/** Serves `/realtime` until the returned function is called. */
export async function startSocketServer(
  context: Infrastructure,
  httpServer: Server,
  findSession: SessionLookup,
): Promise<() => Promise<void>> {
  const hub = createConnectionHub(context);
  const handleSocket = createSocketHandler(context, hub, findSession);
  const server = new WebSocketServer({
    noServer: true,
    path: REALTIME_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function logFailure(err: unknown): void {
    context.logger.warn({ err }, 'realtime update failed');
  }

  /** The ping detects a dead client. JavaScript cannot see pings, so the frame shows a live server. */
  function sendHeartbeat(socket: WebSocket): void {
    if (socketsAwaitingPong.has(socket)) return socket.terminate();
    socketsAwaitingPong.add(socket);
    socket.ping();
    sendFrame(socket, { type: 'heartbeat' });
  }

  const stopChangeListener = await startChangeListener(context, {
    onChange: change => void hub.dispatchChange(change).catch(logFailure),
    onReconnect: () => void hub.resyncConnections().catch(logFailure),
  });

  httpServer.on('upgrade', (request, stream, head) => {
    server.handleUpgrade(request, stream, head, socket => {
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      handleSocket(socket);
      if (server.clients.size > MAX_SOCKETS) socket.close(SOCKET_CLOSE_CODES.unavailable);
    });
  });

  const heartbeatTimer = setInterval(() => {
    server.clients.forEach(sendHeartbeat);
    hub.verifySessions().catch(logFailure);
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(heartbeatTimer);
    const timeout = setTimeout(
      () => server.clients.forEach(socket => socket.terminate()),
      CLOSE_TIMEOUT_MS,
    );
    server.clients.forEach(socket => socket.close(SOCKET_CLOSE_CODES.shutdown));
    server.close();
    await Promise.all([once(server, 'close'), stopChangeListener()]);
    clearTimeout(timeout);
  };
}
