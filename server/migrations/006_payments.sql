CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  url text
);

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  amount_minor int NOT NULL CHECK (amount_minor >= 0),
  status text NOT NULL CHECK (
    status IN ('pending', 'delayed', 'failed', 'succeeded', 'repaid', 'waived', 'disputed')
  ),
  -- True while the student is still owed the money.
  is_open boolean GENERATED ALWAYS AS (status IN ('pending', 'delayed', 'failed')) STORED,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX refunds_open ON refunds (booking_id) WHERE is_open;
