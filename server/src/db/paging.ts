import { isUuid, type PagedList } from '@unfurl/contract';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { createFieldError } from '../http/httpError.ts';
import { JsonText } from '../http/jsonText.ts';

/** One row of a list query: the item's JSON text and the cursor that continues after it. */
export interface PageRow {
  json: string;
  cursor: string;
}

/** The SQL fragments of keyset pagination over a timestamp with a uuid as the tie-breaker. */
export interface Keyset {
  /** The expression for `PageRow.cursor`. */
  cursor: Sql;
  /** An `AND …` condition; empty on the first page. */
  filter: Sql;
  /** The expressions for `ORDER BY`. */
  order: Sql;
}

export interface TimePosition {
  time: Date;
  id: string;
}

export function createCursorError(): Error {
  return createFieldError('cursor', 'This is not a cursor from this list');
}

export function parseTimeCursor(cursor: string): TimePosition {
  const [, epochMs, id] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  if (!isUuid(id)) throw createCursorError();
  return { time: new Date(Number(epochMs)), id };
}

/** The cursor that `parseTimeCursor` reads. The columns are SQL source text, never input. */
export function selectTimeCursor(timeColumn: string, idColumn: string): Sql {
  return raw(`(date_part('epoch', ${timeColumn}) * 1000)::bigint || '_' || ${idColumn}`);
}

/** `timeColumn` and `idColumn` are SQL source text, never input. */
export function createTimeKeyset(
  [timeColumn, idColumn]: [string, string],
  direction: 'ASC' | 'DESC',
  cursor: string | undefined,
): Keyset {
  const position = cursor ? parseTimeCursor(cursor) : null;
  const comparison = raw(`(${timeColumn}, ${idColumn}) ${direction === 'ASC' ? '>' : '<'}`);
  return {
    cursor: selectTimeCursor(timeColumn, idColumn),
    filter: position
      ? sql`AND ${comparison} (${position.time}::timestamptz, ${position.id}::uuid)`
      : empty,
    order: raw(`${timeColumn} ${direction}, ${idColumn} ${direction}`),
  };
}

/** `rows` comes from a query with `LIMIT limit + 1`; the extra row shows that a next page exists. */
export function buildPage<Item>(rows: PageRow[], limit: number): JsonText<PagedList<Item>> {
  const pageRows = rows.slice(0, limit);
  const items = pageRows.map(row => row.json).join(',');
  const nextCursor = rows.length > limit ? pageRows.at(-1)?.cursor : null;
  return new JsonText(`{"items":[${items}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
