import type { YogaEvent } from '@unfurl/contract';
import sql from 'sql-template-tag';
import { createEvent, createTeacher, createUser, reserveSeat, type TestUser } from './factories.ts';
import { getBody } from './httpClient.ts';
import type { TestServer } from './testServer.ts';

/** Keeps each statement well within the server's statement timeout. */
const COPY_BATCH_SIZE = 200;

type EventFields = Record<string, unknown>;

/** Creates a teacher and a student. `bookEvent` publishes a free event and books the student. */
export async function createScheduleScenario(server: TestServer) {
  const teacher = await createTeacher(server);
  const student = await createUser(server);

  async function bookEvent(fields?: EventFields) {
    const event = await createEvent(teacher, fields);
    await reserveSeat(student, event);
    return event;
  }

  return { teacher, student, bookEvent };
}

export function patchEvent(teacher: TestUser, event: YogaEvent, fields: EventFields) {
  // The app detects an edit by `updatedAt`, which the frozen test clock would leave unchanged.
  teacher.server.clock.advanceBy({ seconds: 1 });
  return getBody(teacher.patch(`/events/${event.id}`, fields));
}

export function cancelEvent(teacher: TestUser, event: YogaEvent, note?: string) {
  return getBody(teacher.post(`/events/${event.id}/cancel`, { note }));
}

function buildCopyStatement(event: YogaEvent, firstDay: number, lastDay: number) {
  return sql`
    WITH copy AS (
      INSERT INTO events (teacher_id, created_at, updated_at, published_at, capacity, price_minor,
        currency, status, title, type, styles, timezone, zone_label, mode, venue_name, lat, lng,
        start_at, end_at, start_local, end_local)
      SELECT teacher_id, created_at, updated_at, published_at, capacity, price_minor,
        currency, status, title, type, styles, timezone, zone_label, mode, venue_name, lat, lng,
        start_at + shift, end_at + shift,
        left(format_instant(start_at + shift), 16), left(format_instant(end_at + shift), 16)
      FROM events, generate_series(${firstDay}::int, ${lastDay}::int) day,
        make_interval(hours => 24 * day) shift
      WHERE id = ${event.id}
      RETURNING id, start_at, end_at
    )
    INSERT INTO bookings (event_id, event_start_at, event_end_at, student_id, created_at,
      hold_expires_at, amount_minor, currency, status)
    SELECT copy.id, copy.start_at, copy.end_at, student_id, created_at,
      hold_expires_at, amount_minor, currency, status
    FROM copy, bookings WHERE event_id = ${event.id}`;
}

/** Copies a free `event` in the UTC zone, and its bookings, to each of the next `dayCount` days. */
export async function repeatBookingDaily(server: TestServer, event: YogaEvent, dayCount: number) {
  for (let firstDay = 1; firstDay <= dayCount; firstDay += COPY_BATCH_SIZE) {
    const lastDay = Math.min(firstDay + COPY_BATCH_SIZE - 1, dayCount);
    await server.db.query(buildCopyStatement(event, firstDay, lastDay));
  }
}
