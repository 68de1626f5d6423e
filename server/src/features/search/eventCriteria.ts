import { EVENT_TYPES, type EventFilters, type GeoBounds } from '@unfurl/contract';
import sql, { join, type Sql } from 'sql-template-tag';
import { addCalendarDays, getStartOfDate, parseTimeZone } from '../../utils/timeZones.ts';
import type { Viewer } from '../../views/viewer.ts';
import {
  buildBoundsCondition,
  buildCircleCondition,
  getCircle,
  ONLINE_CELL,
  type Circle,
} from './geometry.ts';
import { buildStyleCondition, buildUnblockedCondition } from './listingConditions.ts';
import type { TextQuery } from './textQuery.ts';

// Outside the range of valid input, so they stand for an open end.
const MIN_DATE = '1999-01-01';
const MAX_DATE = '2201-01-01';

/** What a search asks for, in the form that the queries over `event_listings` need. */
export interface EventCriteria {
  filters: EventFilters;
  circle: Circle | null;
  bounds: GeoBounds | null;
  text: TextQuery | null;
  typeIndexes: number[];
  /** Every match starts after this instant. */
  startsAfter: Date;
  /** Every match starts before this instant. */
  startsBefore: Date;
  /** Every filter but the two instants, on the unqualified columns of the listing in scope. */
  condition: Sql;
}

function getBounds({ north, south, east, west }: EventFilters): GeoBounds | null {
  // The schema accepts only all four edges or none.
  return north === undefined ? null : ({ north, south, east, west } as GeoBounds);
}

function buildDateCondition(from: string, to: string, zone: string): Sql {
  return sql`CASE WHEN cell = ${ONLINE_CELL}
    THEN start_at >= ${getStartOfDate(from, zone)}
      AND start_at < ${getStartOfDate(addCalendarDays(to, 1), zone)}
    ELSE local_date BETWEEN ${from} AND ${to} END`;
}

export function createEventCriteria(
  viewer: Viewer,
  filters: EventFilters,
  text: TextQuery | null,
): EventCriteria {
  const { from = MIN_DATE, to = MAX_DATE } = filters;
  const zone = parseTimeZone(filters.tz, 'tz');
  const circle = getCircle(filters);
  const bounds = getBounds(filters);
  // The position index starts with the type, so a search for any type lists them all.
  const types = filters.type?.length ? filters.type : EVENT_TYPES;
  const typeIndexes = types.map(type => EVENT_TYPES.indexOf(type));

  const conditions = [
    buildStyleCondition(filters.styles),
    sql`type_index = ANY (${typeIndexes})`,
    buildUnblockedCondition(viewer.userId),
  ];
  if (text) conditions.push(text.filterCondition);
  if (filters.from || filters.to) conditions.push(buildDateCondition(from, to, zone));
  if (!filters.includeOnline) conditions.push(sql`cell <> ${ONLINE_CELL}`);
  if (circle) conditions.push(sql`(cell = ${ONLINE_CELL} OR ${buildCircleCondition(circle)})`);
  if (bounds) conditions.push(buildBoundsCondition(bounds));
  if (filters.teacherId) conditions.push(sql`teacher_id = ${filters.teacherId}`);
  if (filters.seriesId) conditions.push(sql`series_id = ${filters.seriesId}`);

  // A date begins first at UTC+14 and ends last at UTC-12.
  const startsAfter = new Date(
    Math.max(viewer.now.getTime(), Date.parse(`${from}T00:00+14:00`) - 1),
  );
  const startsBefore = new Date(`${to}T24:00-12:00`);
  const condition = join(conditions, ' AND ');
  return { filters, circle, bounds, text, typeIndexes, startsAfter, startsBefore, condition };
}

/**
 * Takes the first `limit` rows of `orderedRows`. Where a weekly series would flood the list, it
 * keeps only the series' next matching date.
 */
export function limitMatches(criteria: EventCriteria, orderedRows: Sql, limit: number): Sql {
  const { filters, text, bounds } = criteria;
  const collapsesSeries = !filters.seriesId && (text || bounds || filters.sort === 'nearest');
  if (!collapsesSeries) return sql`(${orderedRows} LIMIT ${limit})`;

  // OFFSET 0 keeps the series lookup above the sort, so it runs only until the page is full.
  return sql`(
    SELECT * FROM (${orderedRows} OFFSET 0) candidate
    WHERE candidate.series_id IS NULL OR candidate.event_id = (
      SELECT event_id FROM event_listings
      WHERE series_id = candidate.series_id AND start_at > ${criteria.startsAfter}
        AND (${criteria.condition}) IS TRUE
      ORDER BY start_at, event_id LIMIT 1
    )
    LIMIT ${limit}
  )`;
}
