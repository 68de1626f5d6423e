import { expect, test } from 'vitest';
import { createEvent, createTeacher, createUser, reserveSeat } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

async function createFreeBooking() {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, { capacity: 1 });
  const student = await createUser(server);
  const booking = await reserveSeat(student, event);
  return { teacher, event, student, booking, path: `/bookings/${booking.id}` };
}

test('a cancelled free booking has no refund and its seat can be booked again', async () => {
  const { event, student, path } = await createFreeBooking();
  expect((await student.delete(path)).body).toMatchObject({ status: 'cancelled', refund: null });
  expect((await reserveSeat(student, event)).status).toBe('confirmed');
});

test('cancelling twice gives the same answer', async () => {
  const { student, path } = await createFreeBooking();
  const { body } = await student.delete(path);
  expect(await student.delete(path)).toMatchObject({ status: 200, body });
});

test('exactly 24 hours before the start is too late to cancel', async () => {
  const { event, student, path } = await createFreeBooking();
  server.clock.setTime(new Date(Date.parse(event.startAt) - 24 * 3_600_000));
  expect((await student.delete(path)).body.error.code).toBe('cancel_too_late');
});

test('a booking can be cancelled a millisecond before the deadline', async () => {
  const { booking, student, path } = await createFreeBooking();
  server.clock.setTime(new Date(Date.parse(booking.cancellableUntil) - 1));
  expect((await student.delete(path)).body.status).toBe('cancelled');
});

test('a free booking of a cancelled event goes straight to refunded', async () => {
  const { teacher, event, student, path } = await createFreeBooking();
  await teacher.post(`/events/${event.id}/cancel`);
  expect((await student.get(path)).body).toMatchObject({
    status: 'refunded',
    endReason: 'event_cancelled',
    refund: null,
  });
});

test.each(['get', 'delete'])('nobody but the student can %s a booking', async method => {
  const { teacher, path } = await createFreeBooking();
  const otherStudent = await createUser(server);
  expect((await teacher[method](path)).status).toBe(404);
  expect((await otherStudent[method](path)).status).toBe(404);
});
