import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createEvent, createTeacher } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { setUpSearchTest } from '../../support/search.ts';

const { server, teacher, findTitles, findNames } = setUpSearchTest();

test('an edited event is found by its new title only', async () => {
  await createEvent(teacher, { title: 'Sunrise' });
  await server.db.query(sql`UPDATE events SET title = 'Moonlight'`);
  expect(await findTitles({ q: 'moonlight' })).toEqual(['Moonlight']);
  expect(await findTitles({ q: 'sunrise' })).toEqual([]);
});

test.each(['cancelled', 'completed'])('a %s event is no longer listed', async status => {
  await createEvent(teacher);
  await server.db.query(sql`UPDATE events SET status = ${status}`);
  expect(await findTitles()).toEqual([]);
});

test('a renamed teacher and their events are found by the new name only', async () => {
  await createEvent(teacher);
  await getBody(teacher.patch('/me', { displayName: 'Mira Okafor' }));
  expect(await findTitles({ q: 'okafor' })).toEqual(['Slow flow']);
  expect(await findNames({ q: 'okafor' })).toEqual(['Mira Okafor']);
  expect(await findTitles({ q: 'shah' })).toEqual([]);
});

test('events published during a rename are found by the new name', async () => {
  const renameTeacher = async () => {
    for (const displayName of ['Ada', 'Bea', 'Cleo', 'Okafor']) {
      await getBody(teacher.patch('/me', { displayName }));
    }
  };
  await Promise.all([renameTeacher(), ...Array.from({ length: 15 }, () => createEvent(teacher))]);
  expect(await findTitles({ q: 'okafor' })).toHaveLength(15);
});

test('an open transaction does not delay another that indexes the same new word', async () => {
  const firstEvent = await createEvent(teacher);
  const secondEvent = await createEvent(await createTeacher(server));
  const buildUpdate = (id: string) => sql`UPDATE events SET title = 'Equinox' WHERE id = ${id}`;
  await server.db.runTransaction(async transaction => {
    await transaction.query(buildUpdate(firstEvent.id));
    await server.db.query(buildUpdate(secondEvent.id));
  });
  expect(await findTitles({ q: 'equinox' })).toHaveLength(2);
});

test('deleting a teacher leaves none of their words behind', async () => {
  await createEvent(teacher);
  await server.db.query(sql`DELETE FROM users WHERE id = ${teacher.id}`);
  const rows = await server.db.query(sql`
    SELECT word FROM search_words
    UNION ALL SELECT words::text FROM event_listings
    UNION ALL SELECT words::text FROM teacher_listings`);
  expect(rows).toEqual([]);
});
