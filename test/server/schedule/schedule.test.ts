import { beforeEach, expect, test } from 'vitest';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  reserveSeat,
} from '../../support/factories.ts';
import { activatePayouts } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const RETREAT = { startAt: '2027-03-10T16:00', endAt: '2027-03-12T11:00' };
const NEW_YORK_EVENING = {
  startAt: '2027-03-16T20:30',
  endAt: '2027-03-16T21:30',
  timezone: 'America/New_York',
};
let teacher;
let student;

beforeEach(async () => {
  teacher = await createTeacher(server);
  student = await createUser(server);
});

async function bookEvent(fields = {}) {
  const event = await createEvent(teacher, fields);
  return { event, booking: await reserveSeat(student, event) };
}

async function listItems(user, query = {}) {
  return (await user.get('/schedule', query)).body.items;
}

async function getSummary(tz = 'Europe/Berlin') {
  return (await student.get('/schedule/summary', { tz })).body;
}

test('an item holds the event and its booking, whatever the description says', async () => {
  const { event, booking } = await bookEvent({ description: '"myBooking":{}' });
  const { body: detail } = await student.get(`/events/${event.id}`);
  expect(await listItems(student)).toEqual([
    { event: { ...detail, earlierRefunds: undefined }, booking },
  ]);
});

test('a retreat stays upcoming until it ends, then becomes past', async () => {
  const { event } = await bookEvent(RETREAT);
  server.clock.setTime('2027-03-12T09:59Z');
  expect(await listItems(student)).toHaveLength(1);
  server.clock.setTime(event.endAt);
  expect(await listItems(student)).toEqual([]);
  expect(await listItems(student, { when: 'past' })).toHaveLength(1);
});

test('a booking that the student cancelled leaves the schedule', async () => {
  const { booking } = await bookEvent();
  await student.delete(`/bookings/${booking.id}`);
  expect(await listItems(student)).toEqual([]);
});

test('an event that the teacher cancelled stays, marked', async () => {
  const { event } = await bookEvent();
  await teacher.post(`/events/${event.id}/cancel`);
  expect(await listItems(student)).toMatchObject([
    {
      event: { status: 'cancelled' },
      booking: { status: 'refunded', endReason: 'event_cancelled' },
    },
  ]);
});

test('a hold is listed until it expires', async () => {
  await activatePayouts(teacher);
  await bookEvent({ priceMinor: 900 });
  expect(await listItems(student)).toMatchObject([{ booking: { status: 'pending_payment' } }]);
  server.clock.advanceBy({ minutes: 15 });
  expect(await listItems(student)).toEqual([]);
});

test('a teacher pages through taught and booked events in one order, without drafts', async () => {
  const colleague = await createTeacher(server);
  const startInDays = days => ({ startAt: server.clock.getTimeAfter({ days }) });
  await createDraft(teacher, startInDays(1));
  const first = await createEvent(teacher, startInDays(2));
  const booking = await reserveSeat(teacher, await createEvent(colleague, startInDays(3)));
  const last = await createEvent(teacher, startInDays(4));

  const { body: page } = await teacher.get('/schedule', { limit: 2 });
  const items = [...page.items, ...(await listItems(teacher, { cursor: page.nextCursor }))];

  expect(items).toMatchObject([
    { event: { id: first.id }, booking: null },
    { booking },
    { event: { id: last.id }, booking: null },
  ]);
});

test.each([
  ['an in-person event on the date of its venue', NEW_YORK_EVENING, ['2027-03-16']],
  [
    'an online event on the date of the phone',
    { ...NEW_YORK_EVENING, mode: 'online' },
    ['2027-03-17'],
  ],
  ['every day of a retreat', RETREAT, ['2027-03-10', '2027-03-11', '2027-03-12']],
  [
    'one day for an event that ends at midnight',
    { startAt: '2027-03-10T22:00', endAt: '2027-03-11T00:00' },
    ['2027-03-10'],
  ],
])('the summary for a phone in Tokyo marks %s', async (_name, fields, expectedDates) => {
  await bookEvent(fields);
  expect((await getSummary('Asia/Tokyo')).bookedDates).toEqual(expectedDates);
});

test("the summary counts only this month's attended events", async () => {
  await bookEvent({ startAt: '2027-03-31T18:00', endAt: '2027-03-31T19:00' });
  await bookEvent({ startAt: '2027-04-01T18:00', endAt: '2027-04-01T19:30' });
  await bookEvent({ startAt: '2027-04-20T18:00', endAt: '2027-04-20T19:00' });
  server.clock.setTime('2027-04-10T00:00Z');
  expect((await getSummary()).attendedThisMonth).toEqual({ eventCount: 1, minutes: 90 });
});

test.each([
  ['shares some time with', '2027-03-10T10:59', 1],
  ['starts at the end of', '2027-03-10T11:00', 0],
])('an event that %s a booking (%s) has %i overlaps', async (_name, startAt, expectedCount) => {
  await bookEvent({ startAt: '2027-03-10T10:00', endAt: '2027-03-10T11:00' });
  const event = await createEvent(teacher, { startAt, endAt: '2027-03-10T12:00' });
  expect((await student.get(`/events/${event.id}/overlaps`)).body.items).toHaveLength(
    expectedCount,
  );
});
