CREATE TABLE muted_notifications (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- A NotificationKind.
  kind text,
  PRIMARY KEY (user_id, kind)
);

-- A device belongs to a session, so signing out removes it.
CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text COLLATE "C" NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  enabled boolean NOT NULL
);

-- Notices whose delivery jobs exist. A job that runs twice finds its key and adds none.
CREATE TABLE enqueued_notices (
  -- Made of the notice's name and ids.
  key text COLLATE "C" PRIMARY KEY,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX enqueued_notices_created ON enqueued_notices (created_at);

-- Pushes that wait for a device's socket. Their text quotes a teacher, so a row is deleted with
-- that teacher and with its message or event.
CREATE TABLE pushes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  teacher_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(event_id, message_id) = 1)
);
CREATE INDEX pushes_teacher ON pushes (teacher_id);
CREATE INDEX pushes_event ON pushes (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX pushes_message ON pushes (message_id) WHERE message_id IS NOT NULL;

-- A row is deleted when the device acknowledges the push.
CREATE TABLE push_deliveries (
  session_id uuid REFERENCES devices ON DELETE CASCADE,
  push_id uuid REFERENCES pushes ON DELETE CASCADE,
  PRIMARY KEY (session_id, push_id)
);
CREATE INDEX push_deliveries_push ON push_deliveries (push_id);

-- A cancellation supersedes earlier pushes about the event. Its own push is created afterwards.
-- The title of an event that is over changes only when it is redacted, which supersedes them too.
CREATE FUNCTION delete_superseded_pushes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM pushes WHERE event_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_pushes AFTER UPDATE OF status, title ON events
FOR EACH ROW WHEN (
  CASE OLD.status WHEN 'published' THEN NEW.status = 'cancelled' ELSE OLD.title <> NEW.title END
)
EXECUTE FUNCTION delete_superseded_pushes();
