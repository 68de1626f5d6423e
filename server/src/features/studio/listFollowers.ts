import type { Follower, PagedList, PageQuery } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';

export async function listFollowers(
  db: Queryable,
  teacherId: string,
  { cursor, limit }: PageQuery,
): Promise<JsonText<PagedList<Follower>>> {
  const keyset = createTimeKeyset(['follow.created_at', 'follow.follower_id'], 'DESC', cursor);
  const rows = await db.query<PageRow>(sql`
    SELECT ${keyset.cursor} AS cursor, (
      SELECT json_build_object(
        'id', id, 'displayName', display_name, 'photoUrl', format_photo_url(photo_id),
        'followedAt', format_instant(follow.created_at),
        'isTeacher', EXISTS (SELECT FROM teacher_profiles WHERE user_id = users.id AND is_active)
      )::text
      FROM users WHERE id = follow.follower_id
    ) AS json
    FROM follows follow WHERE follow.teacher_id = ${teacherId} ${keyset.filter}
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}
