ALTER TABLE teacher_profiles
  ADD payout_country text CHECK (payout_country ~ '^[A-Z]{2}$'),
  -- True when the provider is waiting for the teacher, false when it is reviewing or done.
  ADD payout_needs_details boolean NOT NULL DEFAULT false;

-- Inserted by reserve_seats together with the hold, so that no crash can separate the two.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  -- Every provider call needs it, also after the teacher's profile is deleted.
  account_id text NOT NULL,
  -- Both are null until the provider has created the payment page.
  checkout_id text UNIQUE,
  url text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'paid', 'closed')),
  charge_id text UNIQUE,
  paid_minor int NOT NULL DEFAULT 0,
  -- The provider's succeeded refunds, including those made in its own dashboard.
  refunded_minor int NOT NULL DEFAULT 0,
  is_disputed boolean NOT NULL DEFAULT false,
  -- Optimistic lock: a provider snapshot is applied only to the version that preceded its read.
  version int NOT NULL DEFAULT 0,
  polled_at timestamptz(3),
  -- Set while work remains at the provider. The periodic sweep resumes it after any crash.
  next_check_at timestamptz(3),
  check_count int NOT NULL DEFAULT 0,
  CHECK ((status = 'paid') = (charge_id IS NOT NULL)),
  CHECK (refunded_minor BETWEEN 0 AND paid_minor)
);
CREATE INDEX payments_due ON payments (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  amount_minor int NOT NULL CHECK (amount_minor >= 0),
  status text NOT NULL CHECK (
    status IN ('pending', 'delayed', 'failed', 'succeeded', 'repaid', 'waived', 'disputed')
  ),
  -- True while the student is still owed the money.
  is_open boolean GENERATED ALWAYS AS (status IN ('pending', 'delayed', 'failed')) STORED,
  -- True until the provider has accepted the request.
  needs_submission boolean NOT NULL DEFAULT true,
  -- Part of the idempotency key, because a provider replays the first result of a key, even an error.
  attempt_count int NOT NULL DEFAULT 0,
  -- The time of the last change of status.
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX refunds_open ON refunds (booking_id) WHERE is_open;
