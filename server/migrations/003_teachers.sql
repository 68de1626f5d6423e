CREATE TABLE teacher_profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- False while teacher mode is off, which hides the profile and keeps its data.
  is_active boolean NOT NULL DEFAULT true,
  bio text NOT NULL CHECK (char_length(bio) <= 600),
  styles text[] NOT NULL
    CHECK (styles <@ list_yoga_styles() AND cardinality(styles) BETWEEN 1 AND 8),
  primary_city text NOT NULL,
  primary_lat latitude NOT NULL,
  primary_lng longitude NOT NULL,
  payout_account_id text UNIQUE,
  payout_status text NOT NULL DEFAULT 'none'
    CHECK (payout_status IN ('none', 'pending', 'active', 'rejected')),
  follower_count int NOT NULL DEFAULT 0 CHECK (follower_count >= 0)
) WITH (fillfactor = 80);

CREATE TABLE follows (
  follower_id uuid REFERENCES users ON DELETE CASCADE,
  teacher_id uuid REFERENCES teacher_profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, teacher_id),
  CHECK (follower_id <> teacher_id)
);
CREATE INDEX follows_teacher ON follows (teacher_id, created_at, follower_id);

CREATE FUNCTION update_follower_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  -- A fixed order keeps two statements that touch the same teachers from deadlocking.
  FOR change IN
    SELECT teacher_id, count(*) * CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END AS delta
    FROM changed_rows GROUP BY teacher_id ORDER BY teacher_id
  LOOP
    UPDATE teacher_profiles SET follower_count = follower_count + change.delta
    WHERE user_id = change.teacher_id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_follows AFTER INSERT ON follows
REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_follower_counts();

CREATE TRIGGER count_deleted_follows AFTER DELETE ON follows
REFERENCING OLD TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_follower_counts();
