import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createDraft, createEvent, createTeacher, createUser } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import {
  createAttendee,
  createFollower,
  messageAttendees,
  messageFollowers,
} from '../../support/messages.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { connectUser } from '../../support/sockets.ts';

const server = setUpTestServer();

/** Connects one user in each relation to an online event. */
async function createScenario() {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, { mode: 'online' });
  const attendee = await createAttendee(teacher, event);
  const clients = {
    follower: await connectUser(await createFollower(teacher)),
    attendee: await connectUser(attendee),
    watcher: await connectUser(await createUser(server), [event]),
    stranger: await connectUser(await createUser(server)),
    teacher: await connectUser(teacher),
  };
  return { teacher, event, attendee, clients };
}

/** The server sends a change to all of its recipients in one step, and the teacher is always one. */
async function listRecipients(clients, type) {
  await clients.teacher.takeFrame(type);
  const names = [];
  for (const name of ['follower', 'attendee', 'watcher', 'stranger']) {
    if ((await clients[name].listFrames(type)).length > 0) names.push(name);
  }
  return names;
}

/** Skips the frames that the scenario's own setup caused. */
async function takeEventUpdate(client, isMatch) {
  const frame = await client.takeFrame('event.updated');
  return isMatch(frame) ? frame : takeEventUpdate(client, isMatch);
}

test('event.updated reaches followers, attendees and watchers', async () => {
  const { teacher, event, clients } = await createScenario();
  await createAttendee(teacher, event);

  expect(await listRecipients(clients, 'event.updated')).toEqual([
    'follower',
    'attendee',
    'watcher',
  ]);
});

test('event.updated carries the seat counts and nothing private', async () => {
  const { teacher, event, clients } = await createScenario();
  await createAttendee(teacher, event);

  expect(await takeEventUpdate(clients.watcher, frame => frame.bookedCount === 2)).toEqual({
    type: 'event.updated',
    eventId: event.id,
    teacherId: teacher.id,
    seriesId: null,
    status: 'published',
    publishedAt: event.publishedAt,
    updatedAt: event.updatedAt,
    placesLeft: 8,
    bookedCount: 2,
    following: false,
    myBooking: null,
  });
});

test("event.updated carries the recipient's own booking", async () => {
  const { teacher, event, attendee, clients } = await createScenario();
  await teacher.post(`/events/${event.id}/cancel`);

  const { myBooking } = await takeEventUpdate(
    clients.attendee,
    frame => frame.status === 'cancelled',
  );
  expect(myBooking).toEqual({ id: attendee.booking.id, status: 'refunded', refundStatus: null });
});

test('a draft reaches only its teacher, even when a follower watches it', async () => {
  const teacher = await createTeacher(server);
  const draft = await createDraft(teacher);
  const followerClient = await connectUser(await createFollower(teacher), [draft]);
  const teacherClient = await connectUser(teacher);
  await getBody(teacher.patch(`/events/${draft.id}`, { title: 'New title' }));
  await teacherClient.takeFrame('event.updated');

  expect(await followerClient.listFrames('event.updated')).toEqual([]);
});

test('a message to followers reaches only followers', async () => {
  const { teacher, clients } = await createScenario();
  await messageFollowers(teacher);

  expect(await listRecipients(clients, 'message.created')).toEqual(['follower']);
});

test('a message to attendees reaches only attendees', async () => {
  const { teacher, event, clients } = await createScenario();
  await messageAttendees(teacher, event);

  expect(await listRecipients(clients, 'message.created')).toEqual(['attendee']);
});

test("a deletion reaches the message's audience", async () => {
  const { teacher, clients } = await createScenario();
  await teacher.delete(`/messages/${(await messageFollowers(teacher)).id}`);

  expect(await listRecipients(clients, 'message.deleted')).toEqual(['follower']);
});

test('after its database connection drops, the server asks for a resync and carries on', async () => {
  const { teacher, clients } = await createScenario();
  await server.db.query(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'unfurl-change-listener'`);
  await clients.follower.takeFrame('resync');
  const message = await messageFollowers(teacher);

  expect(await clients.follower.takeFrame('message.created')).toMatchObject({
    messageId: message.id,
  });
});
