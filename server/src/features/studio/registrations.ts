import type {
  EventStats,
  PagedList,
  Registration,
  RegistrationsQuery,
  SeriesScope,
} from '@unfurl/contract';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, createTimeKeyset, type PageRow } from '../../db/paging.ts';
import { createNotFoundError, HttpError } from '../../http/httpError.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectPersonJson } from '../../views/personJson.ts';
import type { Viewer } from '../../views/viewer.ts';
import { listOwnEventIds } from '../events/eventRows.ts';

/**
 * Lists bookings in the order they were made. A hold that never became a booking is listed only
 * while the refund of its late payment is open, because the teacher settles refunds from this list.
 */
export async function listRegistrations(
  db: Queryable,
  viewer: Viewer,
  eventId: string,
  { q, cursor, limit }: RegistrationsQuery,
): Promise<JsonText<PagedList<Registration>>> {
  await listOwnEventIds(db, viewer, eventId, 'single');
  const keyset = createTimeKeyset(['booking.created_at', 'booking.id'], 'ASC', cursor);
  const nameFilter = sql`AND (
    SELECT bool_and(strpos(fold_search_text(student.display_name), word) > 0)
    FROM string_to_table(fold_search_text(${q}), ' ') word
  )`;

  const rows = await db.query<PageRow>(sql`
    SELECT ${keyset.cursor} AS cursor, json_build_object(
      'id', booking.id, 'studentId', booking.student_id,
      'student', CASE WHEN student.id IS NOT NULL THEN ${selectPersonJson('student')} END,
      'status', booking.status, 'endReason', booking.end_reason,
      'amountMinor', booking.amount_minor, 'currency', booking.currency,
      'createdAt', format_instant(booking.created_at), 'refund', render_refund_json(booking),
      'checkedIn', booking.status = 'confirmed' AND booking.checked_in_at IS NOT NULL
    )::text AS json
    FROM bookings booking LEFT JOIN users student ON student.id = booking.student_id
    WHERE booking.event_id = ${eventId}
      AND (booking.status <> 'failed' OR (SELECT is_open FROM refunds WHERE booking_id = booking.id))
      AND (booking.status <> 'pending_payment' OR booking.hold_expires_at > ${viewer.now})
      ${q ? nameFilter : empty} ${keyset.filter}
    ORDER BY ${keyset.order} LIMIT ${limit + 1}`);
  return buildPage(rows, limit);
}

export async function setCheckedIn(
  db: Queryable,
  viewer: Viewer,
  bookingId: string,
  checkedIn: boolean,
): Promise<void> {
  const [booking] = await db.query<{ isConfirmed: boolean }>(sql`
    UPDATE bookings booking
    SET checked_in_at = CASE WHEN ${checkedIn} AND booking.status = 'confirmed'
      THEN coalesce(checked_in_at, ${viewer.now}) END
    FROM events event
    WHERE booking.id = ${bookingId} AND event.id = booking.event_id
      AND event.teacher_id = ${viewer.userId}
    RETURNING booking.status = 'confirmed' AS "isConfirmed"`);
  if (!booking) throw createNotFoundError('booking');
  if (!booking.isConfirmed) {
    throw new HttpError('invalid_state', 'Only a confirmed booking can be checked in.');
  }
}

export async function getEventStats(
  db: Queryable,
  viewer: Viewer,
  eventId: string,
  scope: SeriesScope,
): Promise<EventStats> {
  const eventIds = await listOwnEventIds(db, viewer, eventId, scope);
  return db.queryOne<EventStats>(sql`
    SELECT ${eventIds.length}::int AS "eventCount",
      (SELECT max(start_local) FROM events WHERE id = ANY (${eventIds})) AS "lastStartLocal",
      count(DISTINCT student_id)::int AS "attendeeCount",
      count(*) FILTER (WHERE status = 'confirmed' AND amount_minor > 0)::int AS "paidBookingCount",
      count(checked_in_at)::int AS "checkedInCount"
    FROM bookings
    WHERE event_id = ANY (${eventIds})
      AND (status = 'confirmed' OR (status = 'pending_payment' AND hold_expires_at > ${viewer.now}))`);
}
