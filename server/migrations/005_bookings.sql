CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders bookings that share a created_at.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  event_id uuid NOT NULL,
  -- Null after the student deleted their account.
  student_id uuid REFERENCES users ON DELETE SET NULL,
  -- Copied from the event by the foreign key, so that one index orders a student's schedule.
  event_start_at timestamptz(3) NOT NULL,
  event_end_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  hold_expires_at timestamptz(3) NOT NULL,
  amount_minor int NOT NULL CHECK (amount_minor >= 0),
  currency text NOT NULL,
  status text NOT NULL
    CHECK (status IN ('pending_payment', 'confirmed', 'cancelled', 'refunded', 'failed')),
  end_reason text CHECK (end_reason IN (
    'student_cancelled', 'event_cancelled', 'provider_refunded',
    'payment_failed', 'hold_expired', 'hold_released', 'provider_unavailable'
  )),
  ended_at timestamptz(3),
  -- The latest change made to the event after this booking, and the deadline that it grants.
  change_id uuid REFERENCES event_changes ON DELETE SET NULL,
  extended_cancellable_until timestamptz(3),
  checked_in_at timestamptz(3),
  idempotency_key text,
  FOREIGN KEY (event_id, event_start_at, event_end_at)
    REFERENCES events (id, start_at, end_at) ON UPDATE CASCADE,
  CHECK ((status IN ('pending_payment', 'confirmed')) = (end_reason IS NULL)),
  CHECK ((end_reason IS NULL) = (ended_at IS NULL))
);
CREATE UNIQUE INDEX bookings_one_active ON bookings (event_id, student_id)
  WHERE status IN ('pending_payment', 'confirmed');
CREATE INDEX bookings_student ON bookings (student_id, event_start_at, event_id, sequence);
CREATE INDEX bookings_event ON bookings (event_id, sequence);
CREATE INDEX bookings_holds ON bookings (event_id, hold_expires_at)
  WHERE status = 'pending_payment';
CREATE INDEX bookings_change ON bookings (change_id) WHERE change_id IS NOT NULL;

-- These two triggers are the only writers of the counters in event_seats.
CREATE FUNCTION count_inserted_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  FOR change IN
    SELECT event_id,
      count(*) FILTER (WHERE status = 'confirmed') AS confirmed,
      count(*) FILTER (WHERE status = 'pending_payment') AS pending
    FROM inserted_rows GROUP BY event_id
  LOOP
    UPDATE event_seats SET
      confirmed_count = confirmed_count + change.confirmed,
      pending_count = pending_count + change.pending
    WHERE event_id = change.event_id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON bookings
REFERENCING NEW TABLE AS inserted_rows FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_bookings();

CREATE FUNCTION count_booking_transition() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE event_seats SET
    confirmed_count = confirmed_count
      + (NEW.status = 'confirmed')::int - (OLD.status = 'confirmed')::int,
    pending_count = pending_count
      + (NEW.status = 'pending_payment')::int - (OLD.status = 'pending_payment')::int
  WHERE event_id = NEW.event_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_transition AFTER UPDATE OF status ON bookings
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION count_booking_transition();

-- Declared STABLE in PL/pgSQL so that count_seats_left stays inlinable.
CREATE FUNCTION count_live_holds(target_event_id uuid, now_at timestamptz)
RETURNS int LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT count(*) FROM bookings
    WHERE event_id = target_event_id AND status = 'pending_payment' AND hold_expires_at > now_at
  );
END $$;

CREATE FUNCTION count_seats_left(seats event_seats, now_at timestamptz)
RETURNS int LANGUAGE sql STABLE
RETURN seats.capacity - seats.confirmed_count
  - CASE WHEN seats.pending_count = 0 THEN 0 ELSE count_live_holds(seats.event_id, now_at) END;

-- Takes the event's lock, then fails its expired holds so that the counters are exact.
CREATE FUNCTION lock_event(target_event_id uuid, now_at timestamptz)
RETURNS event_seats LANGUAGE plpgsql AS $$
DECLARE
  seats event_seats;
BEGIN
  SELECT * INTO seats FROM event_seats WHERE event_id = target_event_id FOR UPDATE;
  IF seats.pending_count > 0 THEN
    UPDATE bookings SET status = 'failed', end_reason = 'hold_expired', ended_at = hold_expires_at
    WHERE event_id = target_event_id AND status = 'pending_payment' AND hold_expires_at <= now_at;
    SELECT * INTO seats FROM event_seats WHERE event_id = target_event_id;
  END IF;
  RETURN seats;
END $$;
