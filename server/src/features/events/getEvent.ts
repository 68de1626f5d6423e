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
  const [row] = await db.query<{ json: string }>(sql`
    SELECT ${selectEventJson(viewer, sql`target.id`)} AS json FROM events target
    WHERE target.id = ${eventId}
      AND (target.published_at IS NOT NULL OR target.teacher_id = ${viewer.userId})`);
  if (!row) throw createNotFoundError('event');
  return new JsonText(row.json);
}
