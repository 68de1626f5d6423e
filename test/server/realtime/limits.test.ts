import { SOCKET_CLOSE_CODES } from '@unfurl/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { AUTHENTICATION_TIMEOUT_MS } from '../../../server/src/realtime/clientFrames.ts';
import { createUser } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { connectUser, openSocket } from '../../support/sockets.ts';

const FRAMES_PER_MINUTE = 5;
const server = setUpTestServer({ environment: { REQUESTS_PER_MINUTE: String(FRAMES_PER_MINUTE) } });

afterEach(() => vi.useRealTimers());

test('a socket that sends no token is closed at the timeout', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const client = await openSocket(server.url);
  vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.authenticationTimeout);
});

test('a socket that exceeds the rate limit is closed', async () => {
  const client = await connectUser(await createUser(server));
  // The token was the first frame.
  for (let index = 0; index < FRAMES_PER_MINUTE; index++) {
    client.sendFrame({ type: 'watch', eventIds: [] });
  }

  expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.rateLimited);
});
