import { EVENT_TYPES, YOGA_STYLES } from '@unfurl/contract';
import { expect, test } from 'vitest';
import { BERLIN, createDraft, createEvent, createTeacher } from '../../support/factories.ts';
import { copyEvent, insertBlock, movePoint, setUpSearchTest } from '../../support/search.ts';

const { server, teacher, student, findTitles, findEventIds } = setUpSearchTest();

test('a style within a radius excludes other styles and distant events', async () => {
  await createEvent(teacher, { title: 'Near vinyasa', ...movePoint(BERLIN, 5) });
  await createEvent(teacher, { title: 'Near yin', styles: ['yin'], ...movePoint(BERLIN, 5) });
  await createEvent(teacher, { title: 'Far vinyasa', ...movePoint(BERLIN, 60) });
  expect(await findTitles({ ...BERLIN, radiusKm: 25, styles: 'vinyasa' })).toEqual([
    'Near vinyasa',
  ]);
});

test('styles combine with OR', async () => {
  for (const style of ['yin', 'hatha', 'power']) {
    await createEvent(teacher, { title: style, styles: ['other', style] });
  }
  expect((await findTitles({ styles: ['yin', 'hatha'] })).sort()).toEqual(['hatha', 'yin']);
});

test('each style finds only its own events', async () => {
  for (const style of YOGA_STYLES) await createEvent(teacher, { title: style, styles: [style] });
  for (const style of YOGA_STYLES) expect(await findTitles({ styles: style })).toEqual([style]);
});

test('each event type finds only its own events', async () => {
  for (const type of EVENT_TYPES) await createEvent(teacher, { title: type, type });
  for (const type of EVENT_TYPES) expect(await findTitles({ type })).toEqual([type]);
});

test('a draft is not listed, even for its teacher', async () => {
  await createDraft(teacher);
  expect((await teacher.get('/events')).body).toEqual({ items: [], nextCursor: null });
});

test('an event leaves the results at the instant it starts', async () => {
  const event = await createEvent(teacher);
  server.clock.setTime(new Date(Date.parse(event.startAt) - 1));
  expect(await findEventIds()).toEqual([event.id]);
  server.clock.setTime(event.startAt);
  expect(await findEventIds()).toEqual([]);
});

test('an online event matches any place, without a distance or its link', async () => {
  await createEvent(teacher, { mode: 'online' });
  const { body } = await student.get('/events', { lat: -33, lng: 151, radiusKm: 5 });
  expect(body.items).toMatchObject([{ distanceKm: null, onlineUrl: null }]);
});

test.each([{}, BERLIN, { ...BERLIN, sort: 'nearest' }])(
  'includeOnline=false removes online events from %o',
  async query => {
    await createEvent(teacher, { title: 'Online', mode: 'online' });
    await createEvent(teacher, { title: 'In person' });
    expect(await findTitles({ ...query, includeOnline: false })).toEqual(['In person']);
  },
);

test.each([{}, { to: '2027-03-04' }])(
  'nearest first with %o orders by distance and puts online events last',
  async dates => {
    await createEvent(teacher, {
      mode: 'online',
      startAt: server.clock.getTimeAfter({ hours: 1 }),
    });
    await createEvent(teacher, movePoint(BERLIN, 20));
    await createEvent(teacher, movePoint(BERLIN, 2, 90));
    const { body } = await student.get('/events', { ...BERLIN, ...dates, sort: 'nearest' });
    expect(body.items).toMatchObject([{ distanceKm: 2 }, { distanceKm: 20 }, { distanceKm: null }]);
  },
);

test('a private address is searched by its rounded point only', async () => {
  const exactPoint = { lat: 52.5243, lng: 13.4144 };
  await createEvent(teacher, { ...exactPoint, addressPrivate: true });
  expect(await findTitles({ ...exactPoint, radiusKm: 0.1 })).toEqual([]);
  const { body } = await student.get('/events', { lat: 52.52, lng: 13.41, radiusKm: 0.1 });
  expect(body.items).toMatchObject([{ lat: 52.52, lng: 13.41, address: null, distanceKm: 0 }]);
});

test('teacherId lists only that teacher’s events', async () => {
  const event = await createEvent(teacher);
  await createEvent(await createTeacher(server));
  expect(await findEventIds({ teacherId: teacher.id })).toEqual([event.id]);
});

test('the events of a blocked teacher are hidden only from the blocker', async () => {
  await createEvent(teacher);
  await insertBlock(student, teacher);
  expect(await findTitles()).toEqual([]);
  expect((await teacher.get('/events')).body.items).toHaveLength(1);
});

test.each([
  ['America/New_York', '20:30', '21:30'],
  ['Pacific/Kiritimati', '00:00', '01:00'],
  ['Etc/GMT+12', '23:58', '23:59'],
])('an in-person event in %s at %s matches the venue’s date', async (timezone, start, end) => {
  await createEvent(teacher, {
    timezone,
    startAt: `2027-03-16T${start}`,
    endAt: `2027-03-16T${end}`,
  });
  const tz = 'Europe/Berlin';
  expect(await findTitles({ from: '2027-03-16', to: '2027-03-16', tz })).toHaveLength(1);
  expect(await findTitles({ from: '2027-03-17', tz })).toEqual([]);
  expect(await findTitles({ to: '2027-03-15', tz })).toEqual([]);
});

test('an online event matches the phone’s date', async () => {
  const startAt = '2027-03-17T00:30:00Z';
  await createEvent(teacher, { mode: 'online', timezone: 'America/New_York', startAt });
  const dates = { from: '2027-03-17', to: '2027-03-17' };
  expect(await findTitles({ ...dates, tz: 'Europe/Berlin' })).toHaveLength(1);
  expect(await findTitles({ ...dates, tz: 'America/New_York' })).toEqual([]);
});

test('the count applies the same filters as the list', async () => {
  await createEvent(teacher, { styles: ['yin'] });
  await createEvent(teacher);
  const { body } = await student.get('/event-count', { ...BERLIN, styles: 'yin' });
  expect(body).toEqual({ count: 1, capped: false });
});

test('the count is capped only past 200', async () => {
  const event = await createEvent(teacher);
  await copyEvent(teacher, event.id, Array(199).fill({}));
  expect((await student.get('/event-count')).body).toEqual({ count: 200, capped: false });
  await createEvent(teacher);
  expect((await student.get('/event-count')).body).toEqual({ count: 200, capped: true });
});

test.each([
  [{ lat: 52 }, 'lng'],
  [{ lat: 'NaN', lng: 13 }, 'lat'],
  [{ ...BERLIN, radiusKm: 501 }, 'radiusKm'],
  [{ sort: 'nearest' }, 'sort'],
  [{ styles: 'pilates' }, 'styles'],
  [{ from: '2027-02-30' }, 'from'],
  [{ from: '2027-03-10', to: '2027-03-09' }, 'to'],
  [{ tz: 'Mars/Olympus' }, 'tz'],
  [{ q: 'yin\0' }, 'q'],
  [{ south: 1 }, 'north'],
  [{ teacherId: '7' }, 'teacherId'],
  [{ seriesId: ['a', 'b'] }, 'seriesId'],
  [{ cursor: 'next' }, 'cursor'],
  [{ ...BERLIN, sort: 'nearest', cursor: `x_1_${crypto.randomUUID()}` }, 'cursor'],
])('the query %o is refused with an error on %s', async (query, field) => {
  const { status, body } = await student.get('/events', query);
  expect(status).toBe(422);
  expect(body.error.fields).toHaveProperty(field);
});
