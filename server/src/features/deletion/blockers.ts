import type { Blocker, BlockerKind } from '@unfurl/contract';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import type { Viewer } from '../../views/viewer.ts';

const MAX_BLOCKER_COUNT = 100;
const TEACHER_KINDS: BlockerKind[] = ['published_event', 'outgoing_refund'];

const MESSAGES: Record<BlockerKind, string> = {
  paid_booking: 'Cancel for a refund if there’s still time, or wait until the event starts.',
  live_hold: 'Release your place, or wait for the hold to run out.',
  incoming_refund: 'Wait for your refund to go through, or choose to stop waiting.',
  outgoing_refund:
    'Wait for each refund to go through. If one failed, retry it or record that you repaid it.',
  published_event: 'Cancel each event or weekly series, or wait until it has ended.',
};

// Each `select…` function below returns rows of (kind, event id, refund id).

function selectPaidBookings({ userId, now }: Viewer): Sql {
  return sql`
    SELECT 'paid_booking', event_id, NULL::uuid FROM bookings
    WHERE student_id = ${userId} AND status = 'confirmed' AND amount_minor > 0
      AND event_start_at > ${now}`;
}

function selectLiveHolds({ userId, now }: Viewer): Sql {
  return sql`
    SELECT 'live_hold', event_id, NULL::uuid FROM bookings
    WHERE student_id = ${userId} AND status = 'pending_payment' AND hold_expires_at > ${now}`;
}

function selectIncomingRefunds({ userId }: Viewer): Sql {
  return sql`
    SELECT 'incoming_refund', booking.event_id, refund.id
    FROM refunds refund JOIN bookings booking ON booking.id = refund.booking_id
    WHERE refund.is_open AND booking.student_id = ${userId}`;
}

function selectOutgoingRefunds({ userId }: Viewer): Sql {
  return sql`
    SELECT DISTINCT 'outgoing_refund', event.id, NULL::uuid
    FROM refunds refund
    JOIN bookings booking ON booking.id = refund.booking_id
    JOIN events event ON event.id = booking.event_id
    WHERE refund.is_open AND event.teacher_id = ${userId}`;
}

function selectPublishedEvents({ userId, now }: Viewer, options: { onlyBooked: boolean }): Sql {
  return sql`
    SELECT 'published_event', event.id, NULL::uuid
    FROM events event JOIN event_seats seats ON seats.event_id = event.id
    WHERE event.teacher_id = ${userId} AND event.status = 'published' AND event.end_at > ${now}
      ${options.onlyBooked ? sql`AND count_seats_left(seats, ${now}) < seats.capacity` : empty}`;
}

/**
 * A teacher manages a weekly series as a whole, so its dates are one blocker. A student books and
 * cancels each date separately.
 */
async function listBlockers(db: Queryable, selections: Sql[]): Promise<Blocker[]> {
  const rows = await db.query<Omit<Blocker, 'message'>>(sql`
    SELECT kind, refund_id AS "refundId", event_id AS "eventId", title AS "eventTitle",
      start_local AS "eventStartLocal", date_count::int AS "dateCount"
    FROM (
      SELECT blocker.*, event.title, event.start_local, event.start_at,
        count(*) OVER dates AS date_count,
        row_number() OVER (dates ORDER BY event.start_at, event.id) AS date_number
      FROM (${join(selections, ' UNION ALL ')}) blocker (kind, event_id, refund_id)
      JOIN events event ON event.id = blocker.event_id
      WINDOW dates AS (PARTITION BY kind, refund_id, coalesce(
        CASE WHEN kind = ANY (${TEACHER_KINDS}) THEN event.series_id END, event.id
      ))
    ) blocking_date
    WHERE date_number = 1 ORDER BY start_at, event_id, kind LIMIT ${MAX_BLOCKER_COUNT}`);
  return rows.map(row => ({ ...row, message: MESSAGES[row.kind] }));
}

export function listDeletionBlockers(db: Queryable, viewer: Viewer): Promise<Blocker[]> {
  return listBlockers(db, [
    selectPaidBookings(viewer),
    selectLiveHolds(viewer),
    selectIncomingRefunds(viewer),
    selectOutgoingRefunds(viewer),
    selectPublishedEvents(viewer, { onlyBooked: true }),
  ]);
}

export function listTeacherModeBlockers(db: Queryable, viewer: Viewer): Promise<Blocker[]> {
  return listBlockers(db, [
    selectOutgoingRefunds(viewer),
    selectPublishedEvents(viewer, { onlyBooked: false }),
  ]);
}
