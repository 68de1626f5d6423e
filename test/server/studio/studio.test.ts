import { beforeEach, expect, test } from 'vitest';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
  reserveSeat,
} from '../../support/factories.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
let teacher;

beforeEach(async () => {
  teacher = await createTeacher(server);
});

async function listTitles(group) {
  const { body } = await teacher.get('/studio/events', { group });
  return body.items.map(event => event.title);
}

test('the summary has the next event and the counts', async () => {
  await createEvent(teacher, { startAt: server.clock.getTimeAfter({ days: 5 }) });
  const nextEvent = await createEvent(teacher);
  const student = await createUser(server);
  await followTeacher(student, teacher);
  await reserveSeat(student, nextEvent);
  expect((await teacher.get('/studio')).body).toMatchObject({
    nextEvent: { id: nextEvent.id },
    followerCount: 1,
    upcomingEventCount: 2,
    upcomingBookingCount: 1,
    messageCount: 0,
  });
});

test('events are grouped into drafts, published and past', async () => {
  await createDraft(teacher, { title: 'Draft' });
  await createEvent(teacher, { title: 'Upcoming' });
  await createEvent(teacher, { title: 'Ended', startAt: server.clock.getTimeAfter({ hours: 1 }) });
  server.clock.advanceBy({ hours: 2 });
  expect(await Promise.all(['draft', 'published', 'past'].map(listTitles))).toEqual([
    ['Draft'],
    ['Upcoming'],
    ['Ended'],
  ]);
});

test('a cancelled draft is in no group', async () => {
  await teacher.post(`/events/${(await createDraft(teacher)).id}/cancel`);
  expect(await Promise.all(['draft', 'published', 'past'].map(listTitles))).toEqual([[], [], []]);
});

test('a follower is listed without private details', async () => {
  const student = await createUser(server, { homeLat: 52.5, homeLng: 13.4 });
  await followTeacher(student, teacher);
  expect((await teacher.get('/studio/followers')).body.items).toEqual([
    {
      id: student.id,
      displayName: student.displayName,
      photoUrl: null,
      isTeacher: false,
      followedAt: server.clock.now().toISOString(),
    },
  ]);
});

test('followers who share a timestamp each appear once across pages', async () => {
  const students = await Promise.all([1, 2, 3].map(() => createUser(server)));
  for (const student of students) await followTeacher(student, teacher);
  const { body: first } = await teacher.get('/studio/followers', { limit: 2 });
  const { body: second } = await teacher.get('/studio/followers', {
    limit: 2,
    cursor: first.nextCursor,
  });
  const listedIds = [...first.items, ...second.items].map(follower => follower.id);
  expect(listedIds.sort()).toEqual(students.map(student => student.id).sort());
});

test('each venue is remembered once, the most recent first', async () => {
  await createDraft(teacher);
  await createDraft(teacher);
  server.clock.advanceBy({ minutes: 1 });
  await createDraft(teacher, { venueName: 'The Loft' });
  const { body } = await teacher.get('/studio/venues');
  expect(body.items.map(venue => venue.venueName)).toEqual(['The Loft', 'Fern Studio']);
});

test('the zone list uses current city names', async () => {
  const { body } = await teacher.get('/studio/time-zones');
  expect(body.items).toContainEqual({
    timezone: 'Asia/Kolkata',
    zoneLabel: 'India time',
    offsetMinutes: 330,
  });
});
