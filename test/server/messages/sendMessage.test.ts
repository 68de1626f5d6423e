import { expect, test } from 'vitest';
import { MESSAGE_RATE_LIMIT } from '../../../server/src/features/messages/sendMessage.ts';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  uploadPhoto,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import {
  createAttendee,
  createFollower,
  listFeedIds,
  messageAttendees,
  messageFollowers,
} from '../../support/messages.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const FOLLOWER_MESSAGE = { audience: 'followers', text: 'Hello' };

test('a message comes back trimmed, with its author and photo', async () => {
  const teacher = await createTeacher(server);
  const imageUrl = await uploadPhoto(teacher);

  expect(await messageFollowers(teacher, ' One\r\nTwo ', { imageUrl })).toEqual({
    id: expect.any(String),
    authorId: teacher.id,
    author: { id: teacher.id, displayName: 'Mira Shah', photoUrl: null },
    audience: 'followers',
    eventId: null,
    eventTitle: null,
    text: 'One\nTwo',
    imageUrl,
    createdAt: server.clock.now().toISOString(),
  });
});

test('a message to attendees names its event', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);

  expect(await messageAttendees(teacher, event)).toMatchObject({
    eventId: event.id,
    eventTitle: 'Slow flow',
  });
});

test('the length limit counts code points', async () => {
  const teacher = await createTeacher(server);
  const text = '🧘'.repeat(1000);

  expect(await messageFollowers(teacher, text)).toMatchObject({ text });
});

test.each([
  ['blank text', { text: '  ' }, 'text'],
  ['1001 characters', { text: 'a'.repeat(1001) }, 'text'],
  ['a NUL byte', { text: 'a\0b' }, 'text'],
  ['an unknown audience', { audience: 'everyone' }, 'audience'],
  ['an event audience without an event', { audience: 'event' }, 'eventId'],
  ['a follower audience with an event', { eventId: crypto.randomUUID() }, 'eventId'],
  ['an image from elsewhere', { imageUrl: 'https://example.com/a.jpg' }, 'imageUrl'],
])('%s is a field error', async (_name, fields, field) => {
  const teacher = await createTeacher(server);
  const { status, body } = await teacher.post('/messages', { ...FOLLOWER_MESSAGE, ...fields });

  expect(status).toBe(422);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('a student cannot send a message', async () => {
  const student = await createUser(server);

  expect((await student.post('/messages', FOLLOWER_MESSAGE)).status).toBe(403);
});

test("a teacher cannot message the attendees of another teacher's event", async () => {
  const event = await createEvent(await createTeacher(server));

  await expect(messageAttendees(await createTeacher(server), event)).rejects.toThrow('eventId');
});

test('a draft has no attendees to message', async () => {
  const teacher = await createTeacher(server);

  await expect(messageAttendees(teacher, await createDraft(teacher))).rejects.toThrow('eventId');
});

test('concurrent and later retries with one Idempotency-Key post and push once', async () => {
  const teacher = await createTeacher(server);
  const follower = await createFollower(teacher);
  const send = () =>
    getBody(teacher.post('/messages', FOLLOWER_MESSAGE, { 'Idempotency-Key': 'key' }));

  const messages = [...(await Promise.all([send(), send(), send()])), await send()];
  await server.runJobs();

  expect(new Set(messages.map(message => message.id)).size).toBe(1);
  expect(await listFeedIds(follower)).toHaveLength(1);
  expect(server.getPushesTo(follower)).toHaveLength(1);
});

test('sending is rate-limited', async () => {
  const teacher = await createTeacher(server);
  await Promise.all(
    Array.from({ length: MESSAGE_RATE_LIMIT.maxHits }, () => messageFollowers(teacher)),
  );

  expect((await teacher.post('/messages', FOLLOWER_MESSAGE)).status).toBe(429);
});

test('the audience size counts followers, or the confirmed bookers of an event', async () => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  await Promise.all([
    createFollower(teacher),
    createFollower(teacher),
    createAttendee(teacher, event),
  ]);

  expect((await teacher.get('/messages/audience')).body).toEqual({ recipientCount: 2 });
  expect((await teacher.get('/messages/audience', { eventId: event.id })).body).toEqual({
    recipientCount: 1,
  });
});
