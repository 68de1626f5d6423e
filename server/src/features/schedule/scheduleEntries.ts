import sql, { empty, type Sql } from 'sql-template-tag';
import type { Viewer } from '../../views/viewer.ts';

/** The time columns of either source when it is aliased `entry`. */
export const ENTRY_TIME_COLUMNS: [string, string] = ['entry.start_at', 'entry.end_at'];

// An ended booking stays visible when the teacher cancelled it or its refund needs attention.
const VISIBLE_ENDED_BOOKING = sql`
  OR (b.end_reason = 'event_cancelled' AND b.status <> 'failed')
  OR (
    b.amount_minor > 0
    AND (SELECT status IN ('delayed', 'failed') FROM refunds WHERE booking_id = b.id)
    AND b.sequence = (
      SELECT max(sequence) FROM bookings
      WHERE student_id = b.student_id AND event_start_at = b.event_start_at AND event_id = b.event_id
    )
  )`;

/**
 * Returns the two subqueries that make up a schedule, booked and taught events, each with the
 * columns `event_id`, `start_at` and `end_at`. An event occurs at most once in them.
 */
export function listEntrySources(
  { userId, now }: Viewer,
  { includeEnded }: { includeEnded: boolean },
): [booked: Sql, taught: Sql] {
  return [
    sql`
      SELECT event_id, event_start_at AS start_at, event_end_at AS end_at FROM bookings b
      WHERE student_id = ${userId} AND (
        b.status = 'confirmed' OR (b.status = 'pending_payment' AND b.hold_expires_at > ${now})
        ${includeEnded ? VISIBLE_ENDED_BOOKING : empty}
      )`,
    sql`
      SELECT id AS event_id, start_at, end_at FROM events
      WHERE teacher_id = ${userId} AND status IN ('published', 'completed')`,
  ];
}

/** The events that the viewer will attend or teach, or did, as a subquery. */
export function selectActiveEntries(viewer: Viewer): Sql {
  const [booked, taught] = listEntrySources(viewer, { includeEnded: false });
  return sql`(${booked} UNION ALL ${taught})`;
}
