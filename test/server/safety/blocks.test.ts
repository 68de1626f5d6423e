import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
  reserveSeat,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { blockUser } from '../../support/safety.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
let teacher;
let student;

beforeEach(async () => {
  teacher = await createTeacher(server);
  student = await createUser(server);
});

test('blocking removes the follows in both directions', async () => {
  const otherTeacher = await createTeacher(server);
  await followTeacher(teacher, otherTeacher);
  await followTeacher(otherTeacher, teacher);

  await blockUser(teacher, otherTeacher);

  expect((await teacher.get('/follows')).body.items).toEqual([]);
  expect((await otherTeacher.get('/follows')).body.items).toEqual([]);
});

test('a blocked follower cannot follow again', async () => {
  await blockUser(teacher, student);

  expect((await student.post('/follows', { teacherId: teacher.id })).status).toBe(403);
});

test('a blocked student cannot book the teacher’s events', async () => {
  const event = await createEvent(teacher);
  await blockUser(teacher, student);

  expect((await student.post(`/events/${event.id}/bookings`)).status).toBe(403);
});

test('unblocking allows following again', async () => {
  await blockUser(student, teacher);

  await student.delete(`/blocks/${teacher.id}`);
  await followTeacher(student, teacher);

  expect((await student.get(`/teachers/${teacher.id}`)).body).toMatchObject({
    blocked: false,
    following: true,
  });
});

test('the blocked user cannot remove the block', async () => {
  await blockUser(teacher, student);

  await student.delete(`/blocks/${teacher.id}`);

  expect((await teacher.get('/blocks')).body.items).toHaveLength(1);
});

test('blocking leaves a booking in Schedule', async () => {
  const booking = await reserveSeat(student, await createEvent(teacher));

  await blockUser(student, teacher);

  const { items } = await getBody(student.get('/schedule', { when: 'upcoming' }));
  expect(items).toMatchObject([{ booking: { id: booking.id, status: 'confirmed' } }]);
});

test('blocking does not suppress the notice of a cancellation', async () => {
  const event = await createEvent(teacher);
  await reserveSeat(student, event);
  await blockUser(student, teacher);

  await getBody(teacher.post(`/events/${event.id}/cancel`));
  await server.runJobs();

  expect(server.getPushesTo(student).at(-1)?.title).toMatch(/cancelled/i);
});

test('blocking twice lists the person once, by name and photo only', async () => {
  await blockUser(student, teacher);
  await blockUser(student, teacher);

  const { body } = await student.get('/blocks');

  expect(body.items).toEqual([
    { id: teacher.id, displayName: teacher.displayName, photoUrl: null },
  ]);
});

test('the list pages from the most recent block', async () => {
  const otherTeacher = await createTeacher(server);
  await blockUser(student, teacher);
  server.clock.advanceBy({ minutes: 1 });
  await blockUser(student, otherTeacher);

  const firstPage = await getBody(student.get('/blocks', { limit: 1 }));
  const secondPage = await getBody(student.get('/blocks', { cursor: firstPage.nextCursor }));

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: otherTeacher.id },
    { id: teacher.id },
  ]);
});

test('users cannot block themselves', async () => {
  expect((await student.post('/blocks', { userId: student.id })).status).toBe(422);
});

test('blocking an unknown user is a 404', async () => {
  expect((await student.post('/blocks', { userId: randomUUID() })).status).toBe(404);
});

test('a follow that races a block does not outlive it', async () => {
  const students = await Promise.all(Array.from({ length: 15 }, () => createUser(server)));
  for (const racingStudent of students) {
    await Promise.all([
      blockUser(teacher, racingStudent),
      racingStudent.post('/follows', { teacherId: teacher.id }),
    ]);
  }
  expect((await teacher.get('/studio/followers')).body.items).toEqual([]);
});
