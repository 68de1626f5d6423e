CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

CREATE FUNCTION list_yoga_styles() RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY[
  'hatha', 'vinyasa', 'yin', 'ashtanga', 'kundalini',
  'restorative', 'power', 'iyengar', 'prenatal', 'other'
];

-- The same text as JavaScript's Date.prototype.toISOString.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(instant AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Rows store photo ids and each connection sets the prefix, so PUBLIC_URL can change.
CREATE FUNCTION format_photo_url(photo_id uuid) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN CASE WHEN photo_id IS NOT NULL
  THEN current_setting('unfurl.public_url') || '/photos/' || photo_id::text END;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  -- Empty until Onboarding is complete.
  display_name text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 60),
  photo_id uuid,
  home_name text,
  home_lat latitude,
  home_lng longitude,
  styles text[] NOT NULL DEFAULT '{}' CHECK (styles <@ list_yoga_styles()),
  created_at timestamptz(3) NOT NULL,
  suspended_at timestamptz(3),
  CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (owner_id, idempotency_key)
);

CREATE TABLE photo_variants (
  photo_id uuid REFERENCES photos ON DELETE CASCADE,
  size text CHECK (size IN ('small', 'medium', 'large')),
  jpeg bytea NOT NULL,
  PRIMARY KEY (photo_id, size)
);
-- JPEG data does not compress.
ALTER TABLE photo_variants ALTER jpeg SET STORAGE EXTERNAL;

ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES photos ON DELETE SET NULL;
CREATE INDEX users_photo ON users (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count int NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text COLLATE "C" NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  hit_count int NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE blocks (
  blocker_id uuid REFERENCES users ON DELETE CASCADE,
  blocked_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);
