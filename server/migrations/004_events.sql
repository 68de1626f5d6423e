CREATE FUNCTION round_if_private(coordinate double precision, is_private boolean)
RETURNS double precision LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN is_private THEN round(coordinate * 100) / 100 ELSE coordinate END;

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a past event whose teacher deleted their account.
  teacher_id uuid REFERENCES teacher_profiles ON DELETE SET NULL,
  -- Shared by the events of one weekly series.
  series_id uuid,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  published_at timestamptz(3),
  -- The iCalendar SEQUENCE: raised by each edit and by cancellation.
  revision int NOT NULL DEFAULT 0,
  capacity int NOT NULL CHECK (capacity BETWEEN 1 AND 500),
  price_minor int NOT NULL CHECK (price_minor >= 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'published', 'cancelled', 'completed')),
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  type text NOT NULL CHECK (type IN ('class', 'workshop', 'retreat', 'training', 'other')),
  styles text[] NOT NULL CHECK (styles <@ list_yoga_styles() AND cardinality(styles) >= 1),
  -- Node computes the wall times, so PostgreSQL's zone data is never consulted.
  timezone text NOT NULL,
  zone_label text NOT NULL,
  start_local text COLLATE "C" NOT NULL,
  end_local text COLLATE "C" NOT NULL,
  mode text NOT NULL CHECK (mode IN ('in_person', 'online')),
  venue_name text,
  locality text,
  address text,
  address_private boolean NOT NULL DEFAULT false,
  lat latitude,
  lng longitude,
  -- The only point that search, distances and pins may use.
  public_lat double precision GENERATED ALWAYS AS (round_if_private(lat, address_private)) STORED,
  public_lng double precision GENERATED ALWAYS AS (round_if_private(lng, address_private)) STORED,
  online_url text CHECK (online_url ~* '^https?://'),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 4000),
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  cancellation_note text,
  idempotency_key text,
  -- Set by render_event_json_prefix.
  json_prefix text NOT NULL,
  CHECK (end_at > start_at AND end_at - start_at <= INTERVAL '720 hours'),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK (status NOT IN ('published', 'completed') OR published_at IS NOT NULL),
  CONSTRAINT events_published_has_location CHECK (
    status <> 'published'
    OR CASE mode WHEN 'online' THEN online_url IS NOT NULL ELSE lat IS NOT NULL END
  ),
  -- Referenced by bookings, which copy the times.
  UNIQUE (id, start_at, end_at)
);
CREATE INDEX events_teacher ON events (teacher_id, start_at, id);
CREATE INDEX events_series ON events (series_id, start_at, id) WHERE series_id IS NOT NULL;
CREATE INDEX events_published_end ON events (end_at) WHERE status = 'published';
CREATE INDEX events_photo ON events (photo_id) WHERE photo_id IS NOT NULL;
CREATE UNIQUE INDEX events_idempotency ON events (teacher_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

-- Stores the JSON fields that are equal for every viewer, without the closing brace, so that a
-- list serialises only the remaining fields (server/src/views/eventJson.ts).
CREATE FUNCTION render_event_json_prefix() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT left(row_to_json(fields)::text, -1) INTO NEW.json_prefix FROM (
    SELECT NEW.id, NEW.teacher_id AS "teacherId", NEW.series_id AS "seriesId",
      NEW.title, NEW.type, NEW.styles, NEW.status,
      format_instant(NEW.start_at) AS "startAt", format_instant(NEW.end_at) AS "endAt",
      NEW.timezone, NEW.zone_label AS "zoneLabel",
      NEW.start_local AS "startLocal", NEW.end_local AS "endLocal",
      NEW.mode, NEW.venue_name AS "venueName", NEW.locality,
      NEW.address_private AS "addressPrivate",
      NEW.capacity, NEW.price_minor AS "priceMinor", NEW.currency,
      format_instant(NEW.published_at) AS "publishedAt",
      format_instant(NEW.updated_at) AS "updatedAt"
  ) fields;
  RETURN NEW;
END $$;

CREATE TRIGGER render_json_prefix BEFORE INSERT OR UPDATE ON events
FOR EACH ROW EXECUTE FUNCTION render_event_json_prefix();

-- The counters change on every booking, so they stay off the wide table. Locking an event means
-- locking its row here.
CREATE TABLE event_seats (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  capacity int NOT NULL,
  confirmed_count int NOT NULL DEFAULT 0 CHECK (confirmed_count >= 0),
  -- Includes expired holds that lock_event has not yet failed.
  pending_count int NOT NULL DEFAULT 0 CHECK (pending_count >= 0),
  CONSTRAINT event_seats_within_capacity CHECK (confirmed_count + pending_count <= capacity)
) WITH (fillfactor = 80);

CREATE FUNCTION copy_event_capacity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO event_seats (event_id, capacity) VALUES (NEW.id, NEW.capacity)
  ON CONFLICT (event_id) DO UPDATE SET capacity = excluded.capacity;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_capacity AFTER INSERT OR UPDATE OF capacity ON events
FOR EACH ROW EXECUTE FUNCTION copy_event_capacity();

-- One change of time, location or mode to a booked event. Both snapshots are EventSnapshot JSON.
CREATE TABLE event_changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  old_snapshot jsonb NOT NULL,
  new_snapshot jsonb NOT NULL,
  -- Outside the snapshots because only confirmed bookers may see a private address.
  old_address text,
  new_address text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX event_changes_event ON event_changes (event_id);
