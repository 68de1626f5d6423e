import type { YogaEvent } from '@unfurl/contract';
import sql from 'sql-template-tag';
import { createEvent, createTeacher, createUser, reserveSeat, type TestUser } from './factories.ts';
import { getBody } from './httpClient.ts';
import type { TestServer } from './testServer.ts';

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

/** Copies a free `event` in the UTC zone, and its bookings, to each of the next `dayCount` days. */
export async function repeatBookingDaily(server: TestServer, event: YogaEvent, dayCount: number) {
  await server.db.query(sql`
    INSERT INTO events (teacher_id, created_at, updated_at, published_at, capacity, price_minor,
      currency, status, title, type, styles, timezone, zone_label, mode, venue_name, lat, lng,
      start_at, end_at, start_local, end_local)
    SELECT teacher_id, created_at, updated_at, published_at, capacity, price_minor,
      currency, status, title, type, styles, timezone, zone_label, mode, venue_name, lat, lng,
      start_at + shift, end_at + shift,
      left(format_instant(start_at + shift), 16), left(format_instant(end_at + shift), 16)
    FROM events, generate_series(1, ${dayCount}::int) day, make_interval(hours => 24 * day) shift
    WHERE id = ${event.id}`);
  await server.db.query(sql`
    INSERT INTO bookings (event_id, event_start_at, event_end_at, student_id, created_at,
      hold_expires_at, amount_minor, currency, status)
    SELECT copy.id, copy.start_at, copy.end_at, booking.student_id, booking.created_at,
      booking.hold_expires_at, 0, booking.currency, booking.status
    FROM events copy, bookings booking
    WHERE booking.event_id = ${event.id}
      AND copy.teacher_id = ${event.teacherId} AND copy.start_at > ${event.startAt}`);
}
