import sql, { empty, type Sql } from 'sql-template-tag';
import type { TimePosition } from '../../db/paging.ts';
import { limitMatches, type EventCriteria } from './eventCriteria.ts';
import { computeBoundingBox, listGridCells, ONLINE_CELL, selectSquaredChord } from './geometry.ts';
import type { TextQuery } from './textQuery.ts';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

// How many listings per cell a text search reads in start order before it uses the word index.
const TEXT_SCAN_ROW_COUNT = 1000;
// The word index checks every cell for every candidate, which only pays for a few cells.
const MAX_WORD_INDEX_CELL_COUNT = 64;

interface Scan {
  criteria: EventCriteria;
  /** The cells that contain every match, or null to search everywhere. */
  cells: number[] | null;
  /** The condition for rows after the cursor. */
  keyset: Sql;
  limit: number;
}

function selectFirstMatches({ criteria, keyset, limit }: Scan, source: Sql, range: Sql): Sql {
  const squaredChord = criteria.circle ? selectSquaredChord(criteria.circle) : sql`NULL::float8`;
  const orderedRows = sql`
    SELECT event_id, series_id, start_at, ${squaredChord} AS squared_chord FROM ${source}
    WHERE ${keyset} AND ${range} AND ${criteria.condition}
    ORDER BY start_at, event_id`;
  return limitMatches(criteria, orderedRows, limit);
}

/** Takes a page from each cell and merges them. */
function scanInStartOrder(scan: Scan, startsBefore: Sql): Sql {
  const table = sql`event_listings`;
  if (!scan.cells) return selectFirstMatches(scan, table, sql`start_at < ${startsBefore}`);

  const range = sql`cell = scanned_cell AND start_at < ${startsBefore}`;
  return sql`(
    SELECT cell_page.*
    FROM unnest(${scan.cells}::int[]) scanned_cell,
      LATERAL ${selectFirstMatches(scan, table, range)} cell_page
    ORDER BY start_at, event_id LIMIT ${scan.limit}
  )`;
}

/** The start time at which the busiest cell reaches `TEXT_SCAN_ROW_COUNT`, or NULL if none does. */
function selectScanBoundary({ cells, keyset }: Scan): Sql {
  const boundaryRow = sql`(
    SELECT start_at FROM event_listings WHERE ${keyset} ${cells ? sql`AND cell = scanned_cell` : empty}
    ORDER BY start_at, event_id OFFSET ${TEXT_SCAN_ROW_COUNT} LIMIT 1
  )`;
  return cells
    ? sql`(SELECT min(${boundaryRow}) FROM unnest(${cells}::int[]) scanned_cell)`
    : boundaryRow;
}

/**
 * Common words fill a page within a short scan, and the word index is then never read. If they do
 * not, the words are rare, so the index returns few rows to sort.
 */
function scanThenSearchWordIndex(scan: Scan, text: TextQuery): Sql {
  const { cells, criteria } = scan;
  const hasFewCells = cells && cells.length <= MAX_WORD_INDEX_CELL_COUNT;
  const indexedRows = sql`(
    SELECT * FROM event_listings
    WHERE ${text.indexCondition} ${hasFewCells ? sql`AND ARRAY[cell] && ${cells}::int[]` : empty}
      AND (TABLE boundary) < ${criteria.startsBefore}
    OFFSET 0
  ) indexed`;
  return sql`(
    WITH boundary AS (SELECT least(${selectScanBoundary(scan)}, ${criteria.startsBefore}))
    ${scanInStartOrder(scan, sql`(TABLE boundary)`)}
    UNION ALL
    ${selectFirstMatches(scan, indexedRows, sql`start_at >= (TABLE boundary)`)}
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
  const { time, id } =
    position && position.time > startsAfter ? position : { time: startsAfter, id: MAX_UUID };
  const keyset = sql`(start_at, event_id) > (${time}::timestamptz, ${id}::uuid)`;
  const cells = isOnlineOnly ? [ONLINE_CELL] : listCircleCells(criteria);
  const scan = { criteria, cells, keyset, limit };

  // Each of these has an index of its own that is more selective than cells or words.
  if (filters.teacherId || filters.seriesId || bounds) {
    const range = isOnlineOnly ? sql`lat IS NULL` : sql`true`;
    return selectFirstMatches(scan, sql`event_listings`, range);
  }
  return text ? scanThenSearchWordIndex(scan, text) : scanInStartOrder(scan, sql`${startsBefore}`);
}
