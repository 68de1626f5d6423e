import { expect, test, vi } from 'vitest';
import { DatabaseUnavailableError } from '../../../server/src/db/database.ts';
import { createUser } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { signInByEmail } from '../../support/signIn.ts';

// The empty value selects production's default.
const server = setUpTestServer({
  environment: {
    SIGN_INS_PER_IP_HOUR: '',
    REQUESTS_PER_MINUTE: '50',
    MAX_CONCURRENT_REQUESTS: '40',
  },
});

function repeatInParallel(count, sendRequest) {
  return Array.from({ length: count }, (_, index) => sendRequest(index));
}

test('thirty students sign in at once from one address', async () => {
  const grants = await Promise.all(
    repeatInParallel(30, index => signInByEmail(server, `student${index}@example.com`)),
  );
  expect(new Set(grants.map(grant => grant.user.id)).size).toBe(30);
});

test('a user past the request limit gets a 429, and other users do not', async () => {
  const [busyUser, otherUser] = [await createUser(server), await createUser(server)];
  for (let index = 0; index < 50; index++) await busyUser.get('/me');
  expect((await busyUser.get('/me')).status).toBe(429);
  expect((await otherUser.get('/me')).status).toBe(200);
});

test('a request past the concurrency limit gets a 503 without waiting for the others', async () => {
  let releaseQueries;
  const stalledQuery = new Promise(resolve => (releaseQueries = resolve));
  const querySpy = vi.spyOn(server.db, 'query').mockReturnValue(stalledQuery);
  const sendRequest = () =>
    server.anonymous.send('GET', '/me', undefined, { authorization: 'Bearer a' });

  const requests = repeatInParallel(41, sendRequest);
  expect((await Promise.race(requests)).status).toBe(503);

  querySpy.mockRestore();
  releaseQueries([]);
  await Promise.all(requests);
  expect((await sendRequest()).status).toBe(401);
});

test('an unreachable database is a 503, never a 401', async () => {
  const user = await createUser(server);
  vi.spyOn(server.db, 'query').mockRejectedValue(new DatabaseUnavailableError('ECONNREFUSED'));
  expect((await user.get('/me')).status).toBe(503);
});

test('a body over 100 kB is a 413', async () => {
  const user = await createUser(server);
  expect((await user.patch('/me', { displayName: 'a'.repeat(110_000) })).body.error.code).toBe(
    'too_large',
  );
});
