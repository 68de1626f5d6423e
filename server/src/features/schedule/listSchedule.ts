import type { PagedList, ScheduleItem, ScheduleQuery } from '@unfurl/contract';
import sql, { join } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { filterByPeriod } from '../../db/eventPeriods.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectEventJson } from '../../views/eventJson.ts';
import type { Viewer } from '../../views/viewer.ts';
import { ENTRY_TIME_COLUMNS, listEntrySources } from './scheduleEntries.ts';

const MY_BOOKING_KEY = '"myBooking":';

/** `booking` equals the event's last field, `myBooking`. Copying it avoids serialising it twice. */
function toScheduleRow({ json: eventJson, cursor }: PageRow): PageRow {
  const bookingStart = eventJson.lastIndexOf(MY_BOOKING_KEY) + MY_BOOKING_KEY.length;
  return { json: `{"event":${eventJson},"booking":${eventJson.slice(bookingStart, -1)}}`, cursor };
}

export async function listSchedule(
  db: Queryable,
  viewer: Viewer,
  { when, cursor, limit }: ScheduleQuery,
): Promise<JsonText<PagedList<ScheduleItem>>> {
  const direction = when === 'past' ? 'DESC' : 'ASC';
  const keyset = createTimeKeyset(['entry.start_at', 'entry.event_id'], direction, cursor);
  // Each source is limited by itself, so that it reads only one page from its index.
  const sourcePages = listEntrySources(viewer, { includeEnded: true }).map(
    source => sql`(
      SELECT * FROM (${source}) entry
      WHERE ${filterByPeriod(ENTRY_TIME_COLUMNS, when, viewer.now)} ${keyset.filter}
      ORDER BY ${keyset.order} LIMIT ${limit + 1}
    )`,
  );
  const rows = await db.query<PageRow>(sql`
    SELECT ${selectEventJson(viewer, sql`entry.event_id`)} AS json, ${keyset.cursor} AS cursor
    FROM (${join(sourcePages, ' UNION ALL ')}) entry
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows.map(toScheduleRow), limit);
}
