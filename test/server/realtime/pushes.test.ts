import { MAX_UNACKNOWLEDGED_PUSHES } from '@unfurl/contract';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { removeEvent } from '../../../server/src/features/safety/removeContent.ts';
import { createEvent, createTeacher, createUser } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { createFollower, messageFollowers } from '../../support/messages.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { connectUser, putDevice } from '../../support/sockets.ts';

const server = setUpTestServer();

/** Pushes a message to a follower whose registered phone is not connected. */
async function createWaitingPush(deviceFields = {}) {
  const teacher = await createTeacher(server);
  const follower = await createFollower(teacher);
  await putDevice(follower, deviceFields);
  const message = await messageFollowers(teacher);
  await server.runJobs();
  return { teacher, follower, message };
}

async function countWaitingPushes(teacher) {
  const rows = await server.db.query(sql`
    SELECT FROM push_deliveries JOIN pushes ON id = push_id WHERE teacher_id = ${teacher.id}`);
  return rows.length;
}

async function acknowledgeNextPushes(client) {
  const { pushes } = await client.takeFrame('pushes');
  client.sendFrame({ type: 'acknowledge', pushIds: pushes.map(push => push.id) });
  return pushes;
}

test('a missed push arrives when the phone next connects', async () => {
  const { follower, message } = await createWaitingPush();

  expect(await acknowledgeNextPushes(await connectUser(follower))).toEqual([
    {
      id: expect.any(String),
      title: 'Mira Shah',
      body: message.text,
      target: { messageId: message.id },
    },
  ]);
});

test('a connected phone gets a new push without the unacknowledged ones again', async () => {
  const { teacher, follower } = await createWaitingPush();
  const client = await connectUser(follower);
  await client.takeFrame('pushes');
  await messageFollowers(teacher, 'Second');
  await server.runJobs();

  expect((await client.takeFrame('pushes')).pushes).toMatchObject([{ body: 'Second' }]);
});

test('a push waits until it is acknowledged', async () => {
  const { teacher, follower } = await createWaitingPush();
  await (await connectUser(follower)).takeFrame('pushes');
  expect(await countWaitingPushes(teacher)).toBe(1);

  await acknowledgeNextPushes(await connectUser(follower));
  await expect.poll(() => countWaitingPushes(teacher), { timeout: 10_000 }).toBe(0);
});

test('a long backlog arrives in order, one page per acknowledgement', async () => {
  const { follower, message } = await createWaitingPush();
  for (let index = 1; index <= MAX_UNACKNOWLEDGED_PUSHES; index++) {
    await server.context.pushSender.send([follower.id], 'Title', String(index), {
      messageId: message.id,
    });
  }
  const client = await connectUser(follower);

  expect(await acknowledgeNextPushes(client)).toHaveLength(MAX_UNACKNOWLEDGED_PUSHES);
  expect(await acknowledgeNextPushes(client)).toMatchObject([
    { body: String(MAX_UNACKNOWLEDGED_PUSHES) },
  ]);
});

test('nothing waits for a disabled device', async () => {
  const { teacher } = await createWaitingPush({ enabled: false });

  expect(await countWaitingPushes(teacher)).toBe(0);
});

test('registering again keeps what waits for the device', async () => {
  const { teacher, follower } = await createWaitingPush({ token: 'same-phone' });
  await putDevice(follower, { token: 'same-phone' });

  expect(await countWaitingPushes(teacher)).toBe(1);
});

test('a device token belongs to whoever last signed in on the phone', async () => {
  const { teacher } = await createWaitingPush({ token: 'shared-phone' });
  await putDevice(await createUser(server), { token: 'shared-phone' });
  await messageFollowers(teacher);
  await server.runJobs();

  expect(await countWaitingPushes(teacher)).toBe(0);
});

test('signing out removes the device', async () => {
  const { follower } = await createWaitingPush({ token: 'signed-out-phone' });
  await follower.delete('/auth/session');

  expect(await server.db.query(sql`SELECT FROM devices WHERE token = 'signed-out-phone'`)).toEqual(
    [],
  );
});

test('an invalid device names its fields', async () => {
  const { body } = await (await createUser(server)).put('/devices', { platform: 'web' });

  expect(Object.keys(body.error.fields).sort()).toEqual(['platform', 'token']);
});

test('a deleted message is not replayed', async () => {
  const { teacher, message } = await createWaitingPush();
  await teacher.delete(`/messages/${message.id}`);

  expect(await countWaitingPushes(teacher)).toBe(0);
});

test('the announcement of a cancelled event is not replayed', async () => {
  const { teacher, follower, message } = await createWaitingPush();
  const event = await createEvent(teacher);
  await server.runJobs();
  await teacher.post(`/events/${event.id}/cancel`);

  expect(await acknowledgeNextPushes(await connectUser(follower))).toMatchObject([
    { target: { messageId: message.id } },
  ]);
});

test('the announcement of an event that was removed after its end is not replayed', async () => {
  const { teacher } = await createWaitingPush();
  const event = await createEvent(teacher);
  await server.runJobs();
  server.clock.advanceBy({ days: 4 });
  await server.runPeriodicJobs();
  expect(await countWaitingPushes(teacher)).toBe(2);

  await removeEvent(server.context, event.id, 'event');
  expect(await countWaitingPushes(teacher)).toBe(1);
});

test("no stored push keeps a deleted teacher's event title", async () => {
  const { teacher } = await createWaitingPush();
  await createEvent(teacher, { title: 'Class with Mira' });
  await server.runJobs();
  server.clock.advanceBy({ days: 4 });
  await server.runPeriodicJobs();
  const listStoredPushes = () =>
    server.db.query(sql`SELECT FROM pushes WHERE body LIKE '%with Mira%'`);
  expect(await listStoredPushes()).toHaveLength(1);

  await getBody(teacher.delete('/me'));
  expect(await listStoredPushes()).toEqual([]);
});

test('a push is dropped after seven days', async () => {
  const { teacher } = await createWaitingPush();
  server.clock.advanceBy({ days: 7, minutes: 1 });
  await server.runPeriodicJobs();

  expect(await countWaitingPushes(teacher)).toBe(0);
});
