import sql, { empty, type Sql } from 'sql-template-tag';

/** The `Teacher` JSON text of the teacher whose user id is the SQL expression `teacherId`. */
export function selectTeacherJson(viewerId: string, teacherId: Sql, distanceKm?: Sql): Sql {
  return sql`(
    SELECT row_to_json(fields)::text FROM (
      SELECT account.id, account.display_name AS "displayName",
        format_photo_url(account.photo_id) AS "photoUrl",
        profile.bio, profile.styles, profile.primary_city AS "primaryCity",
        profile.primary_lat AS "primaryLat", profile.primary_lng AS "primaryLng",
        profile.follower_count AS "followerCount",
        EXISTS (
          SELECT FROM follows WHERE follower_id = ${viewerId} AND teacher_id = account.id
        ) AS following,
        EXISTS (
          SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = account.id
        ) AS blocked
        ${distanceKm ? sql`, ${distanceKm} AS "distanceKm"` : empty}
      FROM teacher_profiles profile JOIN users account ON account.id = profile.user_id
      WHERE profile.user_id = ${teacherId}
    ) fields
  )`;
}
