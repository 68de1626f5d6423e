import sql, { type Sql } from 'sql-template-tag';
import { IS_ACTIVE_FOLLOW } from '../views/messageJson.ts';

/**
 * Selects the active follows from `userIds` to the teachers in the SQL array `teacherIds`.
 * `OFFSET 0` makes PostgreSQL start from the users, so a teacher's follower count costs nothing.
 */
export function selectConnectedFollows(userIds: string[], teacherIds: Sql): Sql {
  return sql`
    SELECT follow.* FROM unnest(${userIds}::uuid[]) AS connected_id, LATERAL (
      SELECT follower_id, teacher_id FROM follows WHERE follower_id = connected_id OFFSET 0
    ) follow
    WHERE follow.teacher_id = ANY (${teacherIds}) AND ${IS_ACTIVE_FOLLOW}`;
}
