-- Decides a batch of reservation requests for one event, in array order, and returns one row per
-- request. `outcome` is 'created' or an API error code. `booking` is the new booking, or the
-- existing one with 'already_booked'.
CREATE FUNCTION reserve_seats(
  target_event_id uuid,
  student_ids uuid[],
  idempotency_keys text[],
  expected_prices int[],
  expected_currencies text[],
  now_at timestamptz,
  hold_until timestamptz,
  payments_enabled boolean
) RETURNS TABLE (outcome text, booking bookings) LANGUAGE plpgsql ROWS 10 AS $$
DECLARE
  seats_left int;
  event record;
  decision record;
  confirmed_ids uuid[];
BEGIN
  SELECT count_seats_left(seats, now_at) INTO seats_left
  FROM event_seats seats WHERE event_id = target_event_id;

  -- A full event is refused without locks or writes.
  IF seats_left > 0 THEN
    PERFORM FROM users WHERE id = ANY (student_ids) FOR KEY SHARE;
    SELECT capacity - confirmed_count - pending_count INTO seats_left
    FROM lock_event(target_event_id, now_at);
  END IF;

  SELECT teacher_id, status, published_at, start_at, end_at, price_minor, currency INTO event
  FROM events WHERE id = target_event_id;

  FOR decision IN
    WITH requests AS (
      SELECT request.index, request.student_id, request.idempotency_key, active.existing_booking,
        CASE
          WHEN request.student_id = event.teacher_id THEN 'own_event'
          WHEN event.published_at IS NULL THEN 'not_found'
          WHEN active.id IS NOT NULL THEN 'already_booked'
          WHEN event.status <> 'published' OR event.start_at <= now_at THEN 'booking_closed'
          WHEN seats_left <= 0 THEN 'event_full'
          WHEN (SELECT id FROM users WHERE id = request.student_id) IS NULL THEN 'unauthenticated'
          WHEN EXISTS (
            SELECT FROM blocks WHERE blocker_id = event.teacher_id AND blocked_id = request.student_id
          ) THEN 'forbidden'
          WHEN request.price <> event.price_minor OR request.currency <> event.currency
            THEN 'price_changed'
          WHEN event.price_minor > 0 AND NOT payments_enabled THEN 'payments_disabled'
          WHEN event.price_minor > 0 AND NOT EXISTS (
            SELECT FROM teacher_profiles WHERE user_id = event.teacher_id AND payout_status = 'active'
          ) THEN 'payouts_required'
        END AS refusal
      FROM unnest(student_ids, idempotency_keys, expected_prices, expected_currencies)
        WITH ORDINALITY AS request (student_id, idempotency_key, price, currency, index)
      LEFT JOIN LATERAL (
        SELECT b.id, b AS existing_booking FROM bookings b
        WHERE b.event_id = target_event_id AND b.student_id = request.student_id
          AND b.status IN ('pending_payment', 'confirmed')
          AND (b.status = 'confirmed' OR b.hold_expires_at > now_at)
        LIMIT 1
      ) active ON true
    ), accepted AS (
      SELECT * FROM (
        SELECT DISTINCT ON (student_id) index, student_id, idempotency_key
        FROM requests WHERE refusal IS NULL ORDER BY student_id, index
      ) first_requests
      ORDER BY index LIMIT greatest(seats_left, 0)
    ), inserted AS (
      INSERT INTO bookings AS b (
        event_id, student_id, event_start_at, event_end_at, created_at, hold_expires_at,
        amount_minor, currency, status, idempotency_key
      )
      SELECT target_event_id, student_id, event.start_at, event.end_at, now_at, hold_until,
        event.price_minor, event.currency,
        CASE WHEN event.price_minor = 0 THEN 'confirmed' ELSE 'pending_payment' END, idempotency_key
      FROM accepted
      RETURNING b.id, b.student_id, b AS new_booking
    )
    SELECT
      CASE
        WHEN requests.refusal IS NOT NULL THEN requests.refusal
        WHEN accepted.index IS NOT NULL THEN 'created'
        WHEN inserted.id IS NOT NULL THEN 'already_booked'
        ELSE 'event_full'
      END AS outcome,
      coalesce(inserted.new_booking, requests.existing_booking) AS booking
    FROM requests
    LEFT JOIN accepted USING (index)
    LEFT JOIN inserted ON inserted.student_id = requests.student_id
    ORDER BY requests.index
  LOOP
    outcome := decision.outcome;
    booking := decision.booking;
    IF outcome = 'created' AND booking.status = 'confirmed' THEN
      confirmed_ids := confirmed_ids || booking.id;
    ELSIF outcome = 'created' THEN
      INSERT INTO payments (booking_id, account_id, next_check_at)
      SELECT booking.id, payout_account_id, now_at + INTERVAL '30 seconds'
      FROM teacher_profiles WHERE user_id = event.teacher_id;
    END IF;
    RETURN NEXT;
  END LOOP;

  IF confirmed_ids IS NOT NULL THEN
    PERFORM graphile_worker.add_job(
      'bookings_confirmed', json_build_object('bookingIds', confirmed_ids)
    );
  END IF;
END $$;
