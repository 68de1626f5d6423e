import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
  reserveSeat,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import {
  createAttendee,
  createFollower,
  getFeedItemId,
  listFeedIds,
  messageAttendees,
  messageFollowers,
} from '../../support/messages.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

async function createScenario() {
  const teacher = await createTeacher(server);
  return { teacher, follower: await createFollower(teacher) };
}

/** Publishes three Thursdays and returns their ids in date order. */
async function createSeries(teacher) {
  const { seriesId } = await createEvent(teacher, { repeatWeeklyUntil: '2027-03-18' });
  return listSeriesIds(seriesId);
}

async function listSeriesIds(seriesId) {
  const rows = await server.db.query(
    sql`SELECT id FROM events WHERE series_id = ${seriesId} ORDER BY start_at`,
  );
  return rows.map(row => row.id);
}

function advanceOneMinute() {
  server.clock.advanceBy({ minutes: 1 });
}

test('events and messages are mixed by publish and creation time, newest first', async () => {
  const { teacher, follower } = await createScenario();
  const draft = await createDraft(teacher);
  const event = await createEvent(teacher);
  advanceOneMinute();
  const message = await messageFollowers(teacher);
  advanceOneMinute();
  await teacher.post(`/events/${draft.id}/publish`);

  expect(await listFeedIds(follower)).toEqual([draft.id, message.id, event.id]);
});

test('an edit does not move an event up', async () => {
  const { teacher, follower } = await createScenario();
  const event = await createEvent(teacher);
  advanceOneMinute();
  const message = await messageFollowers(teacher);
  advanceOneMinute();
  await getBody(
    teacher.patch(`/events/${event.id}`, {
      startAt: '2027-03-09T10:00',
      endAt: '2027-03-09T11:00',
    }),
  );

  expect(await listFeedIds(follower)).toEqual([message.id, event.id]);
});

test('drafts and cancelled events are left out', async () => {
  const { teacher, follower } = await createScenario();
  await createDraft(teacher);
  await teacher.post(`/events/${(await createEvent(teacher)).id}/cancel`);

  expect(await listFeedIds(follower)).toEqual([]);
});

test('an event leaves at its start', async () => {
  const { teacher, follower } = await createScenario();
  server.clock.setTime((await createEvent(teacher)).startAt);

  expect(await listFeedIds(follower)).toEqual([]);
});

test('a postponed event stays past its old start', async () => {
  const { teacher, follower } = await createScenario();
  const event = await createEvent(teacher);
  await teacher.patch(`/events/${event.id}`, {
    startAt: '2027-03-09T10:00',
    endAt: '2027-03-09T11:00',
  });
  server.clock.setTime(event.endAt);

  expect(await listFeedIds(follower)).toEqual([event.id]);
});

test('a series is one card that keeps its position and shows its next date', async () => {
  const { teacher, follower } = await createScenario();
  const [, secondId] = await createSeries(teacher);
  advanceOneMinute();
  const message = await messageFollowers(teacher);
  server.clock.advanceBy({ days: 4 });
  await server.runPeriodicJobs();

  expect(await listFeedIds(follower)).toEqual([message.id, secondId]);
});

test('a series card skips a cancelled date', async () => {
  const { teacher, follower } = await createScenario();
  const [firstId, secondId] = await createSeries(teacher);
  await teacher.post(`/events/${firstId}/cancel`);

  expect(await listFeedIds(follower)).toEqual([secondId]);
});

test('a series leaves when its dates are cancelled concurrently', async () => {
  const { teacher, follower } = await createScenario();
  const ids = await createSeries(teacher);
  await Promise.all(ids.map(id => getBody(teacher.post(`/events/${id}/cancel`))));

  expect(await listFeedIds(follower)).toEqual([]);
});

test('a series published in parts keeps its first position and is pushed once', async () => {
  const { teacher, follower } = await createScenario();
  const draft = await createDraft(teacher, { repeatWeeklyUntil: '2027-03-18' });
  const [firstId, secondId] = await listSeriesIds(draft.seriesId);
  await teacher.post(`/events/${secondId}/publish`);
  advanceOneMinute();
  const message = await messageFollowers(teacher);
  advanceOneMinute();
  await teacher.post(`/events/${firstId}/publish`);
  await server.runJobs();

  expect(await listFeedIds(follower)).toEqual([message.id, firstId]);
  expect(server.getPushesTo(follower).filter(push => push.data.eventId)).toHaveLength(1);
});

