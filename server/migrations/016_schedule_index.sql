-- A schedule's scan starts 30 days back, because a retreat that began then may still be running.
-- With the end time in the index, it skips the bookings that have ended without reading their rows.
CREATE INDEX bookings_schedule
  ON bookings (student_id, event_start_at, event_id, sequence, event_end_at);
DROP INDEX bookings_student;
