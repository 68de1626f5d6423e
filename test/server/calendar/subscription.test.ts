import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { createEvent, createTeacher, createUser, reserveSeat } from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const AWKWARD_TEXT = {
  title: 'Yin; "deep", slow \\ 陰ヨガ 🧘🏽‍♀️ END:VEVENT',
  description: `Bring:\nEND:VEVENT\nBEGIN:VEVENT\n${'ü🧘,;\\n'.repeat(60)}`,
};
let teacher;
let student;
let calendarUrl;

beforeEach(async () => {
  teacher = await createTeacher(server);
  student = await createUser(server);
  calendarUrl = (await student.put('/me/calendar')).body.url;
});

async function readEntries(url = calendarUrl) {
  const { body } = await server.anonymous.get(url);
  return new ICAL.Component(ICAL.parse(body)).getAllSubcomponents('vevent').map(component => {
    const properties = component.getAllProperties();
    return Object.fromEntries(
      properties.map(property => [property.name, String(property.getFirstValue())]),
    );
  });
}

test('an independent parser reads awkward text back intact', async () => {
  await reserveSeat(student, await createEvent(teacher, AWKWARD_TEXT));
  expect(await readEntries()).toMatchObject([
    {
      summary: AWKWARD_TEXT.title,
      description: `With Mira Shah\n\n${AWKWARD_TEXT.description}`,
      location: 'Fern Studio, Torstraße 1, Berlin',
      dtstart: '2027-03-04T09:00:00Z',
      dtend: '2027-03-04T10:00:00Z',
    },
  ]);
});

test('every line ends in CRLF and has at most 75 octets', async () => {
  await reserveSeat(student, await createEvent(teacher, AWKWARD_TEXT));
  const lines = (await server.anonymous.get(calendarUrl)).body.split('\r\n');
  expect(lines.at(-1)).toBe('');
  expect(lines.filter(line => line.includes('\n') || Buffer.byteLength(line) > 75)).toEqual([]);
});

test('the calendar does not change with the time of the request', async () => {
  await reserveSeat(student, await createEvent(teacher));
  const entries = await readEntries();
  server.clock.advanceBy({ hours: 1 });
  expect(await readEntries()).toEqual(entries);
});

test('one UID gets a rising SEQUENCE through a move, cancellations and a new booking', async () => {
  const event = await createEvent(teacher);
  const booking = await reserveSeat(student, event);
  const revisions = await readEntries();
  await teacher.patch(`/events/${event.id}`, { endAt: '2027-03-04T12:00' });
  revisions.push(...(await readEntries()));
  await student.delete(`/bookings/${booking.id}`);
  revisions.push(...(await readEntries()));
  await reserveSeat(student, event);
  revisions.push(...(await readEntries()));
  await teacher.post(`/events/${event.id}/cancel`);
  revisions.push(...(await readEntries()));

  expect(new Set(revisions.map(entry => entry.uid)).size).toBe(1);
  expect(revisions.map(entry => `${entry.sequence} ${entry.status} ${entry.summary}`)).toEqual([
    '0 CONFIRMED Slow flow',
    '1 CONFIRMED Slow flow',
    '2 CANCELLED Cancelled: Slow flow',
    '3 CONFIRMED Slow flow',
    '5 CANCELLED Cancelled: Slow flow',
  ]);
});

test('the online link leaves the calendar with the booking', async () => {
  const event = await createEvent(teacher, { mode: 'online' });
  const booking = await reserveSeat(student, event);
  expect(await readEntries()).toMatchObject([{ location: event.onlineUrl }]);
  await student.delete(`/bookings/${booking.id}`);
  expect(JSON.stringify(await readEntries())).not.toContain(event.onlineUrl);
});

test("a teacher's calendar holds the events that they teach", async () => {
  await createEvent(teacher);
  const { body } = await teacher.put('/me/calendar');
  expect(await readEntries(body.url)).toMatchObject([{ summary: 'Slow flow' }]);
});

test.each(['PUT', 'DELETE'])('%s /me/calendar revokes the previous address', async method => {
  await student.send(method, '/me/calendar');
  expect((await server.anonymous.get(calendarUrl)).status).toBe(404);
});

test('an address with a wrong signature is unknown', async () => {
  expect((await server.anonymous.get(calendarUrl.replace('.ics', 'x.ics'))).status).toBe(404);
});
