import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createUser } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { requestCode } from '../../support/signIn.ts';

const server = setUpTestServer();

test('signing out revokes the token', async () => {
  const user = await createUser(server);
  await user.delete('/auth/session');
  expect((await user.get('/me')).status).toBe(401);
});

test('the token is not stored', async () => {
  const user = await createUser(server);
  const session = await server.db.queryOne(sql`SELECT * FROM sessions WHERE user_id = ${user.id}`);
  expect(JSON.stringify(session)).not.toContain(user.token);
});

test('parallel requests each get their own account', async () => {
  const users = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));
  const responses = await Promise.all(users.map(user => user.get('/me')));
  expect(responses.map(response => response.body.id)).toEqual(users.map(user => user.id));
});

test('a session expires after 180 days without use', async () => {
  const user = await createUser(server);
  server.clock.advanceBy({ days: 181 });
  expect((await user.get('/me')).status).toBe(401);
});

test('use extends a session', async () => {
  const user = await createUser(server);
  server.clock.advanceBy({ days: 100 });
  await user.get('/me');
  server.clock.advanceBy({ days: 100 });
  expect((await user.get('/me')).status).toBe(200);
});

test('a periodic job deletes expired codes, sessions and rate limits', async () => {
  await createUser(server);
  await requestCode(server, 'ana@example.com');
  server.clock.advanceBy({ days: 1000 });
  await server.runPeriodicJobs();
  const remainingRows = await server.db.query(sql`
    SELECT FROM sessions UNION ALL SELECT FROM sign_in_codes UNION ALL SELECT FROM rate_limits`);
  expect(remainingRows).toEqual([]);
});
