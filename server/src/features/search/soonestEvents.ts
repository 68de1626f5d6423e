import { EVENT_TYPES } from '@unfurl/contract';
import { addHours } from 'date-fns/addHours';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { TimePosition } from '../../db/paging.ts';
import { limitMatches, type EventCriteria } from './eventCriteria.ts';
import { computeBoundingBox, listGridCells, ONLINE_CELL, selectSquaredChord } from './geometry.ts';
import type { TextQuery } from './textQuery.ts';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const LISTINGS_TABLE = sql`event_listings`;

const WINDOW_END_HOURS = [12, 96];
const TEXT_SCAN_HOURS = 24;

// The word index checks every cell for every candidate, which only pays for a few cells.
const MAX_WORD_INDEX_CELL_COUNT = 64;

interface Scan {
  criteria: EventCriteria;
  /** The cells that contain every match, or null to search everywhere. */
  cells: number[] | null;
  /** The scan returns only rows after this position. */
  start: TimePosition;
  limit: number;
}

function buildRangeCondition({ time, id }: TimePosition, endTime: Date): Sql {
  return sql`(start_at, event_id) > (${time}::timestamptz, ${id}::uuid) AND start_at <= ${endTime}`;
}

function selectFirstMatches({ criteria, limit }: Scan, source: Sql, range: Sql): Sql {
  const squaredChord = criteria.circle ? selectSquaredChord(criteria.circle) : sql`NULL::float8`;
  const orderedRows = sql`
    SELECT event_id, series_id, start_at, ${squaredChord} AS squared_chord FROM ${source}
    WHERE ${range} AND ${criteria.condition}
    ORDER BY start_at, event_id`;
  return limitMatches(criteria, orderedRows, limit);
}

/**
 * Merges a page from each cell, and from each chosen type in it, one time window after another. The
 * windows stop a dense cell with no matches from being read further than the page reaches.
 */
function scanCells(scan: Scan, cells: number[], endTime: Date): Sql {
  const { start, limit, criteria } = scan;
  const boundaries = WINDOW_END_HOURS.map(hours => addHours(start.time, hours)).filter(
    time => time < endTime,
  );
  const hasTypeFilter = criteria.typeIndexes.length < EVENT_TYPES.length;
  const range = sql`cell = scanned_cell ${hasTypeFilter ? sql`AND type_index = scanned_type` : empty}
    AND (start_at, event_id) > (after_time, after_id) AND start_at <= end_time`;
  return sql`(
    SELECT window_page.*
    FROM unnest(
      ${[start.time, ...boundaries]}::timestamptz[],
      ${[start.id, ...boundaries.map(() => MAX_UUID)]}::uuid[],
      ${[...boundaries, endTime]}::timestamptz[]
    ) AS time_window (after_time, after_id, end_time),
    LATERAL (
      SELECT cell_page.*
      FROM unnest(${cells}::int[]) scanned_cell,
        ${hasTypeFilter ? sql`unnest(${criteria.typeIndexes}::int[]) scanned_type,` : empty}
        LATERAL ${selectFirstMatches(scan, LISTINGS_TABLE, range)} cell_page
      ORDER BY start_at, event_id LIMIT ${limit}
    ) window_page
    LIMIT ${limit}
  )`;
}

function scanInStartOrder(scan: Scan, endTime: Date): Sql {
  return scan.cells
    ? scanCells(scan, scan.cells, endTime)
    : selectFirstMatches(scan, LISTINGS_TABLE, buildRangeCondition(scan.start, endTime));
}

function searchWordIndex(scan: Scan, text: TextQuery, start: TimePosition): Sql {
  const { cells, criteria } = scan;
  const { styles, type } = criteria.filters;
  const hasFewCells = cells && cells.length <= MAX_WORD_INDEX_CELL_COUNT;
  // OFFSET 0 hides the order from the planner, which would otherwise scan by start time.
  const indexedRows = sql`(
    SELECT * FROM event_listings
    WHERE ${text.indexCondition}
      ${hasFewCells ? sql`AND ARRAY[cell] && ${cells}` : empty}
      ${styles?.length ? sql`AND styles && ${styles}` : empty}
      ${type?.length ? sql`AND ARRAY[type_index] && ${criteria.typeIndexes}` : empty}
    OFFSET 0
  ) indexed`;
  return selectFirstMatches(scan, indexedRows, buildRangeCondition(start, criteria.startsBefore));
}

/**
 * Common words fill a page from one day's events, and the word index is then never read. If they do
 * not, matches are rare, so the index returns few rows to sort.
 */
function scanThenSearchWordIndex(scan: Scan, text: TextQuery): Sql {
  const { filters, startsBefore } = scan.criteria;
  // The day counts from the moment when the first date has begun in every zone.
  const firstDateTime = filters.from ? Date.parse(`${filters.from}T00:00-12:00`) : 0;
  const scanEnd = addHours(Math.max(scan.start.time.getTime(), firstDateTime), TEXT_SCAN_HOURS);
  if (scanEnd >= startsBefore) return scanInStartOrder(scan, startsBefore);
  return sql`(
    ${scanInStartOrder(scan, scanEnd)}
    UNION ALL
    ${searchWordIndex(scan, text, { time: scanEnd, id: MAX_UUID })}
    LIMIT ${scan.limit}
  )`;
}

function listCircleCells({ circle, filters }: EventCriteria): number[] | null {
  if (!circle) return null;
  const cells = listGridCells(computeBoundingBox(circle));
  return filters.includeOnline ? [...cells, ONLINE_CELL] : cells;
}

/** Selects the first `limit` matches after `position`, by start time. */
export function selectSoonestEvents(
  criteria: EventCriteria,
  position: TimePosition | null,
  limit: number,
  { isOnlineOnly = false } = {},
): Sql {
  const { filters, bounds, text, startsAfter, startsBefore } = criteria;
  const start =
    position && position.time > startsAfter ? position : { time: startsAfter, id: MAX_UUID };
  const cells = isOnlineOnly ? [ONLINE_CELL] : listCircleCells(criteria);
  const scan = { criteria, cells, start, limit };

  // Each of these has an index of its own that is more selective than cells or words.
  if (filters.teacherId || filters.seriesId || bounds) {
    const range = sql`${buildRangeCondition(start, startsBefore)} ${isOnlineOnly ? sql`AND lat IS NULL` : empty}`;
    return selectFirstMatches(scan, LISTINGS_TABLE, range);
  }
  if (!text) return scanInStartOrder(scan, startsBefore);
  return text.isRare ? searchWordIndex(scan, text, start) : scanThenSearchWordIndex(scan, text);
}
