import { expect, test } from 'vitest';
import { createEvent, createTeacher, createUser, reserveSeat } from '../../support/factories.ts';
import {
  createAttendee,
  createFollower,
  listFeedIds,
  messageAttendees,
  messageFollowers,
} from '../../support/messages.ts';
import { createPaidScenario } from '../../support/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

async function listMessageIds(user, query = {}) {
  return (await user.get('/messages', query)).body.items.map(message => message.id);
}

test('a message to followers is readable only by followers and its author', async () => {
  const teacher = await createTeacher(server);
  const path = `/messages/${(await messageFollowers(teacher)).id}`;

  expect((await teacher.get(path)).status).toBe(200);
  expect((await (await createFollower(teacher)).get(path)).status).toBe(200);
  expect((await (await createUser(server)).get(path)).status).toBe(404);
});

test('a message to attendees reaches a follower or an unpaid hold by no route', async () => {
  const { teacher, event, student } = await createPaidScenario(server);
  await reserveSeat(student, event);
  const follower = await createFollower(teacher);
  const message = await messageAttendees(teacher, event);
  await server.runJobs();

  for (const user of [student, follower]) {
    expect((await user.get(`/messages/${message.id}`)).status).toBe(404);
    expect(await listMessageIds(user, { authorId: teacher.id })).toEqual([]);
    expect(await listFeedIds(user)).not.toContain(message.id);
    expect(server.getPushesTo(user).filter(push => push.data.messageId)).toEqual([]);
    expect(server.getMailsTo(user)).toEqual([]);
  }
});

test("a teacher's own list has both audiences, newest first", async () => {
  const teacher = await createTeacher(server);
  const first = await messageFollowers(teacher);
  server.clock.advanceBy({ minutes: 1 });
  const second = await messageAttendees(teacher, await createEvent(teacher));

  expect(await listMessageIds(teacher)).toEqual([second.id, first.id]);
});

test("an attendee who does not follow lists only the teacher's messages to attendees", async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  const attendee = await createAttendee(teacher, event);
  await messageFollowers(teacher);
  const message = await messageAttendees(teacher, event);

  expect(await listMessageIds(attendee, { authorId: teacher.id })).toEqual([message.id]);
});

test('only the author can delete a message', async () => {
  const teacher = await createTeacher(server);
  const follower = await createFollower(teacher);
  const path = `/messages/${(await messageFollowers(teacher)).id}`;

  expect((await follower.delete(path)).status).toBe(404);
  expect((await teacher.delete(path)).status).toBe(204);
});

test('a deleted message leaves Feed and its queued push is not sent', async () => {
  const teacher = await createTeacher(server);
  const follower = await createFollower(teacher);
  await teacher.delete(`/messages/${(await messageFollowers(teacher)).id}`);
  await server.runJobs();

  expect(await listFeedIds(follower)).toEqual([]);
  expect(server.getPushesTo(follower)).toEqual([]);
});
