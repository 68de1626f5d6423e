import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { BERLIN, createTeacher, createUser, followTeacher } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { insertBlock, listAllIds, setUpSearchTest } from '../../support/search.ts';

const { server, teacher, student, findNames } = setUpSearchTest();
const IN_POTSDAM = { primaryLat: 52.4, primaryLng: 13.1 };
const IN_LISBON = { primaryLat: 38.7, primaryLng: -9.1 };

async function listSuggestions(query = {}, viewer = student) {
  return (await getBody(viewer.get('/teacher-suggestions', query))).items;
}

test('without text, teachers inside the radius are listed nearest first', async () => {
  await createTeacher(server, { displayName: 'Ada', ...IN_POTSDAM });
  await createTeacher(server, { displayName: 'Bea', ...IN_LISBON });
  expect(await findNames({ ...BERLIN, radiusKm: 50 })).toEqual(['Mira Shah', 'Ada']);
});

test('without a point, teachers are listed by folded name', async () => {
  for (const displayName of ['zoe', 'Élodie']) await createTeacher(server, { displayName });
  expect(await findNames()).toEqual(['Élodie', 'Mira Shah', 'zoe']);
});

test('a teacher matches any of the chosen styles', async () => {
  await createTeacher(server, { displayName: 'Ada', styles: ['hatha', 'yin'] });
  expect(await findNames({ styles: ['yin', 'power'] })).toEqual(['Ada']);
});

test.each(['lopez', 'LÓPEZ, ana', 'an lo', 'lopze'])(
  '%s finds Ana López wherever she lives',
  async q => {
    await createTeacher(server, { displayName: 'Ana López', ...IN_LISBON });
    const { body } = await student.get('/teachers', { q, ...BERLIN, radiusKm: 5 });
    expect(body.items).toMatchObject([
      { displayName: 'Ana López', distanceKm: expect.closeTo(2312, -1) },
    ]);
  },
);

test.each([{}, { ...BERLIN, radiusKm: 50 }, { q: 'mira' }])(
  'paging %o through equal names and places repeats and skips nobody',
  async query => {
    for (const place of [{}, {}, IN_POTSDAM, IN_POTSDAM]) await createTeacher(server, place);
    const expectedIds = await listAllIds(student, '/teachers', query);
    expect(expectedIds).toHaveLength(5);
    expect(await listAllIds(student, '/teachers', { ...query, limit: 2 })).toEqual(expectedIds);
  },
);

test('a teacher is hidden while teacher mode is off', async () => {
  await server.db.query(sql`UPDATE teacher_profiles SET is_active = false`);
  expect(await findNames({ q: 'mira' })).toEqual([]);
  await server.db.query(sql`UPDATE teacher_profiles SET is_active = true`);
  expect(await findNames({ q: 'mira' })).toEqual(['Mira Shah']);
});

test('a suspended teacher is hidden', async () => {
  await server.db.query(sql`UPDATE users SET suspended_at = created_at WHERE id = ${teacher.id}`);
  expect(await findNames()).toEqual([]);
});

test('a blocked teacher is hidden from search and suggestions', async () => {
  await insertBlock(student, teacher);
  expect(await findNames()).toEqual([]);
  expect(await listSuggestions()).toEqual([]);
});

test('suggestions rank nearby teachers, then favourite styles, and give the reasons', async () => {
  await getBody(student.patch('/me', { styles: ['yin', 'power'] }));
  await createTeacher(server, { displayName: 'Far', ...IN_LISBON });
  await createTeacher(server, { displayName: 'Far yin', styles: ['yin'], ...IN_LISBON });
  await createTeacher(server, { displayName: 'Near yin', styles: ['hatha', 'yin'] });
  expect(await listSuggestions(BERLIN)).toMatchObject([
    { teacher: { displayName: 'Near yin' }, nearby: true, matchedStyles: ['yin'] },
    { teacher: { displayName: 'Mira Shah' }, nearby: true, matchedStyles: [] },
    { teacher: { displayName: 'Far yin' }, nearby: false, matchedStyles: ['yin'] },
    { teacher: { displayName: 'Far' }, nearby: false, matchedStyles: [] },
  ]);
});

test('among equal suggestions the most followed comes first', async () => {
  const popularTeacher = await createTeacher(server);
  await followTeacher(await createUser(server), popularTeacher);
  expect(await listSuggestions({ limit: 1 })).toMatchObject([
    { teacher: { id: popularTeacher.id } },
  ]);
});

test('a followed teacher is not suggested', async () => {
  await followTeacher(student, teacher);
  expect(await listSuggestions(BERLIN)).toEqual([]);
});

test('a teacher is not suggested to themselves', async () => {
  expect(await listSuggestions(BERLIN, teacher)).toEqual([]);
});

test('a name does not match another whose words only begin alike', async () => {
  await createTeacher(server, { displayName: 'Mirabelle Shakti' });
  expect(await findNames({ q: 'mirabelle shakti' })).toEqual(['Mirabelle Shakti']);
});
