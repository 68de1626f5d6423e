import { test } from 'vitest';
import { createUser } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import {
  createPaidScenario,
  createProviderRefund,
  payForBooking,
  reservePaidSeat,
} from '../../support/payments.ts';
import { setUpPaymentServer } from '../payments/setUpPaymentServer.ts';
import { expectPushAndMail } from './noticeTexts.ts';

const { server, createHold, createPaidBooking, sweepAfter } = setUpPaymentServer();

async function createOpenRefund(refundStatus) {
  const scenario = await createPaidScenario(server);
  await createProviderRefund(scenario.student, scenario.event, refundStatus);
  return scenario;
}

test('the cancellation of a paid event mentions the refund, whose success is announced once', async () => {
  const { teacher, event, student } = await createPaidBooking();
  await teacher.post(`/events/${event.id}/cancel`);
  await server.runJobs();

  expectPushAndMail(student, 'Cancelled', /refund/);
  expectPushAndMail(student, 'Refund sent', /€24 has been refunded/);
});

test('a failed refund is announced to the student and the teacher', async () => {
  const { teacher, student } = await createOpenRefund('failed');

  expectPushAndMail(student, 'Refund failed', /€24 did not go through/);
  expectPushAndMail(teacher, 'A refund failed', /you can retry it/);
});

test('a delayed refund is announced once to the student and the teacher', async () => {
  const { teacher, student } = await createOpenRefund('pending');
  await sweepAfter({ minutes: 30 });
  await sweepAfter({ minutes: 30 });

  expectPushAndMail(student, 'Refund delayed', /€24 is taking longer/);
  expectPushAndMail(teacher, 'A refund is delayed', /you can retry it/);
});

test('a refund that the teacher repaid is announced to the student', async () => {
  const { teacher, student } = await createOpenRefund('failed');
  const { items } = await getBody(teacher.get('/me/refunds'));
  await getBody(teacher.post(`/refunds/${items[0].id}/repaid`));
  await server.runJobs();

  expectPushAndMail(student, 'Refund settled', /€24 was repaid to you/);
});

test('a student who cancels a disputed payment is told that the card issuer decides', async () => {
  const { student, booking, cancelReservation } = await createPaidBooking();
  await server.payments.disputePayment(booking);
  await cancelReservation();
  await server.runJobs();

  expectPushAndMail(student, 'Refund with your card issuer', /€24 is disputed/);
});

test('a full refund in the provider’s dashboard tells the student that the booking ended', async () => {
  const { student, booking } = await createPaidBooking();
  await server.payments.refundInDashboard(booking, 2400);
  await server.runJobs();

  expectPushAndMail(student, 'Refund sent', /cancelled your booking.*€24 has been refunded/);
});

test('a student whose money arrived after the hold is told why it is refunded', async () => {
  const { student, booking } = await createHold();
  server.clock.advanceBy({ minutes: 16 });
  await payForBooking(booking);
  await server.runJobs();

  expectPushAndMail(student, 'Refund sent', /arrived too late.*€24 has been refunded/);
});

test('a move reaches each student once, including one who was still paying', async () => {
  const { teacher, event, student, booking } = await createHold();
  const confirmedStudent = await createUser(server);
  await reservePaidSeat(confirmedStudent, event);
  const newTime = { startAt: '2027-03-05T18:30', endAt: '2027-03-05T19:30' };
  await getBody(teacher.patch(`/events/${event.id}`, newTime));
  await server.runJobs();
  await payForBooking(booking);
  await server.runJobs();

  expectPushAndMail(student, 'Changed', /New time: Fri 5 Mar/);
  expectPushAndMail(confirmedStudent, 'Changed', /New time: Fri 5 Mar/);
});
