import { EARTH_RADIUS_KM, type GeoBounds } from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { TimePosition } from '../../db/paging.ts';
import { limitMatches, type EventCriteria } from './eventCriteria.ts';
import {
  computeBoundingBox,
  computeSquaredChordLimit,
  ONLINE_CELL,
  selectSquaredChord,
  type Circle,
} from './geometry.ts';
import { selectSoonestEvents } from './soonestEvents.ts';

const FIRST_RING_WIDTH_KM = 0.4;
const RING_GROWTH_FACTOR = 2;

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
function selectInPersonEvents(
  criteria: EventCriteria,
  circle: Circle,
  { squaredChord, time, id }: DistancePosition,
  limit: number,
): Sql {
  const rings = squaredChord === null ? [] : listRings(circle, squaredChord);
  const listValues = (key: keyof Ring): Sql => sql`${rings.map(ring => ring[key])}::float8[]`;
  const orderedRows = sql`
    SELECT event_id, series_id, start_at, squared_chord
    FROM event_listings, LATERAL (SELECT ${selectSquaredChord(circle)} AS squared_chord) distance
    WHERE lat BETWEEN ring.south AND ring.north AND lng BETWEEN ring.west AND ring.east
      AND squared_chord > ring.inner_limit AND squared_chord <= ring.outer_limit
      AND (squared_chord, start_at, event_id) > (${squaredChord}::float8, ${time}::timestamptz, ${id}::uuid)
      AND start_at > ${criteria.startsAfter} AND start_at < ${criteria.startsBefore}
      AND ${criteria.condition}
    ORDER BY squared_chord, start_at, event_id`;
  return sql`
    SELECT ring_page.*
    FROM unnest(
        ${listValues('north')}, ${listValues('south')}, ${listValues('east')}, ${listValues('west')},
        ${listValues('inner')}, ${listValues('outer')}
      ) AS ring (north, south, east, west, inner_limit, outer_limit),
      LATERAL ${limitMatches(criteria, orderedRows, limit)} ring_page`;
}

/** Selects the first `limit` matches after `position`: by distance, then online ones by start. */
export function selectNearestEvents(
  criteria: EventCriteria,
  circle: Circle,
  position: DistancePosition | null,
  limit: number,
): Sql {
  const inPersonEvents = selectInPersonEvents(criteria, circle, position ?? START_POSITION, limit);
  if (!criteria.filters.includeOnline) return sql`(${inPersonEvents} LIMIT ${limit})`;

  const onlinePosition = position?.squaredChord === null ? position : null;
  const onlineEvents = selectSoonestEvents(criteria, onlinePosition, limit, { isOnlineOnly: true });
  return sql`(${inPersonEvents} UNION ALL ${onlineEvents} LIMIT ${limit})`;
}
