import { expect, test } from 'vitest';
import { BERLIN } from '../../support/factories.ts';
import { createSeries, listAllIds, movePoint, setUpSearchTest } from '../../support/search.ts';

const { server, teacher, student, findEventIds } = setUpSearchTest();
const NEAREST = { ...BERLIN, sort: 'nearest' };

test('soonest first lists every date of a series', async () => {
  const ids = await createSeries(teacher, [{}, {}, {}]);
  expect(await findEventIds(BERLIN)).toEqual(ids);
});

test.each([NEAREST, { q: 'slow' }])('%o shows a series once, at its next date', async query => {
  const ids = await createSeries(teacher, [{}, {}, {}]);
  server.clock.advanceBy({ days: 4 });
  expect(await findEventIds(query)).toEqual([ids[1]]);
});

test('a date filter shows a series at its first date in the range', async () => {
  const ids = await createSeries(teacher, [{}, {}, {}]);
  expect(await findEventIds({ q: 'slow', from: '2027-03-05' })).toEqual([ids[1]]);
});

test('a date that moved out of the circle does not hide its series', async () => {
  const ids = await createSeries(teacher, [movePoint(BERLIN, 80), {}, {}]);
  expect(await findEventIds(NEAREST)).toEqual([ids[1]]);
});

test('a series does not return on a later page', async () => {
  const [nearId] = await createSeries(teacher, [{}, movePoint(BERLIN, 9)]);
  const [onlineId] = await createSeries(teacher, [{ mode: 'online' }, { mode: 'online' }]);
  expect(await listAllIds(student, '/events', { ...NEAREST, limit: 1 })).toEqual([
    nearId,
    onlineId,
  ]);
});

test('seriesId lists the upcoming dates of that series alone', async () => {
  const ids = await createSeries(teacher, [{}, {}]);
  await createSeries(teacher, [{}]);
  expect(await findEventIds({ seriesId: ids[0] })).toEqual(ids);
});

test('the count has a series once when the list does', async () => {
  await createSeries(teacher, [{}, {}, {}]);
  expect((await student.get('/event-count', NEAREST)).body.count).toBe(1);
  expect((await student.get('/event-count', BERLIN)).body.count).toBe(3);
});
