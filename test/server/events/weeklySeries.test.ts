import { beforeEach, expect, test } from 'vitest';
import {
  buildEventInput,
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  reserveSeat,
} from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const THREE_TUESDAYS = {
  startAt: '2027-03-16T18:30',
  endAt: '2027-03-16T19:30',
  repeatWeeklyUntil: '2027-03-30',
};
let teacher;

beforeEach(async () => {
  teacher = await createTeacher(server);
});

async function listEvents(group = 'published') {
  return (await teacher.get('/studio/events', { group, limit: 100 })).body.items;
}

async function listValues(field) {
  return (await listEvents()).map(event => event[field]);
}

async function createSeries() {
  await createEvent(teacher, THREE_TUESDAYS);
  return listEvents();
}

test('a series keeps its wall time across a clock change', async () => {
  await createSeries();
  expect(await listValues('startAt')).toEqual([
    '2027-03-16T17:30:00.000Z',
    '2027-03-23T17:30:00.000Z',
    '2027-03-30T16:30:00.000Z',
  ]);
});

test.each([
  ['more than 26 weeks', { repeatWeeklyUntil: '2027-09-21' }, /26 weeks/],
  ['less than a week', { repeatWeeklyUntil: '2027-03-22' }, /at least a week/],
  ['a skipped wall time', { startAt: '2027-03-21T02:30', endAt: '2027-03-21T04:00' }, /28 March/],
])('a series with %s is refused and leaves no draft', async (_name, fields, expectedMessage) => {
  const response = await teacher.post(
    '/events',
    buildEventInput(server, { ...THREE_TUESDAYS, ...fields }),
  );
  expect(response.body.error.message).toMatch(expectedMessage);
  expect(await listEvents('draft')).toEqual([]);
});

test('Studio lists a draft series once', async () => {
  const draft = await createDraft(teacher, THREE_TUESDAYS);
  expect(await listEvents('draft')).toEqual([{ ...draft, earlierRefunds: undefined }]);
});

test.each([
  ['2027-04-06', 4],
  [null, 1],
])(
  'patching repeatWeeklyUntil to %s on a draft leaves %i dates',
  async (repeatWeeklyUntil, expectedCount) => {
    const draft = await createDraft(teacher, THREE_TUESDAYS);
    await teacher.patch(`/events/${draft.id}`, { repeatWeeklyUntil });
    await teacher.post(`/events/${draft.id}/publish`);
    expect(await listEvents()).toHaveLength(expectedCount);
    expect(await listEvents('draft')).toEqual([]);
  },
);

test.each([
  ['single', ['Slow flow', 'Yin', 'Slow flow']],
  ['following', ['Slow flow', 'Yin', 'Yin']],
])('editing the second date with scope %s gives the titles %j', async (scope, expectedTitles) => {
  const [, second] = await createSeries();
  await teacher.patch(`/events/${second.id}`, { title: 'Yin', scope });
  expect(await listValues('title')).toEqual(expectedTitles);
});

test('an edit of later dates keeps what was edited on one of them', async () => {
  const [first, , third] = await createSeries();
  await teacher.patch(`/events/${third.id}`, { capacity: 30 });
  await teacher.patch(`/events/${first.id}`, { title: 'Yin', capacity: 10, scope: 'following' });
  expect(await listValues('capacity')).toEqual([10, 10, 30]);
});

test('renaming the venue of later dates leaves a date that was moved to another venue', async () => {
  const [first, , third] = await createSeries();
  await teacher.patch(`/events/${third.id}`, { venueName: 'Park', lat: 52.4, lng: 13.1 });
  await teacher.patch(`/events/${first.id}`, { venueName: 'Fern Loft', scope: 'following' });
  expect(await listValues('venueName')).toEqual(['Fern Loft', 'Fern Loft', 'Park']);
});

test('moving later dates gives each the new weekday and wall time', async () => {
  const [, second] = await createSeries();
  await teacher.patch(`/events/${second.id}`, {
    startAt: '2027-03-24T19:00',
    endAt: '2027-03-24T20:00',
    scope: 'following',
  });
  expect(await listValues('startLocal')).toEqual([
    '2027-03-16T18:30',
    '2027-03-24T19:00',
    '2027-03-31T19:00',
  ]);
});

test('an edit that one later date refuses changes no date', async () => {
  const [first, , third] = await createSeries();
  await reserveSeat(await createUser(server), third);
  await reserveSeat(await createUser(server), third);
  const response = await teacher.patch(`/events/${first.id}`, { capacity: 1, scope: 'following' });
  expect(response.body.error.fields.capacity).toContain('30 March');
  expect(await listValues('capacity')).toEqual([10, 10, 10]);
});

test.each([
  ['single', ['published', 'cancelled', 'published']],
  ['following', ['published', 'cancelled', 'cancelled']],
])('cancelling the second date with scope %s gives %j', async (scope, expectedStatuses) => {
  const [, second] = await createSeries();
  await teacher.post(`/events/${second.id}/cancel`, { scope });
  expect(await listValues('status')).toEqual(expectedStatuses);
});

test('the stats count a person who booked several dates once', async () => {
  const [first, second] = await createSeries();
  const student = await createUser(server);
  await reserveSeat(student, first);
  await reserveSeat(student, second);
  const { body } = await teacher.get(`/events/${first.id}/stats`, { scope: 'following' });
  expect(body).toMatchObject({
    eventCount: 3,
    attendeeCount: 1,
    lastStartLocal: '2027-03-30T18:30',
  });
});
