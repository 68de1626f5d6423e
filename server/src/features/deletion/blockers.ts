import type { Blocker, BlockerKind } from '@unfurl/contract';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import type { Viewer } from '../../views/viewer.ts';

const MAX_BLOCKER_COUNT = 100;

const MESSAGES: Record<BlockerKind, string> = {
  paid_booking: 'Cancel for a refund if there’s still time, or wait until the event starts.',
  live_hold: 'Release your place, or wait for the hold to run out.',
  incoming_refund: 'Wait for your refund to go through, or choose to stop waiting.',
  outgoing_refund:
    'Wait for each refund to go through. If one failed, retry it or record that you repaid it.',
  published_event: 'Cancel each event, or wait until it has ended.',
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

async function listBlockers(db: Queryable, selections: Sql[]): Promise<Blocker[]> {
  const rows = await db.query<Omit<Blocker, 'message'>>(sql`
    SELECT blocker.kind, blocker.refund_id AS "refundId", event.id AS "eventId",
      event.title AS "eventTitle", event.start_local AS "eventStartLocal"
    FROM (${join(selections, ' UNION ALL ')}) blocker (kind, event_id, refund_id)
    JOIN events event ON event.id = blocker.event_id
    ORDER BY event.start_at, event.id, blocker.kind LIMIT ${MAX_BLOCKER_COUNT}`);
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
