import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createTeacher, createUser, followTeacher } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { insertBlock, listAllIds, setUpSearchTest } from '../../support/search.ts';

const { server, teacher, student } = setUpSearchTest();

const getProfile = () => getBody(student.get(`/teachers/${teacher.id}`));

test('following twice counts once', async () => {
  await followTeacher(student, teacher);
  await followTeacher(student, teacher);
  expect(await getProfile()).toMatchObject({ following: true, followerCount: 1 });
});

test('unfollowing twice subtracts once', async () => {
  await followTeacher(student, teacher);
  await getBody(student.delete(`/follows/${teacher.id}`));
  await getBody(student.delete(`/follows/${teacher.id}`));
  expect(await getProfile()).toMatchObject({ following: false, followerCount: 0 });
});

test('simultaneous and repeated follows leave an exact count', async () => {
  const followers = await Promise.all(Array.from({ length: 12 }, () => createUser(server)));
  await Promise.all([...followers, ...followers].map(follower => followTeacher(follower, teacher)));
  expect(await getProfile()).toMatchObject({ followerCount: 12 });
});

test('two teachers can follow each other at the same time', async () => {
  const colleague = await createTeacher(server);
  await Promise.all([followTeacher(teacher, colleague), followTeacher(colleague, teacher)]);
  expect(await listAllIds(teacher, '/follows', {})).toEqual([colleague.id]);
  expect(await listAllIds(colleague, '/follows', {})).toEqual([teacher.id]);
});

test('a teacher cannot follow themselves', async () => {
  const { status, body } = await teacher.post('/follows', { teacherId: teacher.id.toUpperCase() });
  expect(status).toBe(422);
  expect(body.error.fields).toEqual({ teacherId: 'You cannot follow yourself' });
});

test('a user who is not a teacher cannot be followed', async () => {
  expect((await teacher.post('/follows', { teacherId: student.id })).status).toBe(404);
});

test('a teacher cannot be followed by someone they blocked', async () => {
  await insertBlock(teacher, student);
  expect((await student.post('/follows', { teacherId: teacher.id })).status).toBe(403);
});

test('the list pages from the most recent follow to the oldest', async () => {
  const teachers = [teacher, await createTeacher(server), await createTeacher(server)];
  for (const followed of teachers) {
    server.clock.advanceBy({ minutes: 1 });
    await followTeacher(student, followed);
  }
  const expectedIds = teachers.map(followed => followed.id).reverse();
  expect(await listAllIds(student, '/follows', { limit: 2 })).toEqual(expectedIds);
});

test('a follow is hidden but kept while teacher mode is off', async () => {
  await followTeacher(student, teacher);
  await server.db.query(sql`UPDATE teacher_profiles SET is_active = false`);
  expect(await listAllIds(student, '/follows', {})).toEqual([]);
  await server.db.query(sql`UPDATE teacher_profiles SET is_active = true`);
  expect(await listAllIds(student, '/follows', {})).toEqual([teacher.id]);
});
