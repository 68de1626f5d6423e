import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFailed, test } from 'vitest';
import { createEmptyDatabase, getDatabaseUrl, runAsAdmin } from '../../../dev/localDatabase.ts';
import { buildEventInput, reserveSeat, uploadPhoto } from '../../support/factories.ts';
import { createHttpClient, getBody } from '../../support/httpClient.ts';
import { findFreePort, startServerProcess } from '../../support/serverProcess.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { signInByEmail } from '../../support/signIn.ts';

// Supplies only the SMTP server and its inbox.
const mailHost = setUpTestServer();
const cleanupSteps = [];
let production;
let teacher;
let student;

async function createDatabase() {
  const name = `unfurl_test_${randomBytes(6).toString('hex')}`;
  await runAsAdmin(admin => createEmptyDatabase(admin, name));
  cleanupSteps.push(() => runAsAdmin(admin => admin.query(`DROP DATABASE ${name} WITH (FORCE)`)));
  return getDatabaseUrl(name);
}

async function buildEnvironment(databaseUrl) {
  const port = String(await findFreePort());
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailHost.environment.SMTP_URL,
    MAIL_FROM: 'hello@example.com',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: 'k'.repeat(32),
    PORT: port,
  };
}

/** CI sets PRODUCTION_DIRECTORY to a production install that has no dev/ and no test/. */
async function startProductionServer(databaseUrl) {
  const server = await startServerProcess(
    await buildEnvironment(databaseUrl),
    ['server/main.ts'],
    process.env.PRODUCTION_DIRECTORY,
  );
  cleanupSteps.push(server.stop);
  return { ...server, databaseUrl };
}

async function signIn(email) {
  const { token } = await signInByEmail(mailHost, email, createHttpClient(production.url));
  return { ...createHttpClient(production.url, token), token };
}

async function publishEvent(fields) {
  const startAt = new Date(Date.now() + 3 * 86_400_000).toISOString();
  const draft = await getBody(
    teacher.post('/events', buildEventInput(mailHost, { startAt, ...fields })),
  );
  return teacher.post(`/events/${draft.id}/publish`);
}

beforeAll(async () => {
  production = await startProductionServer(await createDatabase());
  [teacher, student] = [await signIn('mira@example.com'), await signIn('sam@example.com')];
  await getBody(
    teacher.put('/me/teacher', {
      styles: ['yin'],
      primaryCity: 'Berlin',
      primaryLat: 52.5,
      primaryLng: 13.4,
    }),
  );
});

afterAll(async () => {
  for (const runStep of cleanupSteps.toReversed()) await runStep();
});

test('a user who signed in over SMTP books a free event', async () => {
  const booking = await reserveSeat(student, await getBody(publishEvent({})));
  expect(booking.status).toBe('confirmed');
});

test('no payment stand-in replaces the missing card processor', async () => {
  expect((await student.get('/config')).body.paymentsEnabled).toBe(false);
  expect((await publishEvent({ priceMinor: 900 })).body.error.code).toBe('payments_disabled');
});

test('a dump restored into an empty database serves the same schedule and photos', async () => {
  const imageUrl = await uploadPhoto(teacher);
  await reserveSeat(student, await getBody(publishEvent({ imageUrl })));
  const readData = async ({ url }) => ({
    schedule: JSON.stringify(
      await getBody(createHttpClient(url, student.token).get('/schedule')),
    ).replaceAll(url, ''),
    photo: await getBody(createHttpClient(url).get(new URL(imageUrl).pathname)),
  });

  const restoredUrl = await createDatabase();
  const dump = execFileSync('pg_dump', ['--format=custom', production.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`], {
    input: dump,
  });

  expect(await readData(await startProductionServer(restoredUrl))).toEqual(
    await readData(production),
  );
});

test('two processes migrate one empty database together and exit cleanly on SIGTERM', async () => {
  const databaseUrl = await createDatabase();
  const servers = await Promise.all([databaseUrl, databaseUrl].map(startProductionServer));
  expect(await Promise.all(servers.map(server => server.stop('SIGTERM')))).toEqual([0, 0]);
});

test('SIGTERM to `npm start` stops the server gracefully', async () => {
  const environment = await buildEnvironment(production.databaseUrl);
  const npm = spawn('npm', ['start', '-w', 'server'], {
    env: { ...process.env, ...environment, LOAD_GAZETTEER: 'false', LOG_LEVEL: 'info' },
    detached: true,
  });
  // The server outlives npm when the signal does not reach it, so the whole group is killed.
  onTestFailed(() => process.kill(-npm.pid, 'SIGKILL'));
  let output = '';
  npm.stdout.on('data', chunk => (output += chunk));
  await expect.poll(() => output, { timeout: 40_000 }).toContain('server started');

  npm.kill('SIGTERM');

  expect(await once(npm, 'exit')).toEqual([0, null]);
});

test('missing settings stop the start with one line that names them', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^DATABASE_URL is not set; .*SECRET_KEY is not set\n$/);
});
