import { afterAll, expect, test } from 'vitest';
import { readStripeSettings } from '../../../server/adapters/stripe/settings.ts';
import { signWebhook, startStripeFake } from '../../stand-ins/stripe/index.ts';
import { addRefund } from '../../stand-ins/stripe/payments.ts';
import { createEvent, createTeacher, createUser, reserveSeat } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createTestClock } from '../../support/testClock.ts';

const stripe = await startStripeFake(createTestClock());
const server = setUpTestServer({ adapters: { paymentProvider: stripe.provider } });
afterAll(stripe.stop);

const ACTIVE_ACCOUNT = { cardStatus: 'active', payoutsStatus: 'active' };
const ENVIRONMENT = {
  STRIPE_SECRET_KEY: 'sk_test_example',
  STRIPE_WEBHOOK_SECRET: 'whsec_example',
  STRIPE_COUNTRIES: 'de, AT',
};

async function postWebhook({ body, headers }) {
  const response = await fetch(`${server.url}/payments/webhook`, { method: 'POST', body, headers });
  return response.status;
}

async function connectTeacher(accountFields) {
  const teacher = await createTeacher(server);
  await teacher.post('/me/payouts');
  const account = (await teacher.get('/me')).body.teacher.payoutAccountId;
  stripe.updateAccount(account, accountFields);
  await postWebhook(signWebhook({ type: 'account.updated', account }));
  return { teacher, account };
}

/** Pays a hold at Stripe. The server has not heard of it yet. */
async function createCompletedSession() {
  const { teacher, account } = await connectTeacher(ACTIVE_ACCOUNT);
  const event = await createEvent(teacher, { priceMinor: 2400 });
  const student = await createUser(server);
  const booking = await reserveSeat(student, event);
  const session = stripe.state.sessions.at(-1);
  session.status = 'complete';
  return {
    student,
    booking,
    session,
    completion: {
      type: 'checkout.session.completed',
      account,
      data: { object: { id: session.id } },
    },
    readStatus: async () => (await student.get(`/events/${event.id}`)).body.myBooking.status,
  };
}

test('Stripe is off when none of its settings is present', () => {
  expect(readStripeSettings({ STRIPE_SECRET_KEY: '' })).toBeNull();
});

test('the list of countries is read as people type it', () => {
  expect(readStripeSettings(ENVIRONMENT).countries).toEqual(['DE', 'AT']);
});

test.each(Object.keys(ENVIRONMENT))('a partial set-up without %s stops the start', name => {
  expect(() => readStripeSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is not set`);
});

test('onboarding opens in the system browser', async () => {
  const teacher = await createTeacher(server);
  expect((await teacher.post('/me/payouts')).body.opensIn).toBe('browser');
});

test.each([
  [ACTIVE_ACCOUNT, 'active', false],
  [{ cardStatus: 'active', payoutsStatus: 'restricted' }, 'pending', true],
  [{ cardStatus: 'pending', awaitingActionFrom: 'stripe' }, 'pending', false],
  [{ cardStatus: 'rejected' }, 'rejected', false],
  [{ cardStatus: 'unsupported' }, 'rejected', false],
  [{ ...ACTIVE_ACCOUNT, isClosed: true }, 'none', false],
  [{ ...ACTIVE_ACCOUNT, isDisconnected: true }, 'none', false],
])('an account with %o is %s', async (accountFields, status, needsDetails) => {
  const { teacher } = await connectTeacher(accountFields);
  expect((await teacher.get('/me/payouts')).body).toMatchObject({ status, needsDetails });
});

test('a price below the minimum after conversion is refused with its cause', async () => {
  const { teacher } = await connectTeacher(ACTIVE_ACCOUNT);
  const event = await createEvent(teacher, { priceMinor: 100, currency: 'INR' });
  const student = await createUser(server);
  const { body } = await student.post(`/events/${event.id}/bookings`);
  expect(body.error.message).toContain('This price cannot be paid by card');
});

test('a signed webhook confirms the booking', async () => {
  const { completion, readStatus } = await createCompletedSession();
  expect(await postWebhook(signWebhook(completion))).toBe(200);
  expect(await readStatus()).toBe('confirmed');
});

test('a webhook cannot confirm a session that Stripe reports as unpaid', async () => {
  const { session, completion, readStatus } = await createCompletedSession();
  session.status = 'open';
  await postWebhook(signWebhook(completion));
  expect(await readStatus()).toBe('pending_payment');
});

test('an unsigned, altered, old or empty webhook is refused', async () => {
  const { completion, readStatus } = await createCompletedSession();
  const { body, headers } = signWebhook(completion);
  const webhooks = [{ body }, { body: `${body} `, headers }, signWebhook(completion, 301), {}];
  expect(await Promise.all(webhooks.map(postWebhook))).toEqual([400, 400, 400, 400]);
  expect(await readStatus()).toBe('pending_payment');
});

test.each([
  { livemode: true },
  { account: 'acct_other' },
  { type: 'payment_intent.payment_failed' },
  { data: { object: { id: 'cs_unrelated_sale' } } },
])('a webhook with %j is accepted and ignored', async fields => {
  const { completion, readStatus } = await createCompletedSession();
  expect(await postWebhook(signWebhook({ ...completion, ...fields }))).toBe(200);
  expect(await readStatus()).toBe('pending_payment');
});

test('a refund in the Stripe Dashboard ends the booking', async () => {
  const { session, completion, readStatus } = await createCompletedSession();
  await postWebhook(signWebhook(completion));
  const data = { object: addRefund(stripe.state, session) };
  await postWebhook(signWebhook({ ...completion, type: 'refund.created', data }));
  expect(await readStatus()).toBe('refunded');
});

test('a refund succeeds although Stripe replays the error of its first key', async () => {
  const { student, booking, session, completion, readStatus } = await createCompletedSession();
  await postWebhook(signWebhook(completion));
  stripe.failNextRequest('POST /v1/refunds');
  await student.delete(`/bookings/${booking.id}`);
  await server.runJobs();
  expect(await readStatus()).toBe('cancelled');

  server.clock.advanceBy({ minutes: 1 });
  await server.runPeriodicJobs();
  expect(await readStatus()).toBe('refunded');
  expect(session.refunds).toHaveLength(1);
});
