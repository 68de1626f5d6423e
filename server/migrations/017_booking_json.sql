-- The `Refund` JSON of a booking, or NULL.
CREATE FUNCTION render_refund_json(booking bookings) RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF booking.amount_minor = 0 OR booking.end_reason IS NULL THEN
    RETURN NULL;
  END IF;
  RETURN (
    SELECT json_build_object(
      'id', id, 'status', status, 'amountMinor', amount_minor,
      'currency', booking.currency, 'updatedAt', format_instant(updated_at))
    FROM refunds WHERE booking_id = booking.id
  );
END $$;

-- The `Booking` JSON. An expired hold reads as failed even before its row is updated. The 24 hours
-- are CANCELLATION_NOTICE_HOURS of contract/src/bookings.ts.
CREATE FUNCTION render_booking_json(booking bookings, now_at timestamptz)
RETURNS json LANGUAGE plpgsql STABLE AS $$
DECLARE
  payment payments;
  moved_from jsonb;
BEGIN
  IF booking.status = 'pending_payment' AND booking.hold_expires_at <= now_at THEN
    booking.status := 'failed';
    booking.end_reason := 'hold_expired';
  END IF;
  IF booking.amount_minor > 0 THEN
    SELECT * INTO payment FROM payments WHERE booking_id = booking.id;
  END IF;
  IF booking.change_id IS NOT NULL THEN
    SELECT old_snapshot INTO moved_from FROM event_changes WHERE id = booking.change_id;
  END IF;

  RETURN (
    SELECT row_to_json(fields) FROM (
      SELECT booking.id, booking.event_id AS "eventId", booking.student_id AS "studentId",
        booking.status, booking.end_reason AS "endReason",
        booking.amount_minor AS "amountMinor", booking.currency, payment.id AS "paymentId",
        CASE WHEN booking.status = 'pending_payment' THEN payment.url END AS "paymentUrl",
        format_instant(booking.created_at) AS "createdAt",
        format_instant(booking.hold_expires_at) AS "holdExpiresAt",
        format_instant(greatest(
          booking.event_start_at - INTERVAL '24 hours', booking.extended_cancellable_until
        )) AS "cancellableUntil",
        render_refund_json(booking) AS refund, moved_from AS "movedFrom"
    ) fields
  );
END $$;

-- The JSON of a confirmed booking does not depend on the time and changes only with its own row, so
-- it is stored on every write. The column is null in any other status, and on a row that has not
-- been written since the column was added.
ALTER TABLE bookings ADD confirmed_json json;

CREATE FUNCTION store_confirmed_json() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.confirmed_json := CASE WHEN NEW.status = 'confirmed' THEN render_booking_json(NEW, NULL) END;
  RETURN NEW;
END $$;

CREATE TRIGGER store_json BEFORE INSERT OR UPDATE ON bookings
FOR EACH ROW EXECUTE FUNCTION store_confirmed_json();

CREATE FUNCTION get_booking_json(booking bookings, now_at timestamptz)
RETURNS json LANGUAGE sql STABLE
RETURN coalesce(booking.confirmed_json, render_booking_json(booking, now_at));
