import {
  acknowledgeFrameSchema,
  SOCKET_CLOSE_CODES,
  watchFrameSchema,
  type ErrorCode,
} from '@unfurl/contract';
import type { RawData, WebSocket } from 'ws';
import type { Infrastructure } from '../context.ts';
import { createFieldError, createUnauthenticatedError, HttpError } from '../http/httpError.ts';
import { parseInput } from '../http/parseInput.ts';
import { createRequestLimiter } from '../http/requestLimits.ts';
import type { SessionLookup } from '../http/route.ts';
import { sendFrame, type Connection } from './connection.ts';
import type { ConnectionHub } from './connectionHub.ts';

export const AUTHENTICATION_TIMEOUT_MS = 5000;

const CLOSE_CODES_BY_ERROR: Partial<Record<ErrorCode, number>> = {
  unauthenticated: SOCKET_CLOSE_CODES.unauthenticated,
  invalid_input: SOCKET_CLOSE_CODES.invalidFrame,
  rate_limited: SOCKET_CLOSE_CODES.rateLimited,
};

function parseFrame(data: RawData): { token?: unknown; type?: unknown } {
  try {
    return JSON.parse(String(data)) ?? {};
  } catch {
    throw createFieldError('frame', 'Send a JSON object');
  }
}

/** Returns the function that authenticates a new socket and then serves its frames. */
export function createSocketHandler(
  { settings, logger }: Infrastructure,
  hub: ConnectionHub,
  findSession: SessionLookup,
): (socket: WebSocket) => void {
  const limitUser = createRequestLimiter(settings.requestsPerMinute);

  async function authenticateSocket(socket: WebSocket, data: RawData): Promise<Connection> {
    const { token } = parseFrame(data);
    const session = typeof token === 'string' ? await findSession(token) : null;
    if (!session || socket.readyState !== socket.OPEN) throw createUnauthenticatedError();

    const { sessionId, userId } = session;
    const connection: Connection = {
      socket,
      sessionId,
      userId,
      watchedEventIds: new Set(),
      sentPushIds: new Set(),
    };
    hub.addConnection(connection);
    await limitUser(userId);
    sendFrame(socket, { type: 'ready' });
    return connection;
  }

  async function handleFrame(connection: Connection, data: RawData): Promise<void> {
    await limitUser(connection.userId);
    const frame = parseFrame(data);
    // Other types are ignored, so that a newer app works with an older server.
    if (frame.type === 'watch') {
      connection.watchedEventIds = new Set(parseInput(watchFrameSchema, frame).eventIds);
    } else if (frame.type === 'acknowledge') {
      await hub.syncPushes(connection, parseInput(acknowledgeFrameSchema, frame).pushIds);
    }
  }

  return socket => {
    function closeWithError(err: unknown): void {
      const closeCode = err instanceof HttpError ? CLOSE_CODES_BY_ERROR[err.code] : undefined;
      if (!closeCode) logger.warn({ err }, 'socket frame failed');
      socket.close(closeCode ?? SOCKET_CLOSE_CODES.unavailable);
    }

    const timeout = setTimeout(
      () => socket.close(SOCKET_CLOSE_CODES.authenticationTimeout),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.once('close', () => clearTimeout(timeout));
    // ws closes the socket itself after a protocol error, such as an oversized frame.
    socket.on('error', err => logger.debug({ err }, 'socket failed'));

    socket.once('message', firstData => {
      clearTimeout(timeout);
      const authentication = authenticateSocket(socket, firstData);
      authentication.then(hub.syncPushes).catch(closeWithError);
      socket.on('message', data => {
        authentication.then(connection => handleFrame(connection, data)).catch(closeWithError);
      });
    });
  };
}
