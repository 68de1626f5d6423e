import sql, { empty, type Sql } from 'sql-template-tag';
import { selectPersonJson } from './personJson.ts';
import type { Viewer } from './viewer.ts';

/**
 * The `YogaEvent` JSON text of the event whose id is the SQL expression `eventId`. This is the only
 * code that decides who receives an event's link, private address and exact point. The caller
 * decides whether the viewer may see the event at all. `extraField` is `expression AS "name"`.
 */
export function selectEventJson(viewer: Viewer, eventId: Sql, extraField?: Sql): Sql {
  return sql`(
    SELECT concat(event.json_prefix, ',', right(row_to_json(fields)::text, -1))
    FROM events event
    JOIN event_seats seats ON seats.event_id = event.id
    LEFT JOIN LATERAL (
      SELECT booking.status, booking.end_reason, get_booking_json(booking, ${viewer.now}) AS json
      FROM bookings booking
      WHERE booking.student_id = ${viewer.userId}
        AND booking.event_start_at = event.start_at AND booking.event_id = event.id
      ORDER BY booking.sequence DESC LIMIT 1
    ) my_booking ON true,
    LATERAL (SELECT event.teacher_id = ${viewer.userId} AS is_teacher) role,
    LATERAL (SELECT role.is_teacher OR my_booking.status = 'confirmed' AS is_granted) access,
    LATERAL (
      SELECT event.description, format_photo_url(event.photo_id) AS "imageUrl",
        (SELECT ${selectPersonJson('teacher')} FROM users teacher
         WHERE teacher.id = event.teacher_id) AS teacher,
        seats.confirmed_count AS "bookedCount",
        count_seats_left(seats, ${viewer.now}) AS "placesLeft",
        CASE WHEN access.is_granted OR NOT event.address_private THEN event.address END AS address,
        CASE WHEN access.is_granted THEN event.lat ELSE event.public_lat END AS lat,
        CASE WHEN access.is_granted THEN event.lng ELSE event.public_lng END AS lng,
        CASE WHEN access.is_granted THEN event.online_url END AS "onlineUrl",
        CASE WHEN role.is_teacher OR my_booking.end_reason = 'event_cancelled'
          THEN event.cancellation_note END AS "cancellationNote",
        my_booking.json AS "myBooking"
        ${extraField ? sql`, ${extraField}` : empty}
    ) fields
    WHERE event.id = ${eventId}
  )`;
}
