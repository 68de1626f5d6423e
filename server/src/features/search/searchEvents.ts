import {
  MAX_EVENT_COUNT,
  type EventCount,
  type EventFilters,
  type EventSearchQuery,
  type PagedList,
  type YogaEvent,
} from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { parseTimeCursor, selectTimeCursor, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectEventJson } from '../../views/eventJson.ts';
import type { Viewer } from '../../views/viewer.ts';
import { createEventCriteria, type EventCriteria } from './eventCriteria.ts';
import { parseSquaredChord, selectDistanceKm } from './geometry.ts';
import { selectNearestEvents, type DistancePosition } from './nearestEvents.ts';
import { selectSoonestEvents } from './soonestEvents.ts';
import { searchPage, searchWithCorrection } from './textSearch.ts';

const TIME_CURSOR = selectTimeCursor('match.start_at', 'match.event_id');
const DISTANCE_FIELD = sql`${selectDistanceKm(sql`match.squared_chord`)} AS "distanceKm"`;

const KEYSETS = {
  soonest: { order: sql`match.start_at, match.event_id`, cursor: TIME_CURSOR },
  nearest: {
    order: sql`match.squared_chord NULLS LAST, match.start_at, match.event_id`,
    cursor: sql`concat(match.squared_chord, '_', ${TIME_CURSOR})`,
  },
};

function parseDistanceCursor(cursor: string): DistancePosition {
  const [, squaredChord, timeCursor = ''] = /^([^_]*)_(.+)$/.exec(cursor) ?? [];
  return {
    ...parseTimeCursor(timeCursor),
    squaredChord: squaredChord ? parseSquaredChord(squaredChord) : null,
  };
}

function selectMatches(criteria: EventCriteria, limit: number, cursor?: string): Sql {
  const { circle, filters } = criteria;
  return circle && filters.sort === 'nearest'
    ? selectNearestEvents(criteria, circle, cursor ? parseDistanceCursor(cursor) : null, limit)
    : selectSoonestEvents(criteria, cursor ? parseTimeCursor(cursor) : null, limit);
}

export function searchEvents(
  db: Queryable,
  viewer: Viewer,
  query: EventSearchQuery,
): Promise<JsonText<PagedList<YogaEvent>>> {
  const keyset = KEYSETS[query.sort];
  return searchPage(db, query, (text, cursor) => {
    const criteria = createEventCriteria(viewer, query, text);
    const distanceField = criteria.circle ? DISTANCE_FIELD : undefined;
    return db.query<PageRow>(sql`
      SELECT ${selectEventJson(viewer, sql`match.event_id`, distanceField)} AS json,
        ${keyset.cursor} AS cursor
      FROM ${selectMatches(criteria, query.limit + 1, cursor)} match
      ORDER BY ${keyset.order}`);
  });
}

export async function countEvents(
  db: Queryable,
  viewer: Viewer,
  filters: EventFilters,
): Promise<EventCount> {
  const { rows } = await searchWithCorrection(db, filters.q, text => {
    const matches = selectSoonestEvents(
      createEventCriteria(viewer, filters, text),
      null,
      MAX_EVENT_COUNT + 1,
    );
    return db.query<{ count: number }>(sql`
      SELECT count(*)::int AS count FROM ${matches} match HAVING count(*) > 0`);
  });
  const count = rows[0]?.count ?? 0;
  return { count: Math.min(count, MAX_EVENT_COUNT), capped: count > MAX_EVENT_COUNT };
}