test('following shows earlier messages, and unfollowing removes them', async () => {
  const teacher = await createTeacher(server);
  const message = await messageFollowers(teacher);
  advanceOneMinute();
  const follower = await createFollower(teacher);
  expect(await listFeedIds(follower)).toEqual([message.id]);

  await follower.delete(`/follows/${teacher.id}`);
  expect(await listFeedIds(follower)).toEqual([]);
});

test('a teacher who turned teacher mode off is left out', async () => {
  const { teacher, follower } = await createScenario();
  await messageFollowers(teacher);
  await getBody(teacher.delete('/me/teacher'));

  expect(await listFeedIds(follower)).toEqual([]);
});

test("blocking hides a teacher's posts but not their messages about a booking", async () => {
  const { teacher, follower } = await createScenario();
  const event = await createEvent(teacher);
  await reserveSeat(follower, event);
  await messageFollowers(teacher);
  const message = await messageAttendees(teacher, event);
  await getBody(follower.post('/blocks', { userId: teacher.id }));

  expect(await listFeedIds(follower)).toEqual([message.id]);
});

test('a message to attendees shows to whoever is confirmed now', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  const formerAttendee = await createAttendee(teacher, event);
  const message = await messageAttendees(teacher, event);
  const laterAttendee = await createAttendee(teacher, event);
  await formerAttendee.delete(`/bookings/${formerAttendee.booking.id}`);

  expect(await listFeedIds(laterAttendee)).toEqual([message.id]);
  expect(await listFeedIds(formerAttendee)).toEqual([]);
});

test('a follower who has not booked gets no online link', async () => {
  const { teacher, follower } = await createScenario();
  await createEvent(teacher, { mode: 'online' });

  expect((await follower.get('/feed')).body.items).toMatchObject([{ event: { onlineUrl: null } }]);
});

test('a malformed cursor is a field error', async () => {
  const user = await createUser(server);

  expect((await user.get('/feed', { cursor: 'x' })).body.error.fields).toHaveProperty('cursor');
});

test('paging returns every post once and in order, whatever is posted between pages', async () => {
  const postArbitrary = fc.record({
    teacherIndex: fc.nat(4),
    minute: fc.nat(3),
    kind: fc.constantFrom('event', 'followers', 'attendees'),
  });

  async function checkPaging(posts, limit) {
    const student = await createUser(server);
    const teachers = await Promise.all(Array.from({ length: 5 }, () => createTeacher(server)));
    await Promise.all(teachers.map(teacher => followTeacher(student, teacher)));
    const unfollowedTeacher = await createTeacher(server);
    const bookedEvent = await createEvent(unfollowedTeacher);
    await reserveSeat(student, bookedEvent);
    const createPost = {
      event: createEvent,
      followers: messageFollowers,
      attendees: () => messageAttendees(unfollowedTeacher, bookedEvent),
    };

    const sortKeys = [];
    for (const { teacherIndex, minute, kind } of posts) {
      server.clock.setTime(`2027-03-01T09:0${minute}:00Z`);
      sortKeys.push(`${minute}${(await createPost[kind](teachers[teacherIndex])).id}`);
    }
    server.clock.setTime('2027-03-01T10:00:00Z');

    const pagedIds = [];
    let cursor;
    do {
      const page = await getBody(student.get('/feed', { limit, cursor }));
      pagedIds.push(...page.items.map(getFeedItemId));
      cursor = page.nextCursor;
      await messageFollowers(teachers[0]);
    } while (cursor);

    expect(pagedIds).toEqual(
      sortKeys
        .sort()
        .reverse()
        .map(key => key.slice(1)),
    );
  }

  const postsArbitrary = fc.array(postArbitrary, { minLength: 6, maxLength: 12 });
  await fc.assert(fc.asyncProperty(postsArbitrary, fc.integer({ min: 1, max: 3 }), checkPaging), {
    numRuns: 6,
  });
});
