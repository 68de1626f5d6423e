import { HEARTBEAT_INTERVAL_MS, MAX_WATCHED_EVENTS, SOCKET_CLOSE_CODES } from '@unfurl/contract';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createSession } from '../../../server/src/features/auth/sessions.ts';
import { MAX_BUFFERED_BYTES, sendFrame } from '../../../server/src/realtime/connection.ts';
import { createUser } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { connectUser, openSocket } from '../../support/sockets.ts';

// The server creates its heartbeat interval when it starts.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = setUpTestServer();

test.each([
  ['an unknown token', '{"token":"unknown"}', SOCKET_CLOSE_CODES.unauthenticated],
  ['a token that is not text', '{"token":{}}', SOCKET_CLOSE_CODES.unauthenticated],
  ['null', 'null', SOCKET_CLOSE_CODES.unauthenticated],
  ['invalid JSON', '{', SOCKET_CLOSE_CODES.invalidFrame],
  ['an oversized frame', 'x'.repeat(9000), 1009],
])('%s as the first frame closes the socket', async (_name, text, expectedCode) => {
  const client = await openSocket(server.url);
  client.socket.send(text);

  expect(await client.closeCode).toBe(expectedCode);
});

test('watching too many events closes the socket', async () => {
  const client = await connectUser(await createUser(server));
  client.sendFrame({
    type: 'watch',
    eventIds: Array.from({ length: MAX_WATCHED_EVENTS + 1 }, () => randomUUID()),
  });

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.invalidFrame);
});

test("signing out closes that session's socket and leaves the user's others open", async () => {
  const user = await createUser(server);
  const { token } = await createSession(server.context, user.id);
  const client = await connectUser(user);
  const otherClient = await connectUser({ ...user, token });
  await user.delete('/auth/session');

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  await otherClient.flushFrames();
  expect(otherClient.socket.readyState).toBe(otherClient.socket.OPEN);
});

test('the heartbeat closes a socket whose session has expired', async () => {
  const client = await connectUser(await createUser(server));
  server.clock.advanceBy({ days: 181 });
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthenticated);
});

test('the heartbeat drops a client that does not answer pings and keeps one that does', async () => {
  const user = await createUser(server);
  const client = await connectUser(user);
  const silentClient = await openSocket(server.url, { autoPong: false });
  silentClient.sendFrame({ token: user.token });
  await silentClient.takeFrame('ready');

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await client.takeFrame('heartbeat');
  await client.flushFrames();
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await silentClient.closeCode).toBe(1006);
  expect(await client.takeFrame('heartbeat')).toEqual({ type: 'heartbeat' });
});

test('a client that has stopped reading is disconnected instead of buffered for', () => {
  const socket = { bufferedAmount: MAX_BUFFERED_BYTES + 1, send: vi.fn(), terminate: vi.fn() };
  sendFrame(socket, { type: 'heartbeat' });

  expect(socket.terminate).toHaveBeenCalled();
  expect(socket.send).not.toHaveBeenCalled();
});
