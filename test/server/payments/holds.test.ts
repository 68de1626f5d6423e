import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { createUser, reserveSeat } from '../../support/factories.ts';
import {
  createPaidScenario,
  finishOnboarding,
  payForBooking,
  submitOutcome,
} from '../../support/payments.ts';
import { setUpPaymentServer } from './setUpPaymentServer.ts';

const { server, createHold, sweepAfter } = setUpPaymentServer();

test('a paid reservation holds a seat for 15 minutes', async () => {
  const { booking, readEvent } = await createHold({ capacity: 2 });
  expect(booking).toMatchObject({
    status: 'pending_payment',
    holdExpiresAt: server.clock.getTimeAfter({ minutes: 15 }),
    paymentUrl: expect.stringMatching(/^http/),
  });
  expect(await readEvent()).toMatchObject({ placesLeft: 1, bookedCount: 0, myBooking: booking });
});

test('the server sets the amount, whatever the client sends', async () => {
  const { student, event } = await createPaidScenario(server);
  const response = await student.post(`/events/${event.id}/bookings`, { amountMinor: 1 });
  expect(await server.payments.getLedgerEntry(response.body)).toMatchObject({
    amountMinor: 2400,
    currency: 'EUR',
  });
});

test('a second reservation returns the hold with its payment page', async () => {
  const { student, event, booking } = await createHold();
  const response = await student.post(`/events/${event.id}/bookings`);
  expect(response.body.error).toMatchObject({ code: 'already_booked', booking });
});

test('a declined card leaves the hold open for another try', async () => {
  const { booking, pollBooking } = await createHold();
  await submitOutcome(booking.paymentUrl, 'declined');
  expect((await pollBooking()).status).toBe('pending_payment');
  await payForBooking(booking);
  expect((await pollBooking()).status).toBe('confirmed');
});

test('a failed payment frees the seat for a new booking', async () => {
  const { student, event, booking, pollBooking } = await createHold({ capacity: 1 });
  await submitOutcome(booking.paymentUrl, 'failed');
  expect(await pollBooking()).toMatchObject({ status: 'failed', endReason: 'payment_failed' });
  expect((await reserveSeat(student, event)).status).toBe('pending_payment');
});

test('an expired hold frees its seat before any job runs', async () => {
  const { event, pollBooking } = await createHold({ capacity: 1 });
  server.clock.advanceBy({ minutes: 15 });
  expect(await pollBooking()).toMatchObject({ status: 'failed', paymentUrl: null });
  expect((await reserveSeat(await createUser(server), event)).status).toBe('pending_payment');
});

test('the sweep closes the payment page of an expired hold', async () => {
  const { booking, readLedger } = await createHold();
  await sweepAfter({ minutes: 15 });
  await payForBooking(booking);
  expect((await readLedger()).status).toBe('closed');
});

test('releasing a hold frees the seat and closes the payment page', async () => {
  const { cancelReservation, readEvent, readLedger } = await createHold({ capacity: 1 });
  const { body } = await cancelReservation();
  expect(body).toMatchObject({ status: 'failed', endReason: 'hold_released', refund: null });
  expect((await readEvent()).placesLeft).toBe(1);
  await server.runJobs();
  expect((await readLedger()).status).toBe('closed');
});

test('a hold can be released inside the last 24 hours', async () => {
  const { cancelReservation } = await createHold({
    startAt: server.clock.getTimeAfter({ hours: 2 }),
  });
  expect((await cancelReservation()).status).toBe(200);
});

test('a provider outage refuses the reservation and leaves no seat held', async () => {
  const { student, event } = await createPaidScenario(server, { capacity: 1 });
  await server.payments.setFaults({ isDown: true });
  const response = await student.post(`/events/${event.id}/bookings`);
  expect(response).toMatchObject({
    status: 503,
    body: { error: { code: 'provider_unavailable' } },
  });
  expect((await student.get(`/events/${event.id}`)).body.placesLeft).toBe(1);
});

test('the sweep opens the page of a hold whose process died before storing it', async () => {
  const { booking, pollBooking } = await createHold();
  await server.db.query(sql`
    UPDATE payments SET checkout_id = NULL, url = NULL WHERE id = ${booking.paymentId}`);
  await sweepAfter({ minutes: 1 });
  expect((await pollBooking()).paymentUrl).toBe(booking.paymentUrl);
});

test('a reservation is refused once payouts are no longer active', async () => {
  const { teacher, student, event } = await createPaidScenario(server);
  await finishOnboarding(teacher, 'pending');
  const response = await student.post(`/events/${event.id}/bookings`);
  expect(response.body.error.code).toBe('payouts_required');
});

test.each([{ priceMinor: 3000 }, { currency: 'USD' }])('a live hold locks %o', async change => {
  const { teacher, event, readEvent } = await createHold();
  await teacher.patch(`/events/${event.id}`, change);
  expect(await readEvent()).toMatchObject({ priceMinor: 2400, currency: 'EUR' });
  server.clock.advanceBy({ minutes: 15 });
  expect((await teacher.patch(`/events/${event.id}`, change)).status).toBe(200);
});

test('rapid polling asks the provider once', async () => {
  const { pollBooking } = await createHold();
  const getPayment = vi.spyOn(server.payments.provider, 'getPayment');
  await Promise.all([pollBooking(), pollBooking(), pollBooking()]);
  expect(getPayment).toHaveBeenCalledOnce();
});

test('polling still answers while the provider is down', async () => {
  const { pollBooking } = await createHold();
  await server.payments.setFaults({ isDown: true });
  expect((await pollBooking()).status).toBe('pending_payment');
});

test('an event title stays text on the payment page', async () => {
  const { booking } = await createHold({ title: '<b>Flow</b> & rest' });
  const { body } = await server.anonymous.get(booking.paymentUrl);
  expect(body).toContain('&lt;b&gt;Flow&lt;/b&gt; &amp; rest');
});
