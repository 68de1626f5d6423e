import type { YogaEvent } from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { selectEventJson } from '../../views/eventJson.ts';
import type { Viewer } from '../../views/viewer.ts';

export interface CalendarEntry {
  event: YogaEvent;
  isCancelled: boolean;
  /** Rises with each edit of the event, and each time the viewer cancels or books it again. */
  sequence: number;
  revisedAt: Date;
}

/** Lists the events that the viewer teaches or ever had confirmed. `filter` reads `target`. */
export function listCalendarEntries(
  db: Queryable,
  viewer: Viewer,
  filter: Sql,
): Promise<CalendarEntry[]> {
  return db.query<CalendarEntry>(sql`
    SELECT ${selectEventJson(viewer, sql`target.id`)}::json AS event,
      target.status = 'cancelled' OR NOT entry.is_attending AS "isCancelled",
      (target.revision + entry.transition_count)::int AS sequence,
      greatest(target.updated_at, entry.changed_at) AS "revisedAt"
    FROM (
      SELECT event_id, bool_or(status = 'confirmed') AS is_attending,
        count(*) - 1 + count(ended_at) AS transition_count,
        max(greatest(created_at, ended_at)) AS changed_at
      FROM bookings
      WHERE student_id = ${viewer.userId} AND status IN ('confirmed', 'cancelled', 'refunded')
      GROUP BY event_id
      UNION ALL
      SELECT id, true, 0, NULL FROM events
      WHERE teacher_id = ${viewer.userId} AND published_at IS NOT NULL
    ) entry
    JOIN events target ON target.id = entry.event_id
    WHERE ${filter}
    ORDER BY target.start_at, target.id`);
}
