import { expect, test } from 'vitest';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  reserveSeat,
} from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

async function createScenario(eventFields = {}) {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, eventFields);
  return {
    teacher,
    event,
    student: await createUser(server),
    path: `/events/${event.id}/bookings`,
  };
}

test('a free booking is confirmed and takes one seat', async () => {
  const { event, student } = await createScenario({ capacity: 2 });
  const booking = await reserveSeat(student, event);
  expect(booking).toMatchObject({ status: 'confirmed', amountMinor: 0, paymentUrl: null });
  const { body } = await student.get(`/events/${event.id}`);
  expect(body).toMatchObject({ placesLeft: 1, bookedCount: 1, myBooking: booking });
});

test('a second request returns the existing booking with already_booked', async () => {
  const { event, student, path } = await createScenario({ capacity: 1 });
  const booking = await reserveSeat(student, event);
  expect((await student.post(path)).body.error).toMatchObject({ code: 'already_booked', booking });
});

test('parallel requests by one student make one booking', async () => {
  const { student, path } = await createScenario();
  const responses = await Promise.all(Array.from({ length: 4 }, () => student.post(path)));
  expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409, 409]);
});

test('a repeated Idempotency-Key repeats the response', async () => {
  const { student, path } = await createScenario();
  const first = await student.post(path, {}, { 'idempotency-key': 'a' });
  const second = await student.post(path, {}, { 'idempotency-key': 'a' });
  expect(second).toMatchObject({ status: 201, body: first.body });
});

test('a teacher cannot book their own event', async () => {
  const { teacher, path } = await createScenario();
  expect((await teacher.post(path)).body.error.code).toBe('own_event');
});

test('a draft cannot be booked', async () => {
  const draft = await createDraft(await createTeacher(server));
  const student = await createUser(server);
  expect((await student.post(`/events/${draft.id}/bookings`)).status).toBe(404);
});

test('an unknown event cannot be booked', async () => {
  const student = await createUser(server);
  expect((await student.post(`/events/${student.id}/bookings`)).status).toBe(404);
});

test('booking closes at the start', async () => {
  const { event, student, path } = await createScenario();
  server.clock.setTime(event.startAt);
  expect((await student.post(path)).body.error.code).toBe('booking_closed');
});

test('a price other than the one shown is refused', async () => {
  const { student, path } = await createScenario();
  const response = await student.post(path, { expectedPriceMinor: 500 });
  expect(response.body.error.code).toBe('price_changed');
});
