import { expect, test } from 'vitest';
import { createTeacher } from '../../support/factories.ts';
import { setUpPaymentServer } from './setUpPaymentServer.ts';

const { server, createPaidBooking, sweepAfter } = setUpPaymentServer();

/** Cancels a paid booking under `faults`, waits 30 minutes and removes the faults. */
async function createStuckRefund(faults = { refundStatus: 'failed' }) {
  const scenario = await createPaidBooking();
  await server.payments.setFaults(faults);
  const { body } = await scenario.cancelReservation();
  await sweepAfter({ minutes: 30 });
  await server.payments.setFaults({});
  return { ...scenario, path: `/refunds/${body.refund.id}` };
}

test('a failed refund shows to the student and to the teacher', async () => {
  const { teacher, student, event, pollBooking } = await createStuckRefund();
  const { refund } = await pollBooking();
  expect(refund.status).toBe('failed');
  expect((await teacher.get('/me/refunds')).body.items).toEqual([
    {
      ...refund,
      eventId: event.id,
      eventTitle: event.title,
      student: { id: student.id, displayName: student.displayName, photoUrl: null },
    },
  ]);
});

test('a failed refund is not sent again by itself', async () => {
  const { readLedger } = await createStuckRefund();
  await sweepAfter({ hours: 2 });
  expect((await readLedger()).refunds).toEqual([{ amountMinor: 2400, status: 'failed' }]);
});

test('the teacher can retry a failed refund', async () => {
  const { teacher, path, pollBooking } = await createStuckRefund();
  expect((await teacher.post(`${path}/retry`)).body.status).toBe('succeeded');
  expect((await pollBooking()).status).toBe('refunded');
  expect((await teacher.get('/me/refunds')).body.items).toEqual([]);
});

test('a retry first asks the provider what it has already refunded', async () => {
  const { teacher, booking, path } = await createStuckRefund();
  await server.payments.setFaults({ noticeCount: 0 });
  await server.payments.refundInDashboard(booking, 1000);
  const { body } = await teacher.post(`${path}/retry`);
  expect(body).toMatchObject({ status: 'succeeded', amountMinor: 1400 });
});

test('retrying a refund that is pending at the provider adds no second one', async () => {
  const { teacher, path, readLedger } = await createStuckRefund({ refundStatus: 'pending' });
  expect((await teacher.post(`${path}/retry`)).body.status).toBe('delayed');
  expect((await readLedger()).refunds).toHaveLength(1);
});

test('a refund that was repaid another way is never sent to the card', async () => {
  const { teacher, path, pollBooking, readLedger } = await createStuckRefund({ isDown: true });
  await teacher.post(`${path}/repaid`);
  await sweepAfter({ hours: 2 });
  expect(await pollBooking()).toMatchObject({ status: 'refunded', refund: { status: 'repaid' } });
  expect((await readLedger()).refunds).toEqual([]);
});

test('a refund that is on its way cannot be recorded as repaid', async () => {
  const { teacher, cancelReservation } = await createPaidBooking();
  const { body } = await cancelReservation();
  const response = await teacher.post(`/refunds/${body.refund.id}/repaid`);
  expect(response.body.error.code).toBe('invalid_state');
});

test('a student can stop waiting for a refund', async () => {
  const { teacher, student, path } = await createStuckRefund();
  expect((await student.post(`${path}/waive`)).body.status).toBe('waived');
  expect((await teacher.get('/me/refunds')).body.items).toEqual([]);
});

test('a waived refund that was only delayed still reaches the card', async () => {
  const { student, path, readLedger } = await createStuckRefund({ isDown: true });
  await student.post(`${path}/waive`);
  await sweepAfter({ hours: 1 });
  expect((await readLedger()).refunds).toEqual([{ amountMinor: 2400, status: 'succeeded' }]);
});

test('each action is hidden from everyone but its owner', async () => {
  const { teacher, student, path } = await createStuckRefund();
  const otherTeacher = await createTeacher(server);
  const responses = await Promise.all([
    student.post(`${path}/retry`),
    student.post(`${path}/repaid`),
    teacher.post(`${path}/waive`),
    otherTeacher.post(`${path}/repaid`),
  ]);
  expect(responses.map(response => response.status)).toEqual([404, 404, 404, 404]);
});
