CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null after the reporter deleted their account. The report still needs a decision.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('teacher', 'event', 'message')),
  target_id uuid NOT NULL,
  -- The target's text when it was reported, because its author can edit or delete it.
  target_text text NOT NULL,
  reason text NOT NULL
    CHECK (reason IN ('spam', 'fraud', 'harassment', 'inappropriate', 'unsafe', 'other')),
  details text NOT NULL CHECK (char_length(details) <= 1000),
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3)
);
CREATE UNIQUE INDEX reports_one_open ON reports (target_id, reporter_id) WHERE closed_at IS NULL;
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_reported_user ON reports (reported_user_id);
