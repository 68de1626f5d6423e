import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createEvent, createTeacher } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { createAttendee } from '../../support/messages.ts';
import { loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const UBUD = { lat: -8.51, lng: 115.265 };
const POTSDAM = { address: 'Parkweg 3, Potsdam', lat: 52.399, lng: 13.066 };
let teacher;

beforeAll(() => loadTestPlaces(server));

beforeEach(async () => {
  teacher = await createTeacher(server);
});

test.each([
  ['in its venue’s zone', { ...UBUD, timezone: 'Asia/Makassar' }, 'Ubud time'],
  ['in a zone with its venue’s clock', { ...UBUD, timezone: 'Asia/Singapore' }, 'Ubud time'],
  ['in a zone with another clock', { ...UBUD, timezone: 'Europe/Berlin' }, 'Berlin time'],
  ['far from any town', { lat: -8.35, lng: 116.04, timezone: 'Asia/Makassar' }, 'Bali time'],
  ['online', { mode: 'online', timezone: 'Asia/Makassar' }, 'Bali time'],
])('an event %s gets its label', async (_name, fields, expectedLabel) => {
  expect((await createEvent(teacher, fields)).zoneLabel).toBe(expectedLabel);
});

test('moving a series to another town relabels a later date and keeps its own time', async () => {
  await createEvent(teacher, { repeatWeeklyUntil: '2027-03-11' });
  const [first, second] = (await getBody(teacher.get('/studio/events'))).items;
  await getBody(teacher.patch(`/events/${second.id}`, { startAt: '2027-03-11T09:15' }));

  await getBody(teacher.patch(`/events/${first.id}`, { ...POTSDAM, scope: 'following' }));

  expect(await getBody(teacher.get(`/events/${second.id}`))).toMatchObject({
    startLocal: '2027-03-11T09:15',
    zoneLabel: 'Potsdam time',
  });
});

test('a move to another town is not announced as a new time', async () => {
  const event = await createEvent(teacher);
  const attendee = await createAttendee(teacher, event);
  await server.runJobs();

  await getBody(teacher.patch(`/events/${event.id}`, POTSDAM));
  await server.runJobs();

  expect(server.getPushesTo(attendee).at(-1).body).toBe(
    'New place: Fern Studio, Parkweg 3, Potsdam\nWas: Fern Studio, Torstraße 1, Berlin',
  );
});
