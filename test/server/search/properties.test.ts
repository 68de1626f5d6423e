import { computeDistanceKm, MAX_RADIUS_KM, RADIUS_OPTIONS_KM } from '@unfurl/contract';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { BERLIN, createEvent } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { copyEvent, listAllIds, movePoint, setUpSearchTest } from '../../support/search.ts';

const { server, teacher, student } = setUpSearchTest();

/** Returns a function that replaces all listed events with copies that have these column values. */
async function createEventReplacer() {
  const template = await createEvent(teacher);
  await server.db.query(sql`UPDATE events SET status = 'cancelled'`);
  const addEvents = (rows: object[]) => copyEvent(teacher, template.id, rows);
  async function replaceEvents(rows: object[]) {
    await server.db.query(sql`DELETE FROM events WHERE id <> ${template.id}`);
    return addEvents(rows);
  }
  return { addEvents, replaceEvents };
}

function createCoordinateArbitrary(max: number) {
  return fc.oneof(
    fc.constantFrom(-max, -max + 0.01, 0, max - 0.3, max),
    fc.integer({ min: -max * 1000, max: max * 1000 }).map(value => value / 1000),
  );
}

test.each(['soonest', 'nearest'])(
  'sorted by %s, a radius matches exactly what haversine does anywhere on Earth',
  async sort => {
    const { replaceEvents } = await createEventReplacer();
    const offsetArbitrary = fc.record({
      bearing: fc.integer({ min: 0, max: 359 }),
      radiusFraction: fc.constantFrom(0, 0.1, 0.6, 0.99999, 1, 1.00001, 1.3),
    });
    const property = fc.asyncProperty(
      fc.record({ lat: createCoordinateArbitrary(90), lng: createCoordinateArbitrary(180) }),
      fc.constantFrom(...RADIUS_OPTIONS_KM, MAX_RADIUS_KM),
      fc.array(offsetArbitrary, { minLength: 20, maxLength: 20 }),
      async (centre, radiusKm, offsets) => {
        const points = offsets.map(offset =>
          movePoint(centre, radiusKm * offset.radiusFraction, offset.bearing),
        );
        const ids = await replaceEvents(points);
        const isInside = points.map(point => computeDistanceKm(centre, point) <= radiusKm + 1e-9);
        const foundIds = await listAllIds(student, '/events', { ...centre, radiusKm, sort });
        expect(foundIds.sort()).toEqual(ids.filter((_, index) => isInside[index]).sort());
      },
    );
    await fc.assert(property, { numRuns: 60 });
  },
);

test.each([
  {},
  BERLIN,
  { ...BERLIN, sort: 'nearest' },
  { q: 'flow' },
  { ...BERLIN, q: 'flow', sort: 'nearest' },
  { ...BERLIN, q: 'folw' },
])('paging %o repeats and skips nothing while events are published between pages', async query => {
  const { addEvents, replaceEvents } = await createEventReplacer();
  // Few distinct values, so that most rows tie on start time or distance.
  const rowArbitrary = fc
    .record({
      days: fc.integer({ min: 1, max: 3 }),
      distanceKm: fc.constantFrom(0, 0.4, 3, 24),
      mode: fc.constantFrom('in_person', 'in_person', 'online'),
    })
    .map(({ days, distanceKm, mode }) => ({
      start_at: server.clock.getTimeAfter({ days }),
      mode,
      ...movePoint(BERLIN, distanceKm, 120),
    }));
  const property = fc.asyncProperty(
    fc.array(rowArbitrary, { minLength: 6, maxLength: 14 }),
    fc.array(rowArbitrary, { maxLength: 4 }),
    fc.integer({ min: 1, max: 5 }),
    async (initialRows, laterRows, limit) => {
      await replaceEvents(initialRows);
      const expectedIds = await listAllIds(student, '/events', { ...query, limit: 100 });
      expect(expectedIds).toHaveLength(initialRows.length);

      const pagedIds: string[] = [];
      const unpublishedRows = [...laterRows];
      let cursor: string | null = null;
      do {
        const page = await getBody(student.get('/events', { ...query, limit, cursor }));
        pagedIds.push(...page.items.map((item: { id: string }) => item.id));
        cursor = page.nextCursor;
        await addEvents(unpublishedRows.splice(0, 1));
      } while (cursor);

      expect(new Set(pagedIds).size).toBe(pagedIds.length);
      expect(pagedIds.filter(id => expectedIds.includes(id))).toEqual(expectedIds);
    },
  );
  await fc.assert(property, { numRuns: 12 });
});

test.each([
  BERLIN,
  { ...BERLIN, type: 'class' },
  { q: 'slow flow' },
  { ...BERLIN, q: 'flow', sort: 'nearest' },
  { ...BERLIN, q: 'flow', styles: 'vinyasa', type: 'class' },
])('%o lists events on the edges of its scan windows once and in order', async query => {
  const { addEvents } = await createEventReplacer();
  const rows = [11, 12, 13, 24, 25, 96, 97].map(hours => ({
    start_at: server.clock.getTimeAfter({ hours }),
  }));
  const expectedIds = await addEvents(rows);
  // Only words that many teachers use are searched by a scan.
  await server.db.query(sql`
    INSERT INTO search_words SELECT search_words.* FROM search_words, generate_series(1, 100)`);
  expect(await listAllIds(student, '/events', query)).toEqual(expectedIds);
});
