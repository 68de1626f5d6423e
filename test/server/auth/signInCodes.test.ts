import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { requestCode, signInByEmail } from '../../support/signIn.ts';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
let email = '';

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function submitCode(challenge) {
  return server.anonymous.post('/auth/session', challenge);
}

function submitWrongCodes({ challengeId, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => submitCode({ challengeId, code: wrongCode })),
  );
}

async function exhaustFailureLimit() {
  for (let index = 0; index < 3; index++)
    await submitWrongCodes(await requestCode(server, email), 5);
}

test('a new address signs in to an account without a name', async () => {
  const { user } = await signInByEmail(server, email);
  expect(user).toMatchObject({ email, displayName: '', isTeacher: false, teacher: null });
});

test('case and surrounding spaces do not make a second account', async () => {
  const first = await signInByEmail(server, 'Ana@Example.com ');
  const second = await signInByEmail(server, 'ana@example.com');
  expect(second.user.id).toBe(first.user.id);
});

test.each([
  ['invisible direction marks', '\u202Aben@example.com\u202C'],
  ['full-width letters', 'ｂｅｎ＠example.com'],
])('an address with %s gets its code', async (_name, typedAddress) => {
  const previousCount = server.getMailsTo({ email: 'ben@example.com' }).length;
  await server.anonymous.post('/auth/codes', { email: typedAddress });
  expect(server.getMailsTo({ email: 'ben@example.com' })).toHaveLength(previousCount + 1);
});

test('known and unknown addresses get the same answer', async () => {
  await signInByEmail(server, email);
  for (const address of [email, `unknown-${email}`]) {
    const { status, body } = await server.anonymous.post('/auth/codes', { email: address });
    expect([status, body]).toEqual([200, { challengeId: expect.any(String) }]);
  }
});

test('spaces in a pasted code are ignored', async () => {
  const { challengeId, code } = await requestCode(server, email);
  const response = await submitCode({
    challengeId,
    code: ` ${code.slice(0, 3)} ${code.slice(3)} `,
  });
  expect(response.status).toBe(200);
});

test('a code works once, also when it is submitted in parallel', async () => {
  const challenge = await requestCode(server, email);
  const responses = await Promise.all([submitCode(challenge), submitCode(challenge)]);
  expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
});

test('a code expires after 10 minutes', async () => {
  const challenge = await requestCode(server, email);
  server.clock.advanceBy({ minutes: 10 });
  expect((await submitCode(challenge)).body.error.fields.code).toMatch(/no longer works/);
});

test.each([
  { wrongCount: 4, expectedStatus: 200 },
  { wrongCount: 5, expectedStatus: 422 },
])(
  'the right code after $wrongCount wrong ones gets $expectedStatus',
  async ({ wrongCount, expectedStatus }) => {
    const challenge = await requestCode(server, email);
    await submitWrongCodes(challenge, wrongCount);
    expect((await submitCode(challenge)).status).toBe(expectedStatus);
  },
);

test('a sixth code within 15 minutes is refused, whatever the case of the address', async () => {
  for (let index = 0; index < 5; index++) await requestCode(server, email);
  const response = await server.anonymous.post('/auth/codes', { email: email.toUpperCase() });
  expect(response.status).toBe(429);
  expect(response.headers.get('retry-after')).toBe('900');
});

test('a new code does not reset the limit of 15 failures', async () => {
  await exhaustFailureLimit();
  expect((await submitCode(await requestCode(server, email))).status).toBe(429);
});

test('the failure limit resets after an hour', async () => {
  await exhaustFailureLimit();
  server.clock.advanceBy({ hours: 1 });
  expect((await submitCode(await requestCode(server, email))).status).toBe(200);
});

test('codes that SMTP failed to send do not count against the address', async () => {
  const sendSpy = vi
    .spyOn(server.context.mailer, 'send')
    .mockRejectedValue(new Error('ECONNREFUSED'));
  for (let index = 0; index < 6; index++) {
    expect((await server.anonymous.post('/auth/codes', { email })).status).toBe(503);
  }
  sendSpy.mockRestore();
  expect((await server.anonymous.post('/auth/codes', { email })).status).toBe(200);
});

test.each([
  'ana',
  'ana@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('%j is refused as an address', async invalidEmail => {
  const response = await server.anonymous.post('/auth/codes', { email: invalidEmail });
  expect(response.body.error.fields).toHaveProperty('email');
});

test('the stored hash does not contain the code', async () => {
  const { challengeId, code } = await requestCode(server, email);
  const row = await server.db.queryOne(
    sql`SELECT code_hash FROM sign_in_codes WHERE id = ${challengeId}`,
  );
  expect(row.code_hash).toHaveLength(32);
  expect(row.code_hash.includes(code)).toBe(false);
});
