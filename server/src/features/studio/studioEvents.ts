import type {
  PagedList,
  StudioEventGroup,
  StudioEventsQuery,
  StudioSummary,
  YogaEvent,
} from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { filterByPeriod } from '../../db/eventPeriods.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectEventJson } from '../../views/eventJson.ts';
import type { Viewer } from '../../views/viewer.ts';

const TIME_COLUMNS: [string, string] = ['own.start_at', 'own.end_at'];

function filterByGroup(group: StudioEventGroup, now: Date): Sql {
  if (group === 'draft') {
    return sql`own.status = 'draft' AND NOT EXISTS (
      SELECT FROM events earlier
      WHERE earlier.series_id = own.series_id AND earlier.start_at < own.start_at
        AND earlier.status = 'draft'
    )`;
  }
  const period = group === 'past' ? 'past' : 'upcoming';
  return sql`own.published_at IS NOT NULL AND ${filterByPeriod(TIME_COLUMNS, period, now)}`;
}

export async function listStudioEvents(
  db: Queryable,
  viewer: Viewer,
  { group, cursor, limit }: StudioEventsQuery,
): Promise<JsonText<PagedList<YogaEvent>>> {
  const keyset = createTimeKeyset(
    ['own.start_at', 'own.id'],
    group === 'past' ? 'DESC' : 'ASC',
    cursor,
  );
  const rows = await db.query<PageRow>(sql`
    SELECT ${selectEventJson(viewer, sql`own.id`)} AS json, ${keyset.cursor} AS cursor
    FROM events own
    WHERE own.teacher_id = ${viewer.userId} AND ${filterByGroup(group, viewer.now)} ${keyset.filter}
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}

export function getStudioSummary(db: Queryable, viewer: Viewer): Promise<StudioSummary> {
  const nextEventId = sql`(SELECT id FROM upcoming ORDER BY start_at, id LIMIT 1)`;
  return db.queryOne<StudioSummary>(sql`
    WITH upcoming AS (
      SELECT own.id, own.start_at, confirmed_count
      FROM events own JOIN event_seats ON event_id = own.id
      WHERE own.teacher_id = ${viewer.userId} AND own.status = 'published'
        AND ${filterByPeriod(TIME_COLUMNS, 'upcoming', viewer.now)}
    )
    SELECT ${selectEventJson(viewer, nextEventId)}::json AS "nextEvent",
      (SELECT follower_count FROM teacher_profiles WHERE user_id = ${viewer.userId}) AS "followerCount",
      (SELECT count(*)::int FROM messages WHERE author_id = ${viewer.userId}) AS "messageCount",
      count(*)::int AS "upcomingEventCount",
      coalesce(sum(confirmed_count), 0)::int AS "upcomingBookingCount"
    FROM upcoming`);
}
