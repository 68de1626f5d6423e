import type { EventUpdatedFrame } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../context.ts';
import { listUserIds, sendFrame, type Connection } from './connection.ts';
import { selectConnectedFollows } from './followers.ts';

interface EventUpdate {
  fields: Omit<EventUpdatedFrame, 'type' | 'following' | 'myBooking'>;
  /** Only connected users. */
  followerIds: string[];
  /** The most recent booking of each student, by user id. */
  bookings: Record<string, EventUpdatedFrame['myBooking']> | null;
}

function listEventUpdates(
  { db, clock }: Infrastructure,
  eventIds: string[],
  userIds: string[],
): Promise<EventUpdate[]> {
  const teacherIds = sql`ARRAY(SELECT DISTINCT teacher_id FROM events WHERE id = ANY (${eventIds}))`;
  // json_object_agg keeps duplicate keys, and JSON.parse takes the last of them.
  return db.query<EventUpdate>(sql`
    WITH connected_follows AS MATERIALIZED (${selectConnectedFollows(userIds, teacherIds)})
    SELECT
      json_build_object(
        'eventId', event.id, 'teacherId', event.teacher_id, 'seriesId', event.series_id,
        'status', event.status, 'publishedAt', format_instant(event.published_at),
        'updatedAt', format_instant(event.updated_at), 'bookedCount', seats.confirmed_count,
        'placesLeft', count_seats_left(seats, ${clock.now()})
      ) AS fields,
      to_json(ARRAY(
        SELECT follower_id FROM connected_follows WHERE teacher_id = event.teacher_id
      )) AS "followerIds",
      (
        SELECT json_object_agg(
          booking.student_id,
          json_build_object('id', booking.id, 'status', booking.status, 'refundStatus', refund.status)
          ORDER BY booking.sequence
        )
        FROM bookings booking LEFT JOIN refunds refund ON refund.booking_id = booking.id
        WHERE booking.event_id = event.id AND booking.student_id IS NOT NULL
      ) AS bookings
    FROM events event JOIN event_seats seats ON seats.event_id = event.id
    WHERE event.id = ANY (${eventIds})`);
}

/** Tells each event's teacher and, unless it is a draft, its students, followers and watchers. */
export async function sendEventUpdates(
  context: Infrastructure,
  connections: Connection[],
  eventIds: string[],
): Promise<void> {
  const updates = await listEventUpdates(context, eventIds, listUserIds(connections));
  for (const { fields, followerIds, bookings } of updates) {
    const followerIdSet = new Set(followerIds);
    for (const { socket, userId, watchedEventIds } of connections) {
      const following = followerIdSet.has(userId);
      const myBooking = bookings?.[userId] ?? null;
      const isSubscribed = following || myBooking !== null || watchedEventIds.has(fields.eventId);
      if (userId === fields.teacherId || (fields.publishedAt && isSubscribed)) {
        sendFrame(socket, { type: 'event.updated', ...fields, following, myBooking });
      }
    }
  }
}
