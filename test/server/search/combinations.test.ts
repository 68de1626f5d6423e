import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { BERLIN, createEvent } from '../../support/factories.ts';
import { copyEvent, listAllIds, movePoint, setUpSearchTest } from '../../support/search.ts';

const { server, teacher, student } = setUpSearchTest();

const eventArbitrary = fc.record({
  title: fc.constantFrom('Common flow', 'Common flow', 'Rare flow'),
  type: fc.constantFrom('class', 'workshop'),
  styles: fc.constantFrom(['yin'], ['hatha'], ['hatha', 'yin']),
  mode: fc.constantFrom('in_person', 'in_person', 'online'),
  series_id: fc.constantFrom(null, null, ...fc.sample(fc.uuid(), 3)),
  distanceKm: fc.constantFrom(0, 2, 9, 60),
});

// Each combination of filters can take another query plan.
const filtersArbitrary = fc.record({
  q: fc.constantFrom(undefined, 'Common', 'Rare'),
  type: fc.constantFrom(undefined, 'class'),
  styles: fc.constantFrom(undefined, 'yin'),
  from: fc.constantFrom(undefined, '2027-03-02'),
  to: fc.constantFrom(undefined, '2027-03-02', '2027-03-12'),
  includeOnline: fc.boolean(),
  // Without a sort, the search has no place.
  sort: fc.constantFrom(undefined, 'soonest', 'nearest'),
});

type Filters = typeof filtersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Inserts 80 events and returns them in start order. */
async function insertEvents() {
  const template = await createEvent(teacher);
  await server.db.query(sql`UPDATE events SET status = 'cancelled'`);
  const rows = fc.sample(fc.noBias(eventArbitrary), 80).map((row, index) => {
    const startAt = server.clock.getTimeAfter({ hours: 1 + 5 * index });
    return {
      ...row,
      ...movePoint(BERLIN, row.distanceKm),
      start_at: startAt,
      start_local: startAt,
    };
  });
  const ids = await copyEvent(teacher, template.id, rows);
  await server.db.query(sql`
    INSERT INTO search_words SELECT ${teacher.id}, 'common' FROM generate_series(1, 100)`);
  return rows.map((row, index) => ({ ...row, id: ids[index], date: row.start_at.slice(0, 10) }));
}

function listExpectedIds(events: Awaited<ReturnType<typeof insertEvents>>, filters: Filters) {
  const { q, type, styles, from, to, includeOnline, sort } = filters;
  const matches = events
    .filter(event => event.title.startsWith(q ?? '') && event.type === (type ?? event.type))
    .filter(event => event.styles.some(style => style === (styles ?? style)))
    .filter(event => event.date >= (from ?? event.date) && event.date <= (to ?? event.date))
    .filter(event => (event.mode === 'online' ? includeOnline : !sort || event.distanceKm <= 25));
  const firstDates = matches.filter(
    event =>
      !event.series_id || event === matches.find(other => other.series_id === event.series_id),
  );
  if (sort !== 'nearest') return (q ? firstDates : matches).map(event => event.id);

  const getRank = (event: (typeof events)[number]) =>
    event.mode === 'online' ? 1000 : event.distanceKm;
  return firstDates
    .sort((first, second) => getRank(first) - getRank(second))
    .map(event => event.id);
}

test('any combination of filters lists what filtering every event in turn does', async () => {
  const events = await insertEvents();
  const property = fc.asyncProperty(filtersArbitrary, async filters => {
    const ids = await listAllIds(student, '/events', { ...filters, ...(filters.sort && BERLIN) });
    expect(ids).toEqual(listExpectedIds(events, filters));
  });
  await fc.assert(property, { numRuns: 200, unbiased: true });
});
