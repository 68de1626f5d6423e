import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { BERLIN, followTeacher } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { setUpSearchTest } from '../../support/search.ts';

const { server, teacher, student } = setUpSearchTest();
const PROFILE = {
  bio: 'Yin by candlelight.',
  styles: ['yin'],
  primaryCity: 'Leipzig',
  primaryLat: 51.33962,
  primaryLng: 12.37129,
};

test('saving a profile turns teacher mode on', async () => {
  const user = await getBody(student.put('/me/teacher', PROFILE));
  expect(user).toMatchObject({ isTeacher: true, teacher: { styles: ['yin'], followerCount: 0 } });
});

test('editing a profile keeps its followers', async () => {
  await followTeacher(student, teacher);
  await getBody(teacher.put('/me/teacher', PROFILE));
  const { body } = await student.get(`/teachers/${teacher.id}`);
  expect(body).toMatchObject({ bio: PROFILE.bio, primaryCity: 'Leipzig', followerCount: 1 });
});

test('the primary location is stored at city level, so no search can narrow it down', async () => {
  await getBody(teacher.put('/me/teacher', PROFILE));
  const { body } = await student.get('/teachers', { lat: 51.3, lng: 12.4, radiusKm: 0 });
  expect(body.items).toMatchObject([{ primaryLat: 51.3, primaryLng: 12.4, distanceKm: 0 }]);
});

test('no view of a teacher contains their e-mail address or home', async () => {
  await getBody(
    teacher.patch('/me', { homeName: 'Rixdorf', homeLat: 52.47391, homeLng: 13.44712 }),
  );
  const suggestions = await getBody(student.get('/teacher-suggestions', BERLIN));
  await followTeacher(student, teacher);
  const paths = [`/teachers/${teacher.id}`, '/teachers', '/follows'];
  for (const body of [
    suggestions,
    ...(await Promise.all(paths.map(path => getBody(student.get(path))))),
  ]) {
    expect(JSON.stringify(body)).toContain(teacher.id);
    expect(JSON.stringify(body)).not.toMatch(/@|Rixdorf|52\.47391|13\.44712|payout/);
  }
});

test('a profile is not found while teacher mode is off', async () => {
  await server.db.query(sql`UPDATE teacher_profiles SET is_active = false`);
  expect((await student.get(`/teachers/${teacher.id}`)).status).toBe(404);
});

test.each([
  ['styles', { styles: [] }],
  ['bio', { bio: '🧘'.repeat(601) }],
  ['primaryLat', { primaryLat: 91 }],
  ['primaryCity', { primaryCity: 'Torstraße 1, Leipzig' }],
])('an invalid %s is refused', async (field, values) => {
  const { status, body } = await teacher.put('/me/teacher', { ...PROFILE, ...values });
  expect(status).toBe(422);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});
