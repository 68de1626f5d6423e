CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES teacher_profiles ON DELETE CASCADE,
  audience text NOT NULL CHECK (audience IN ('followers', 'event')),
  event_id uuid REFERENCES events ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  photo_id uuid REFERENCES photos ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  idempotency_key text,
  CHECK ((audience = 'event') = (event_id IS NOT NULL))
);
CREATE INDEX messages_photo ON messages (photo_id) WHERE photo_id IS NOT NULL;
