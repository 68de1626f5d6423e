import { describe, expect, test } from 'vitest';
import { createEvent, createTeacher, createUser, reserveSeat } from '../../support/factories.ts';
import { activatePayouts, finishOnboarding, reservePaidSeat } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { setUpPaymentServer } from './setUpPaymentServer.ts';

const { server, createPaidBooking } = setUpPaymentServer();

async function readProfile(teacher) {
  return (await teacher.get('/me')).body.teacher;
}

test.each(['active', 'pending', 'rejected'])('onboarding can end as %s', async outcome => {
  const teacher = await createTeacher(server);
  await finishOnboarding(teacher, outcome);
  expect((await readProfile(teacher)).payoutStatus).toBe(outcome);
});

test('unfinished onboarding is pending and needs details', async () => {
  const teacher = await createTeacher(server);
  await teacher.post('/me/payouts');
  const { body } = await teacher.get('/me/payouts');
  expect(body).toMatchObject({ status: 'pending', needsDetails: true });
});

test('parallel requests for a link share one account', async () => {
  const teacher = await createTeacher(server);
  const responses = await Promise.all([teacher.post('/me/payouts'), teacher.post('/me/payouts')]);
  expect(responses[0].body).toEqual({ url: responses[1].body.url, opensIn: 'webview' });
});

test('reading the payout account recovers a lost notice', async () => {
  const teacher = await createTeacher(server);
  await server.payments.setFaults({ noticeCount: 0 });
  await activatePayouts(teacher);
  expect((await readProfile(teacher)).payoutStatus).toBe('pending');
  expect((await teacher.get('/me/payouts')).body.status).toBe('active');
});

test('the last known status is returned while the provider is down', async () => {
  const teacher = await createTeacher(server);
  await activatePayouts(teacher);
  await server.payments.setFaults({ isDown: true });
  expect((await teacher.get('/me/payouts')).body.status).toBe('active');
});

test('no link is issued while the provider is down', async () => {
  const teacher = await createTeacher(server);
  await server.payments.setFaults({ isDown: true });
  expect((await teacher.post('/me/payouts')).body.error.code).toBe('provider_unavailable');
});

test('a closed account is replaced by a new one', async () => {
  const teacher = await createTeacher(server);
  await activatePayouts(teacher);
  const { payoutAccountId } = await readProfile(teacher);
  await server.payments.setAccountStatus(payoutAccountId, 'none');
  await activatePayouts(teacher);
  expect((await readProfile(teacher)).payoutAccountId).not.toBe(payoutAccountId);
});

test('the country can be corrected until the details are sent', async () => {
  const teacher = await createTeacher(server);
  await teacher.post('/me/payouts', { country: 'AU' });
  await teacher.post('/me/payouts', { country: 'AT' });
  await activatePayouts(teacher);
  expect((await teacher.post('/me/payouts', { country: 'DE' })).status).toBe(422);
  expect((await teacher.get('/me/payouts')).body).toMatchObject({
    status: 'active',
    country: 'AT',
  });
});

test.each(['AQ', 'Germany', 5])('the country %j is a field error', async country => {
  const teacher = await createTeacher(server);
  const { body } = await teacher.post('/me/payouts', { country });
  expect(body.error.fields).toHaveProperty('country');
});

test('a student cannot connect payouts', async () => {
  const student = await createUser(server);
  expect((await student.post('/me/payouts')).body.error.code).toBe('teacher_mode_required');
});

test('the return page links back to the app', async () => {
  expect((await server.anonymous.get('/payouts/return')).body).toContain('href="unfurl://payouts"');
});

test('takings count payments and refunds, and leave out holds', async () => {
  const { teacher, event, cancelReservation } = await createPaidBooking();
  const keptBooking = await reservePaidSeat(await createUser(server), event);
  await reserveSeat(await createUser(server), event);
  await server.payments.refundInDashboard(keptBooking, 400);
  await cancelReservation();
  expect((await teacher.get('/me/takings')).body.items).toEqual([
    { month: '2027-03', currency: 'EUR', paymentCount: 2, paidMinor: 4800, returnedMinor: 2800 },
  ]);
});

test('takings are paged by month and never summed across currencies', async () => {
  const { teacher, student } = await createPaidBooking();
  await reservePaidSeat(student, await createEvent(teacher, { priceMinor: 1500, currency: 'JPY' }));
  // This is already 1 April in Berlin.
  const aprilFields = { priceMinor: 900, startAt: '2027-03-31T22:30:00Z' };
  await reservePaidSeat(student, await createEvent(teacher, aprilFields));

  const firstPage = (await teacher.get('/me/takings', { limit: 2 })).body;
  const lastPage = (await teacher.get('/me/takings', { cursor: firstPage.nextCursor })).body;
  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { month: '2027-04', currency: 'EUR', paidMinor: 900 },
    { month: '2027-03', currency: 'JPY', paidMinor: 1500 },
    { month: '2027-03', currency: 'EUR', paidMinor: 2400 },
  ]);
});

describe('without a card processor', () => {
  const freeOnlyServer = setUpTestServer({ adapters: { paymentProvider: null } });

  test('connecting payouts says that payments are not set up', async () => {
    const teacher = await createTeacher(freeOnlyServer);
    expect((await teacher.post('/me/payouts')).body.error.code).toBe('payments_disabled');
  });
});
