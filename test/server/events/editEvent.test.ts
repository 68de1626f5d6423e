import { beforeEach, expect, test } from 'vitest';
import { createEvent, createTeacher, createUser, reserveSeat } from '../../support/factories.ts';
import { activatePayouts } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const IN_FIVE_HOURS = { startAt: '2027-03-01T15:00', endAt: '2027-03-01T16:00' };
let teacher;
let student;

beforeEach(async () => {
  teacher = await createTeacher(server);
  student = await createUser(server);
});

async function createBookedEvent(fields = {}) {
  const event = await createEvent(teacher, fields);
  const booking = await reserveSeat(student, event);
  return {
    event,
    bookingPath: `/bookings/${booking.id}`,
    patchEvent: patch => teacher.patch(`/events/${event.id}`, patch),
  };
}

test('a patch changes only the fields that it names', async () => {
  const event = await createEvent(teacher);
  const { body } = await teacher.patch(`/events/${event.id}`, { title: 'Slower flow' });
  expect(body).toEqual({ ...event, title: 'Slower flow' });
});

test('saving the same values again changes nothing', async () => {
  const event = await createEvent(teacher, { startAt: '2027-10-31T01:30:20Z' });
  server.clock.advanceBy({ minutes: 5 });
  const patch = { ...event, teacher: undefined, startAt: event.startLocal, endAt: event.endLocal };
  expect((await teacher.patch(`/events/${event.id}`, patch)).body).toEqual(event);
});

test('another teacher cannot edit the event', async () => {
  const event = await createEvent(teacher);
  const otherTeacher = await createTeacher(server);
  expect((await otherTeacher.patch(`/events/${event.id}`, { title: 'Mine' })).status).toBe(404);
});

test('capacity cannot drop below the live holds, but can once they expire', async () => {
  await activatePayouts(teacher);
  const { event, patchEvent } = await createBookedEvent({ priceMinor: 900 });
  await reserveSeat(await createUser(server), event);
  expect((await patchEvent({ capacity: 1 })).body.error.fields.capacity).toContain('2 places');
  server.clock.advanceBy({ minutes: 15 });
  expect((await patchEvent({ capacity: 1 })).body.placesLeft).toBe(1);
});

test.each([{ priceMinor: 1000 }, { currency: 'USD' }])('a live hold locks %j', async patch => {
  await activatePayouts(teacher);
  const { patchEvent } = await createBookedEvent({ priceMinor: 900 });
  expect(Object.keys((await patchEvent(patch)).body.error.fields)).toEqual(Object.keys(patch));
});

test('a published free event cannot become paid without payouts', async () => {
  const event = await createEvent(teacher);
  const response = await teacher.patch(`/events/${event.id}`, { priceMinor: 900 });
  expect(response.body.error.code).toBe('payouts_required');
});

test('a published event cannot move into the past', async () => {
  const { patchEvent } = await createBookedEvent();
  expect((await patchEvent({ startAt: '2027-03-01T08:00' })).body.error.fields).toHaveProperty(
    'startAt',
  );
});

test('an event that has started cannot be moved', async () => {
  const { event, patchEvent } = await createBookedEvent();
  server.clock.setTime(event.startAt);
  expect(
    (await patchEvent({ startAt: '2027-04-01T10:00', endAt: '2027-04-01T11:00' })).status,
  ).toBe(409);
});

test('the online link can be replaced after the start', async () => {
  const { event, patchEvent } = await createBookedEvent({ mode: 'online' });
  server.clock.setTime(event.startAt);
  expect((await patchEvent({ onlineUrl: 'https://video.example.com/new' })).status).toBe(200);
});

test.each([
  ['time', IN_FIVE_HOURS],
  ['address', { address: 'Rigaer Straße 4, Berlin', lat: 52.518, lng: 13.4549 }],
  ['mode', { mode: 'online', onlineUrl: 'https://video.example.com/room' }],
])('a change of %s lets earlier bookers cancel until the later start', async (_name, patch) => {
  const { event, patchEvent, bookingPath } = await createBookedEvent();
  await patchEvent(patch);
  expect((await student.get(bookingPath)).body).toMatchObject({
    cancellableUntil: event.startAt,
    movedFrom: { startAt: event.startAt, venueName: 'Fern Studio', mode: 'in_person' },
  });
});

test('an earlier booker can cancel a moved event inside 24 hours', async () => {
  const { patchEvent, bookingPath } = await createBookedEvent();
  await patchEvent(IN_FIVE_HOURS);
  expect((await student.delete(bookingPath)).body.status).toBe('cancelled');
});

test('someone who books after the move has the usual deadline', async () => {
  const { event, patchEvent } = await createBookedEvent();
  await patchEvent(IN_FIVE_HOURS);
  const laterStudent = await createUser(server);
  const booking = await reserveSeat(laterStudent, event);
  expect((await laterStudent.delete(`/bookings/${booking.id}`)).body.error.code).toBe(
    'cancel_too_late',
  );
});

test('a wording edit is not a move', async () => {
  const { event, patchEvent, bookingPath } = await createBookedEvent();
  const { lat, lng } = event;
  await patchEvent({
    title: 'Slower flow',
    venueName: 'The Fern Studio',
    address: 'torstraße 1 Berlin',
    lat,
    lng,
  });
  expect((await student.get(bookingPath)).body.movedFrom).toBeNull();
});

test('a cancelled event cannot be edited', async () => {
  const { event, patchEvent } = await createBookedEvent();
  await teacher.post(`/events/${event.id}/cancel`);
  expect((await patchEvent({ title: 'Back on' })).status).toBe(409);
});

test('an event that has ended cannot be cancelled', async () => {
  const { event } = await createBookedEvent();
  server.clock.setTime(event.endAt);
  expect((await teacher.post(`/events/${event.id}/cancel`)).status).toBe(409);
});

test('an event completes by itself after its end', async () => {
  const { event } = await createBookedEvent();
  server.clock.setTime(event.endAt);
  await server.runPeriodicJobs();
  expect((await student.get(`/events/${event.id}`)).body.status).toBe('completed');
});
