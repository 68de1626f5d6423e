import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { createUser, reserveSeat } from '../../support/factories.ts';
import { payForBooking, submitOutcome } from '../../support/payments.ts';
import { setUpPaymentServer } from './setUpPaymentServer.ts';

const { server, createHold, createPaidBooking, sweepAfter } = setUpPaymentServer();

const ONE_FULL_REFUND = [{ amountMinor: 2400, status: 'succeeded' }];

test('a notice of payment confirms the booking', async () => {
  const { readEvent } = await createPaidBooking();
  expect(await readEvent()).toMatchObject({
    bookedCount: 1,
    myBooking: { status: 'confirmed', paymentUrl: null },
  });
});

test('reaching the return address confirms nothing', async () => {
  const { readLedger, pollBooking } = await createHold();
  const { returnUrl } = await readLedger();
  expect((await server.anonymous.get(returnUrl)).status).toBe(200);
  expect((await pollBooking()).status).toBe('pending_payment');
});

test('paid, failed and paid again give one confirmed booking and one push', async () => {
  const { student, booking, readEvent } = await createHold();
  await server.payments.setFaults({ noticeCount: 3 });
  for (const outcome of ['paid', 'failed', 'paid'])
    await submitOutcome(booking.paymentUrl, outcome);
  await server.runJobs();
  expect(await readEvent()).toMatchObject({ bookedCount: 1, myBooking: { status: 'confirmed' } });
  expect(server.getPushesTo(student)).toHaveLength(1);
});

test('a notice of payment that is replayed after the refund changes nothing', async () => {
  const { booking, cancelReservation, pollBooking, readLedger } = await createPaidBooking();
  await cancelReservation();
  await server.runJobs();
  const refundedBooking = await pollBooking();
  await payForBooking(booking);
  await sweepAfter({ minutes: 5 });
  expect(await pollBooking()).toEqual(refundedBooking);
  expect((await readLedger()).refunds).toEqual(ONE_FULL_REFUND);
});

test('polling confirms a payment whose notice was lost', async () => {
  const { booking, pollBooking } = await createHold();
  await server.payments.setFaults({ noticeCount: 0 });
  await payForBooking(booking);
  expect((await pollBooking()).status).toBe('confirmed');
});

test('the sweep confirms a payment whose notice was lost, also late in the hold', async () => {
  const { booking, readEvent } = await createHold();
  await server.payments.setFaults({ noticeCount: 0 });
  for (const minutes of [1, 2, 4, 6]) await sweepAfter({ minutes });
  await payForBooking(booking);
  await sweepAfter({ minutes: 1 });
  expect((await readEvent()).myBooking.status).toBe('confirmed');
});

test('money for an expired hold is refunded once and the booking stays failed', async () => {
  const { event, booking, pollBooking, readLedger } = await createHold({ capacity: 1 });
  server.clock.advanceBy({ minutes: 15 });
  await reserveSeat(await createUser(server), event);
  await server.payments.setFaults({ noticeCount: 2 });
  await payForBooking(booking);
  await server.runJobs();
  expect(await pollBooking()).toMatchObject({ status: 'failed', refund: { status: 'succeeded' } });
  expect((await readLedger()).refunds).toEqual(ONE_FULL_REFUND);
});

test('a student is told when late money is refunded', async () => {
  const { student, booking } = await createHold();
  server.clock.advanceBy({ minutes: 16 });
  await payForBooking(booking);
  await server.runJobs();
  expect(server.getMailsTo(student).at(-1)?.text).toMatch(/refund/i);
});

test('money for a cancelled event is refunded', async () => {
  const { teacher, event, booking, pollBooking } = await createHold();
  await teacher.post(`/events/${event.id}/cancel`);
  await payForBooking(booking);
  await server.runJobs();
  expect(await pollBooking()).toMatchObject({
    status: 'failed',
    endReason: 'event_cancelled',
    refund: { status: 'succeeded', amountMinor: 2400 },
  });
});

test('a payment that lands while its page is being closed is refunded', async () => {
  const { booking, cancelReservation, readLedger } = await createHold();
  await server.payments.setFaults({ noticeCount: 0 });
  vi.spyOn(server.payments.provider, 'closeCheckout').mockImplementation(() =>
    payForBooking(booking),
  );
  await cancelReservation();
  await server.runJobs();
  expect((await readLedger()).refunds).toEqual(ONE_FULL_REFUND);
});

test('a payment of another amount is refunded instead of confirming', async () => {
  const { booking, pollBooking } = await createHold();
  await server.db.query(sql`
    UPDATE payment_stand_in.checkouts SET amount_minor = 100 WHERE id = ${booking.paymentId}`);
  await payForBooking(booking);
  await server.runJobs();
  expect(await pollBooking()).toMatchObject({
    status: 'failed',
    refund: { status: 'succeeded', amountMinor: 100 },
  });
});

test('a slow answer from before a refund does not undo it', async () => {
  const { booking, cancelReservation, pollBooking } = await createPaidBooking();
  const { provider } = server.payments;
  const { getPayment } = provider;
  vi.spyOn(provider, 'getPayment').mockImplementationOnce(async reference => {
    const staleSnapshot = await getPayment(reference);
    await cancelReservation();
    await server.runJobs();
    return staleSnapshot;
  });
  await server.payments.sendNotice(booking);
  expect(await pollBooking()).toMatchObject({
    status: 'refunded',
    refund: { status: 'succeeded' },
  });
});

test('a full refund in the dashboard ends the booking as refunded', async () => {
  const { booking, readEvent } = await createPaidBooking({ capacity: 1 });
  await server.payments.refundInDashboard(booking);
  expect(await readEvent()).toMatchObject({
    placesLeft: 1,
    myBooking: {
      status: 'refunded',
      endReason: 'provider_refunded',
      refund: { status: 'succeeded', amountMinor: 2400 },
    },
  });
});

test('a partial refund in the dashboard leaves the booking confirmed', async () => {
  const { booking, pollBooking } = await createPaidBooking();
  await server.payments.refundInDashboard(booking, 400);
  expect(await pollBooking()).toMatchObject({ status: 'confirmed', refund: null });
});

test.each([1, 0])('a partial refund lowers what is owed, with %i notices', async noticeCount => {
  const { booking, cancelReservation, pollBooking } = await createPaidBooking();
  await server.payments.setFaults({ noticeCount });
  await server.payments.refundInDashboard(booking, 400);
  await cancelReservation();
  await server.runJobs();
  expect((await pollBooking()).refund).toMatchObject({ status: 'succeeded', amountMinor: 2000 });
});

test('a disputed payment is not refunded again', async () => {
  const { booking, cancelReservation, pollBooking } = await createPaidBooking();
  const createRefund = vi.spyOn(server.payments.provider, 'createRefund');
  await server.payments.disputePayment(booking);
  await cancelReservation();
  await server.runJobs();
  expect(await pollBooking()).toMatchObject({
    status: 'cancelled',
    refund: { status: 'disputed' },
  });
  expect(createRefund).not.toHaveBeenCalled();
});
