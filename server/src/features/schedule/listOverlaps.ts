import type { PagedList, PageQuery, YogaEvent } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { filterByPeriod } from '../../db/eventPeriods.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectEventJson } from '../../views/eventJson.ts';
import type { Viewer } from '../../views/viewer.ts';
import { getEvent } from '../events/getEvent.ts';
import { ENTRY_TIME_COLUMNS, selectActiveEntries } from './scheduleEntries.ts';

/** Lists the viewer's other booked or taught events that share any time with this one. */
export async function listOverlaps(
  db: Queryable,
  viewer: Viewer,
  eventId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonText<PagedList<YogaEvent>>> {
  const { startAt, endAt } = (await getEvent(db, viewer, eventId)).parse();
  const keyset = createTimeKeyset(['entry.start_at', 'entry.event_id'], 'ASC', cursor);
  const endsAfterStart = filterByPeriod(ENTRY_TIME_COLUMNS, 'upcoming', new Date(startAt));
  const rows = await db.query<PageRow>(sql`
    SELECT ${selectEventJson(viewer, sql`entry.event_id`)} AS json, ${keyset.cursor} AS cursor
    FROM ${selectActiveEntries(viewer)} entry
    WHERE ${endsAfterStart} AND entry.start_at < ${endAt} AND entry.event_id <> ${eventId}
      ${keyset.filter}
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}
