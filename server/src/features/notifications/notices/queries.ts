import type { YogaEvent } from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Infrastructure } from '../../../context.ts';
import { selectEventJson } from '../../../views/eventJson.ts';
import { IS_ACTIVE_FOLLOW } from '../../../views/messageJson.ts';
import { createViewer } from '../../../views/viewer.ts';
import { ANONYMOUS_USER_ID } from '../../accounts/anonymousUser.ts';

/** Returns the event as `userId` sees it. Without `userId` it has no link or private address. */
export async function findEvent(
  context: Infrastructure,
  eventId: string,
  userId = ANONYMOUS_USER_ID,
): Promise<YogaEvent | null> {
  const { event } = await context.db.queryOne<{ event: YogaEvent | null }>(sql`
    SELECT ${selectEventJson(createViewer(context, userId), sql`${eventId}`)}::json AS event`);
  return event;
}

export function selectStudentIds(bookingIds: string[]): Sql {
  return sql`SELECT student_id FROM bookings WHERE id = ANY (${bookingIds})`;
}

export function selectConfirmedStudentIds(bookingIds: string[]): Sql {
  return sql`${selectStudentIds(bookingIds)} AND status = 'confirmed'`;
}

export function selectFollowerIds(teacherId: string): Sql {
  return sql`
    SELECT follower_id FROM follows follow WHERE teacher_id = ${teacherId} AND ${IS_ACTIVE_FOLLOW}`;
}
