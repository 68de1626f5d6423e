import sql, { type Sql } from 'sql-template-tag';
import { selectPersonJson } from './personJson.ts';

/** The `Message` JSON text of the message whose id is the SQL expression `messageId`. */
export function selectMessageJson(messageId: Sql): Sql {
  return sql`(
    SELECT row_to_json(fields)::text FROM (
      SELECT source.id, source.author_id AS "authorId", ${selectPersonJson('author')} AS author,
        source.audience, source.event_id AS "eventId",
        (SELECT title FROM events WHERE id = source.event_id) AS "eventTitle",
        source.text, format_photo_url(source.photo_id) AS "imageUrl",
        format_instant(source.created_at) AS "createdAt"
      FROM messages source JOIN users author ON author.id = source.author_id
      WHERE source.id = ${messageId}
    ) fields
  )`;
}

/** A condition on the `follows` row aliased `follow`: the follower receives the teacher's posts. */
export const IS_ACTIVE_FOLLOW = sql`(
  (SELECT is_active FROM teacher_profiles WHERE user_id = follow.teacher_id)
  AND NOT (SELECT EXISTS (
    SELECT FROM blocks WHERE blocker_id = follow.follower_id AND blocked_id = follow.teacher_id
  ))
)`;

/** A condition on the `messages` row aliased `message`: the user `viewerId` may read it. */
export function selectIsMessageVisible(viewerId: string | Sql): Sql {
  return sql`CASE
    WHEN message.author_id = ${viewerId} THEN true
    WHEN message.audience = 'event' THEN EXISTS (
      SELECT FROM bookings
      WHERE event_id = message.event_id AND student_id = ${viewerId} AND status = 'confirmed'
    )
    ELSE EXISTS (
      SELECT FROM follows follow
      WHERE follow.follower_id = ${viewerId} AND follow.teacher_id = message.author_id
        AND ${IS_ACTIVE_FOLLOW}
    )
  END`;
}
