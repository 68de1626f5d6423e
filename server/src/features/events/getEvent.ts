import type { YogaEvent } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import { JsonText } from '../../http/jsonText.ts';
import { selectEventJson } from '../../views/eventJson.ts';
import type { Viewer } from '../../views/viewer.ts';

/** An event that was never published is visible only to its teacher. */
export async function getEvent(
  db: Queryable,
  viewer: Viewer,
  eventId: string,
): Promise<JsonText<YogaEvent>> {
  const earlierRefundsField = sql`ARRAY(
    SELECT render_refund_json(booking) FROM (
      SELECT booking FROM bookings booking
      WHERE student_id = ${viewer.userId} AND event_start_at = target.start_at AND event_id = target.id
      ORDER BY sequence DESC OFFSET 1
    ) earlier
    WHERE (SELECT is_open FROM refunds WHERE booking_id = (booking).id)
  ) AS "earlierRefunds"`;
  const [row] = await db.query<{ json: string }>(sql`
    SELECT ${selectEventJson(viewer, sql`target.id`, earlierRefundsField)} AS json FROM events target
    WHERE target.id = ${eventId}
      AND (target.published_at IS NOT NULL OR target.teacher_id = ${viewer.userId})`);
  if (!row) throw createNotFoundError('event');
  return new JsonText(row.json);
}
