import { CANCELLATION_NOTICE_HOURS } from '@unfurl/contract';
import sql, { raw, type Sql } from 'sql-template-tag';

/** The `Refund` JSON, or NULL, of the `bookings` row aliased `booking`. */
export const REFUND_JSON =
  raw(`CASE WHEN booking.amount_minor > 0 AND booking.end_reason IS NOT NULL THEN (
  SELECT json_build_object(
    'id', refund.id, 'status', refund.status, 'amountMinor', refund.amount_minor,
    'currency', booking.currency, 'updatedAt', format_instant(refund.updated_at))
  FROM refunds refund WHERE refund.booking_id = booking.id
) END`);

const CANCELLABLE_UNTIL = raw(`greatest(
  booking.event_start_at - INTERVAL '${CANCELLATION_NOTICE_HOURS} hours',
  booking.extended_cancellable_until)`);

/**
 * The `Booking` JSON of the `bookings` row aliased `booking`. An expired hold reads as failed even
 * before its row is updated.
 */
export function selectBookingJson(now: Date): Sql {
  const isExpiredHold = sql`booking.status = 'pending_payment' AND booking.hold_expires_at <= ${now}`;
  return sql`(
    SELECT row_to_json(fields) FROM (
      SELECT booking.id, booking.event_id AS "eventId", booking.student_id AS "studentId",
        CASE WHEN hold.is_expired THEN 'failed' ELSE booking.status END AS status,
        CASE WHEN hold.is_expired THEN 'hold_expired' ELSE booking.end_reason END AS "endReason",
        booking.amount_minor AS "amountMinor", booking.currency,
        CASE WHEN booking.amount_minor > 0
          THEN (SELECT id FROM payments WHERE booking_id = booking.id) END AS "paymentId",
        CASE WHEN booking.status = 'pending_payment' AND NOT hold.is_expired
          THEN (SELECT url FROM payments WHERE booking_id = booking.id) END AS "paymentUrl",
        format_instant(booking.created_at) AS "createdAt",
        format_instant(booking.hold_expires_at) AS "holdExpiresAt",
        format_instant(${CANCELLABLE_UNTIL}) AS "cancellableUntil",
        ${REFUND_JSON} AS refund,
        CASE WHEN booking.change_id IS NOT NULL
          THEN (SELECT old_snapshot FROM event_changes WHERE id = booking.change_id)
        END AS "movedFrom"
      FROM (SELECT ${isExpiredHold} AS is_expired) hold
    ) fields
  )`;
}
