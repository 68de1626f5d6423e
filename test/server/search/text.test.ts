import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createEvent, createTeacher } from '../../support/factories.ts';
import { setUpSearchTest } from '../../support/search.ts';

const { server, teacher, student, findTitles } = setUpSearchTest();

test.each([
  ['López', 'lopez'],
  ['STRAẞE', 'strasse'],
  ['Søren Łódź Æble Đặng Işık İpek', 'soren lodz aeble dang isik ipek'],
  ['O’Brien D´Arcy', "o'brien d'arcy"],
  ['ΓΙΌΓΚΑ ΟΔΟΣ', 'γιογκα οδοσ'],
  ['प्राणायाम', 'प्राणायाम'],
  ['ﾊﾟﾜｰヨガ', 'パワーヨガ'],
  ['요가', '요가'],
])('%s folds to %s', async (text, expected) => {
  const row = await server.db.queryOne(sql`SELECT fold_search_text(${text}) AS folded`);
  expect(row).toEqual({ folded: expected });
});

test.each([
  ['VINYASA', 'Sunrise vinyasa'],
  ['vin sun', 'Sunrise vinyasa'],
  ['ruckenfit', 'Rückenfit am Morgen'],
  ['détente', 'Detente du soir'],
  ["women's", 'Women’s circle'],
  ['womens', 'Women’s circle'],
  ['aube', 'Yoga à l’aube'],
  ['yang', 'Yin/Yang'],
  ['yin & yang', 'Yin and yang'],
  ['йог', 'Утренняя ЙОГА'],
  ['प्राणा', 'योग और प्राणायाम'],
  ['ヨガ', '東京の朝ヨガ教室'],
  ['요가', '하타요가 수업'],
  ['يوغا', 'صف يُوغَا'],
  ['🌙', 'Full moon 🌙'],
  ['\\', 'Rest \\ restore'],
])('%s finds %s', async (q, title) => {
  await createEvent(teacher, { title });
  await createEvent(teacher, { title: 'Handstand clinic' });
  expect(await findTitles({ q })).toEqual([title]);
});

test.each([
  'vinyassa',
  'vinysa',
  'vinyosa',
  'vinaysa',
  'ivnyasa',
  'binyasa',
  'inyasa',
  'sunrise viny0',
])('the typo in %s is forgiven', async q => {
  await createEvent(teacher, { title: 'Sunrise vinyasa' });
  expect(await findTitles({ q })).toEqual(['Sunrise vinyasa']);
});

test('a typo is forgiven in Cyrillic', async () => {
  await createEvent(teacher, { title: 'Медитация' });
  expect(await findTitles({ q: 'мидитация' })).toEqual(['Медитация']);
});

test.each(['yasa', 'vonyosa', 'sunrose vinyassa', 'sunrise hatha', 'yin'])(
  '%s does not find Sunrise vinyasa',
  async q => {
    await createEvent(teacher, { title: 'Sunrise vinyasa' });
    expect(await findTitles({ q })).toEqual([]);
  },
);

test.each(['%', '_', '.*', "'", 's%w', '!flow | x:*', "') OR 1=1 --"])(
  '%s is text, not a pattern',
  async q => {
    await createEvent(teacher, { title: 'Slow flow' });
    expect(await findTitles({ q })).toEqual([]);
  },
);

test('a symbol narrows the results to titles that contain it', async () => {
  await createEvent(teacher, { title: '100% yin' });
  await createEvent(teacher, { title: '1000 breaths' });
  expect(await findTitles({ q: '100%' })).toEqual(['100% yin']);
});

test('no typo is assumed when something matches as typed', async () => {
  await createEvent(teacher, { title: 'Glow' });
  await createEvent(teacher, { title: 'Flow' });
  expect(await findTitles({ q: 'glow' })).toEqual(['Glow']);
});

test('words may come from both the title and the teacher’s name', async () => {
  await createEvent(await createTeacher(server, { displayName: 'Ana López' }), {
    title: 'Yin hour',
  });
  await createEvent(teacher, { title: 'Yin evening' });
  expect(await findTitles({ q: 'lopez yin' })).toEqual(['Yin hour']);
});

test('later pages stay on the correction after an exact match is published', async () => {
  await createEvent(teacher, { title: 'Flow' });
  await createEvent(teacher, { title: 'Flow' });
  const { body } = await student.get('/events', { q: 'glow', limit: 1 });
  await createEvent(teacher, { title: 'Glow', startAt: server.clock.getTimeAfter({ days: 9 }) });
  expect(await findTitles({ q: 'glow', cursor: body.nextCursor })).toContain('Flow');
});

test('a title and a name that fold to very long text can be published and found', async () => {
  const createText = (firstCodePoint: number, length: number) =>
    String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index * 37));
  const title = createText(0x20000, 80);
  await createEvent(await createTeacher(server, { displayName: 'ﷺ'.repeat(60) }), { title });
  await createEvent(await createTeacher(server, { displayName: createText(0x24000, 60) }), {
    title,
  });
  expect(await findTitles({ q: title })).toEqual([title, title]);
});
