import { EARTH_RADIUS_KM, type GeoBounds } from '@unfurl/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { TimePosition } from '../../db/paging.ts';
import { limitMatches, type EventCriteria } from './eventCriteria.ts';
import {
  computeBoundingBox,
  computeSquaredChordLimit,
  listGridCells,
  selectSquaredChord,
  type Circle,
} from './geometry.ts';
import { selectSoonestEvents } from './soonestEvents.ts';

const FIRST_RING_WIDTH_KM = 0.4;
const RING_GROWTH_FACTOR = 2;
// A weekend, plus the margin for time zones.
const MAX_SORTED_DAYS = 4;

export interface DistancePosition extends TimePosition {
  /** Null for an online event. */
  squaredChord: number | null;
}

const START_POSITION = {
  squaredChord: 0,
  time: new Date(0),
  id: '00000000-0000-0000-0000-000000000000',
};

/** The points whose squared chord is in (`inner`, `outer`], and a box that contains them. */
interface Ring extends GeoBounds {
  inner: number;
  outer: number;
}

/** Divides the part of `circle` from `squaredChord` outwards into ever wider rings. */
function listRings(circle: Circle, squaredChord: number): Ring[] {
  const startKm = Math.sqrt(squaredChord) * EARTH_RADIUS_KM;
  const rings: Ring[] = [];
  for (let widthKm = FIRST_RING_WIDTH_KM; ; widthKm *= RING_GROWTH_FACTOR) {
    const radiusKm = Math.min(startKm + widthKm, circle.radiusKm);
    const box = computeBoundingBox({ ...circle, radiusKm });
    rings.push({
      ...(box.west <= box.east ? box : { ...box, west: -180, east: 180 }),
      inner: rings.at(-1)?.outer ?? -1,
      outer: computeSquaredChordLimit(radiusKm),
    });
    if (radiusKm === circle.radiusKm) return rings;
  }
}

/** Sorts one ring at a time and stops at the ring that fills the page. */
function scanRings(rings: Ring[], selectPage: (area: Sql) => Sql): Sql {
  const listValues = (key: keyof Ring): Sql => sql`${rings.map(ring => ring[key])}::float8[]`;
  const ringArea = sql`lat BETWEEN ring.south AND ring.north AND lng BETWEEN ring.west AND ring.east
    AND squared_chord > ring.inner_limit AND squared_chord <= ring.outer_limit`;
  return sql`
    SELECT ring_page.* FROM unnest(
      ${listValues('north')}, ${listValues('south')}, ${listValues('east')}, ${listValues('west')},
      ${listValues('inner')}, ${listValues('outer')}
    ) AS ring (north, south, east, west, inner_limit, outer_limit),
    LATERAL ${selectPage(ringArea)} ring_page`;
}

function selectInPersonEvents(
  criteria: EventCriteria,
  circle: Circle,
  { squaredChord, time, id }: TimePosition & { squaredChord: number },
  limit: number,
): Sql {
  const { startsAfter, startsBefore, condition, text } = criteria;
  function selectPage(area: Sql, source = sql`event_listings`): Sql {
    const orderedRows = sql`
      SELECT event_id, series_id, start_at, squared_chord
      FROM ${source}, LATERAL (SELECT ${selectSquaredChord(circle)} AS squared_chord) distance
      WHERE ${area} AND start_at > ${startsAfter} AND start_at < ${startsBefore} AND ${condition}
        AND (squared_chord, start_at, event_id) > (${squaredChord}, ${time}::timestamptz, ${id}::uuid)
      ORDER BY squared_chord, start_at, event_id`;
    return limitMatches(criteria, orderedRows, limit);
  }

  // Rings would read the whole circle to find a rare word, or the events of a few days.
  if (text?.isRare) {
    const indexedRows = sql`(SELECT * FROM event_listings WHERE ${text.indexCondition} OFFSET 0) indexed`;
    return selectPage(sql`lat IS NOT NULL`, indexedRows);
  }
  if (differenceInDays(startsBefore, startsAfter) <= MAX_SORTED_DAYS) {
    return selectPage(sql`cell = ANY (${listGridCells(computeBoundingBox(circle))})`);
  }
  return scanRings(listRings(circle, squaredChord), selectPage);
}

/** Selects the first `limit` matches after `position`: by distance, then online ones by start. */
export function selectNearestEvents(
  criteria: EventCriteria,
  circle: Circle,
  position: DistancePosition | null,
  limit: number,
): Sql {
  const selectOnlineEvents = (start: TimePosition | null): Sql =>
    selectSoonestEvents(criteria, start, limit, { isOnlineOnly: true });
  const { squaredChord, ...timePosition } = position ?? START_POSITION;
  if (squaredChord === null) return selectOnlineEvents(timePosition);

  const inPersonEvents = selectInPersonEvents(
    criteria,
    circle,
    { ...timePosition, squaredChord },
    limit,
  );
  return sql`(
    SELECT * FROM (${inPersonEvents}) in_person
    ${criteria.filters.includeOnline ? sql`UNION ALL ${selectOnlineEvents(null)}` : empty}
    LIMIT ${limit}
  )`;
}
