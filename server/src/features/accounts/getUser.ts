import type { User } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createUnauthenticatedError } from '../../http/httpError.ts';

export async function getUser(db: Queryable, userId: string): Promise<User> {
  const [user] = await db.query<User>(sql`
    SELECT id, email, display_name AS "displayName", format_photo_url(photo_id) AS "photoUrl",
      home_name AS "homeName", home_lat AS "homeLat", home_lng AS "homeLng", users.styles,
      teacher."userId" IS NOT NULL AS "isTeacher", to_json(teacher) AS teacher,
      format_instant(created_at) AS "createdAt"
    FROM users
    LEFT JOIN (
      SELECT user_id AS "userId", bio, styles, primary_city AS "primaryCity",
        primary_lat AS "primaryLat", primary_lng AS "primaryLng",
        payout_account_id AS "payoutAccountId", payout_status AS "payoutStatus",
        follower_count AS "followerCount"
      FROM teacher_profiles WHERE is_active
    ) teacher ON teacher."userId" = users.id
    WHERE id = ${userId}`);
  if (!user) throw createUnauthenticatedError();
  return user;
}
