import type { PagedList, PageQuery, Teacher } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { lockUserPair } from '../../db/locks.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import { createFieldError, createNotFoundError, HttpError } from '../../http/httpError.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectTeacherJson } from '../../views/teacherJson.ts';

export async function followTeacher(
  { db, clock }: Infrastructure,
  followerId: string,
  teacherId: string,
): Promise<void> {
  if (followerId === teacherId) throw createFieldError('teacherId', 'You cannot follow yourself');

  await db.runTransaction(async transaction => {
    const bothExist = await lockUserPair(transaction, [followerId, teacherId]);
    const [teacher] = await transaction.query<{ isBlocked: boolean }>(sql`
      SELECT EXISTS (
        SELECT FROM blocks
        WHERE (blocker_id = ${followerId} AND blocked_id = user_id)
          OR (blocker_id = user_id AND blocked_id = ${followerId})
      ) AS "isBlocked"
      FROM teacher_profiles WHERE user_id = ${teacherId} AND is_active FOR KEY SHARE`);
    if (!bothExist || !teacher) throw createNotFoundError('teacher');
    if (teacher.isBlocked) throw new HttpError('forbidden', 'You cannot follow this teacher.');

    await transaction.query(sql`
      INSERT INTO follows (follower_id, teacher_id, created_at)
      VALUES (${followerId}, ${teacherId}, ${clock.now()}) ON CONFLICT DO NOTHING`);
  });
}

export async function unfollowTeacher(
  db: Queryable,
  followerId: string,
  teacherId: string,
): Promise<void> {
  await db.query(sql`
    DELETE FROM follows WHERE follower_id = ${followerId} AND teacher_id = ${teacherId}`);
}

/** Lists the most recently followed teacher first. */
export async function listFollowedTeachers(
  db: Queryable,
  followerId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonText<PagedList<Teacher>>> {
  const keyset = createTimeKeyset(['follow.created_at', 'follow.teacher_id'], 'DESC', cursor);
  const rows = await db.query<PageRow>(sql`
    SELECT ${selectTeacherJson(followerId, sql`follow.teacher_id`)} AS json, ${keyset.cursor} AS cursor
    FROM follows follow JOIN teacher_profiles ON user_id = follow.teacher_id AND is_active
    WHERE follow.follower_id = ${followerId} ${keyset.filter}
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}
