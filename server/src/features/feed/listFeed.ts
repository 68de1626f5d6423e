import type { FeedItem, PagedList, PageQuery } from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, createTimeKeyset, type Keyset, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectEventJson } from '../../views/eventJson.ts';
import { IS_ACTIVE_FOLLOW, selectMessageJson } from '../../views/messageJson.ts';
import type { Viewer } from '../../views/viewer.ts';

/**
 * The newest `rowCount` entries come from at most `rowCount` teachers, so the query reads one entry
 * of every followed teacher and a whole page only from those whose entry is among the newest.
 * `OFFSET 0` makes PostgreSQL sort first and test IS_ACTIVE_FOLLOW only until it has enough rows.
 */
function selectFollowedEntries(viewer: Viewer, keyset: Keyset, rowCount: number): Sql {
  const teacherEntries = sql`
    SELECT entry.posted_at, entry.id, entry.kind FROM feed_entries entry
    WHERE entry.teacher_id = follow.teacher_id AND entry.visible_until > ${viewer.now}
      ${keyset.filter}
    ORDER BY ${keyset.order}`;
  return sql`
    SELECT entry.* FROM (
      SELECT follow.teacher_id FROM (
        SELECT follow.follower_id, follow.teacher_id, entry.posted_at, entry.id
        FROM follows follow, LATERAL (${teacherEntries} LIMIT 1) entry
        WHERE follow.follower_id = ${viewer.userId}
        ORDER BY ${keyset.order} OFFSET 0
      ) follow
      WHERE ${IS_ACTIVE_FOLLOW}
      ORDER BY follow.posted_at DESC, follow.id DESC LIMIT ${rowCount}
    ) follow, LATERAL (${teacherEntries} LIMIT ${rowCount}) entry`;
}

/** Messages about a booked event do not depend on following, blocking or teacher mode. */
function selectAttendeeEntries(viewer: Viewer, keyset: Keyset, rowCount: number): Sql {
  return sql`
    SELECT entry.* FROM bookings booking, LATERAL (
      SELECT * FROM (
        SELECT created_at AS posted_at, id, 'message' AS kind
        FROM messages WHERE event_id = booking.event_id
      ) entry
      WHERE true ${keyset.filter}
      ORDER BY ${keyset.order} LIMIT ${rowCount}
    ) entry
    WHERE booking.student_id = ${viewer.userId} AND booking.status = 'confirmed'`;
}

export async function listFeed(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<JsonText<PagedList<FeedItem>>> {
  const keyset = createTimeKeyset(['entry.posted_at', 'entry.id'], 'DESC', cursor);
  const rowCount = limit + 1;
  const eventId = sql`CASE entry.kind WHEN 'event' THEN entry.id ELSE (
    SELECT id FROM events
    WHERE series_id = entry.id AND start_at > ${viewer.now} AND status = 'published'
    ORDER BY start_at, id LIMIT 1
  ) END`;
  const rows = await db.query<PageRow>(sql`
    SELECT ${keyset.cursor} AS cursor,
      CASE entry.kind
        WHEN 'message' THEN '{"kind":"message","message":' || ${selectMessageJson(sql`entry.id`)}
        ELSE '{"kind":"event","event":' || ${selectEventJson(viewer, eventId)}
      END || '}' AS json
    FROM (
      SELECT * FROM (
        ${selectFollowedEntries(viewer, keyset, rowCount)}
        UNION ALL
        ${selectAttendeeEntries(viewer, keyset, rowCount)}
      ) entry
      ORDER BY ${keyset.order} LIMIT ${rowCount}
    ) entry
    ORDER BY ${keyset.order}`);
  return buildPage(rows, limit);
}
