import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { reconcilePayment } from '../../../server/src/features/payments/reconcilePayment.ts';
import { createUser } from '../../support/factories.ts';
import { createPaidScenario, fetchBooking, reservePaidSeat } from '../../support/payments.ts';
import { setUpPaymentServer } from './setUpPaymentServer.ts';

const { server, createPaidBooking, sweepAfter } = setUpPaymentServer();

async function createAttendees(event, attendeeCount) {
  const attendees = [];
  while (attendees.length < attendeeCount) {
    const student = await createUser(server);
    attendees.push({ student, booking: await reservePaidSeat(student, event) });
  }
  return attendees;
}

test('a cancellation frees the seat at once and reads cancelled until it is refunded', async () => {
  const { cancelReservation, readEvent, pollBooking } = await createPaidBooking({ capacity: 1 });
  const { body } = await cancelReservation();
  expect(body).toMatchObject({ status: 'cancelled', refund: { status: 'pending' } });
  expect((await readEvent()).placesLeft).toBe(1);
  await server.runJobs();
  expect(await pollBooking()).toMatchObject({
    status: 'refunded',
    refund: { status: 'succeeded' },
  });
});

test('1500 JPY is shown, charged and refunded as 1,500 yen', async () => {
  const scenario = await createPaidBooking({ priceMinor: 1500, currency: 'JPY' });
  await scenario.cancelReservation();
  await server.runJobs();
  expect((await server.anonymous.get(scenario.booking.paymentUrl)).body).toContain('¥1,500');
  expect(await scenario.readLedger()).toMatchObject({
    amountMinor: 1500,
    refunds: [{ amountMinor: 1500 }],
  });
});

test('parallel cancellations and reconciliations make one refund', async () => {
  const { booking, cancelReservation, pollBooking, readLedger } = await createPaidBooking();
  await Promise.all([cancelReservation(), cancelReservation()]);
  await Promise.all([1, 2, 3].map(() => reconcilePayment(server.context, booking.paymentId)));
  expect((await pollBooking()).status).toBe('refunded');
  expect((await readLedger()).refunds).toHaveLength(1);
});

test('the sweep completes a refund whose job was lost', async () => {
  const { cancelReservation, pollBooking } = await createPaidBooking();
  await cancelReservation();
  await server.db.query(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
  await sweepAfter({ minutes: 1 });
  expect((await pollBooking()).status).toBe('refunded');
});

test('a refund whose response was lost is adopted, not requested again', async () => {
  const { cancelReservation, pollBooking } = await createPaidBooking();
  const createRefund = vi.spyOn(server.payments.provider, 'createRefund');
  await server.payments.failNextCall({ operation: 'createRefund', takesEffect: true });
  await cancelReservation();
  await server.runJobs();
  await sweepAfter({ minutes: 1 });
  expect((await pollBooking()).status).toBe('refunded');
  expect(createRefund).toHaveBeenCalledOnce();
});

test('one provider error among three refunds leaves all refunded once and notified', async () => {
  const { teacher, event } = await createPaidScenario(server);
  const attendees = await createAttendees(event, 3);
  const { paymentId } = attendees[1].booking;
  await server.payments.failNextCall({ operation: 'createRefund', paymentId });
  await teacher.post(`/events/${event.id}/cancel`);
  await server.runJobs();
  await sweepAfter({ minutes: 1 });

  for (const { student, booking } of attendees) {
    expect((await fetchBooking(student, booking)).status).toBe('refunded');
    expect((await server.payments.getLedgerEntry(booking)).refunds).toHaveLength(1);
    expect(server.getPushesTo(student).filter(push => /cancelled/i.test(push.title))).toHaveLength(
      1,
    );
  }
});

test('a mass refund has at most four requests in flight', async () => {
  const { teacher, event } = await createPaidScenario(server);
  await createAttendees(event, 9);
  const { provider } = server.payments;
  const { createRefund } = provider;
  const inFlightCounts = [];
  let inFlightCount = 0;
  vi.spyOn(provider, 'createRefund').mockImplementation(async request => {
    inFlightCounts.push(++inFlightCount);
    await createRefund(request);
    inFlightCount -= 1;
  });
  await teacher.post(`/events/${event.id}/cancel`);
  await server.runJobs();
  expect(inFlightCounts).toHaveLength(9);
  expect(Math.max(...inFlightCounts)).toBeLessThanOrEqual(4);
});

test('a refund is marked delayed after 30 minutes of outage, and succeeds afterwards', async () => {
  const { cancelReservation, pollBooking } = await createPaidBooking();
  await server.payments.setFaults({ isDown: true });
  await cancelReservation();
  await sweepAfter({ minutes: 29 });
  expect((await pollBooking()).refund.status).toBe('pending');
  await sweepAfter({ minutes: 1 });
  expect((await pollBooking()).refund.status).toBe('delayed');
  await server.payments.setFaults({});
  await sweepAfter({ minutes: 1 });
  expect((await pollBooking()).refund.status).toBe('succeeded');
});

test('a refund that is pending at the provider is followed without a notice', async () => {
  const { booking, cancelReservation, pollBooking } = await createPaidBooking();
  await server.payments.setFaults({ refundStatus: 'pending', noticeCount: 0 });
  await cancelReservation();
  await server.runJobs();
  expect((await pollBooking()).status).toBe('cancelled');
  await server.payments.finishRefund(booking, 'succeeded');
  await sweepAfter({ minutes: 1 });
  expect((await pollBooking()).status).toBe('refunded');
});

test('a refund that fails after succeeding is owed again', async () => {
  const { booking, cancelReservation, pollBooking } = await createPaidBooking();
  await cancelReservation();
  await server.runJobs();
  await server.payments.finishRefund(booking, 'failed');
  expect(await pollBooking()).toMatchObject({
    status: 'cancelled',
    refund: { status: 'failed', amountMinor: 2400 },
  });
});

test.each([
  ['failed', [{ status: 'failed', amountMinor: 2400 }]],
  ['succeeded', []],
])('after booking again, an earlier refund that %s is listed as %j', async (status, expected) => {
  const { student, event, booking, cancelReservation, readEvent } = await createPaidBooking();
  await cancelReservation();
  await server.runJobs();
  await server.payments.finishRefund(booking, status);
  expect((await readEvent()).earlierRefunds).toEqual([]);

  await reservePaidSeat(student, event);
  expect((await readEvent()).earlierRefunds).toMatchObject(expected);
});
