CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES teacher_profiles ON DELETE CASCADE,
  audience text NOT NULL CHECK (audience IN ('followers', 'event')),
  event_id uuid REFERENCES events ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  idempotency_key text,
  -- The event's confirmed bookings at created_at. Their students get the push and the mail.
  notified_booking_ids uuid[] NOT NULL DEFAULT '{}',
  CHECK ((audience = 'event') = (event_id IS NOT NULL))
);
CREATE INDEX messages_author ON messages (author_id, created_at, id);
CREATE INDEX messages_event ON messages (event_id, created_at, id) WHERE event_id IS NOT NULL;
CREATE INDEX messages_photo ON messages (photo_id) WHERE photo_id IS NOT NULL;
CREATE UNIQUE INDEX messages_idempotency ON messages (author_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

-- One row per card that a teacher's followers see in Feed. Only the triggers below write it.
CREATE TABLE feed_entries (
  -- The id of the message, the series or the single event.
  id uuid PRIMARY KEY,
  teacher_id uuid NOT NULL REFERENCES teacher_profiles ON DELETE CASCADE,
  -- For a series, its first publication, so that the card keeps its position.
  posted_at timestamptz(3) NOT NULL,
  -- The start of the last published date; infinity for a message.
  visible_until timestamptz(3) NOT NULL,
  kind text NOT NULL CHECK (kind IN ('message', 'series', 'event'))
);
CREATE INDEX feed_entries_teacher ON feed_entries (teacher_id, posted_at DESC, id DESC)
  INCLUDE (visible_until, kind);

CREATE FUNCTION sync_message_feed_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO feed_entries (id, teacher_id, posted_at, visible_until, kind)
    VALUES (NEW.id, NEW.author_id, NEW.created_at, 'infinity', 'message');
  ELSE
    DELETE FROM feed_entries WHERE id = OLD.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER insert_feed_entry AFTER INSERT ON messages
FOR EACH ROW WHEN (NEW.audience = 'followers') EXECUTE FUNCTION sync_message_feed_entries();

CREATE TRIGGER delete_feed_entry AFTER DELETE ON messages
FOR EACH ROW WHEN (OLD.audience = 'followers') EXECUTE FUNCTION sync_message_feed_entries();

-- Recomputes the entry that `changed_event` belongs to.
CREATE FUNCTION refresh_event_feed_entry(changed_event events) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  entry_id uuid := coalesce(changed_event.series_id, changed_event.id);
  dates record;
BEGIN
  IF changed_event.teacher_id IS NULL THEN
    RETURN;
  END IF;

  -- The upsert locks the entry, so concurrent changes to one series read each other's dates.
  INSERT INTO feed_entries (id, teacher_id, posted_at, visible_until, kind)
  VALUES (
    entry_id, changed_event.teacher_id, changed_event.published_at, changed_event.start_at,
    CASE WHEN changed_event.series_id IS NULL THEN 'event' ELSE 'series' END
  )
  ON CONFLICT (id) DO UPDATE SET kind = excluded.kind WHERE feed_entries.kind <> excluded.kind;

  SELECT min(published_at) AS first_published_at,
    max(start_at) FILTER (WHERE status = 'published') AS last_start_at
  INTO dates FROM (
    SELECT published_at, start_at, status FROM events WHERE series_id = entry_id
    UNION ALL
    SELECT published_at, start_at, status FROM events WHERE id = entry_id AND series_id IS NULL
  ) entry_events;

  IF dates.last_start_at IS NULL THEN
    DELETE FROM feed_entries WHERE id = entry_id;
  ELSE
    UPDATE feed_entries SET posted_at = dates.first_published_at, visible_until = dates.last_start_at
    WHERE id = entry_id
      AND (posted_at, visible_until) <> (dates.first_published_at, dates.last_start_at);
  END IF;
END $$;

CREATE FUNCTION sync_event_feed_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'published' THEN
    PERFORM refresh_event_feed_entry(OLD);
  END IF;
  IF NEW.status = 'published' THEN
    PERFORM refresh_event_feed_entry(NEW);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER sync_feed_entries
AFTER INSERT OR DELETE OR UPDATE OF status, start_at, published_at, series_id ON events
FOR EACH ROW EXECUTE FUNCTION sync_event_feed_entries();
