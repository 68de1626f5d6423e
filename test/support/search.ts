import { EARTH_RADIUS_KM, toRadians, type GeoPoint } from '@unfurl/contract';
import sql from 'sql-template-tag';
import { beforeEach } from 'vitest';
import { createEvent, createTeacher, createUser, type TestUser } from './factories.ts';
import { getBody } from './httpClient.ts';
import { setUpTestServer } from './setUpTestServer.ts';

/** Gives each test a database that holds only one teacher and one student. */
export function setUpSearchTest() {
  const server = setUpTestServer();
  const teacher = {} as TestUser;
  const student = {} as TestUser;
  beforeEach(async () => {
    await server.db.query(sql`DELETE FROM bookings`);
    await server.db.query(sql`DELETE FROM events`);
    await server.db.query(sql`DELETE FROM users`);
    Object.assign(teacher, await createTeacher(server));
    Object.assign(student, await createUser(server));
  });

  async function findValues(path: string, field: string, query: object) {
    const { items } = await getBody(student.get(path, query));
    return items.map((item: Record<string, unknown>) => item[field]);
  }

  return {
    server,
    teacher,
    student,
    findTitles: (query = {}) => findValues('/events', 'title', query),
    findEventIds: (query = {}) => findValues('/events', 'id', query),
    findNames: (query = {}) => findValues('/teachers', 'displayName', query),
  };
}

/** Returns the point that lies `distanceKm` from `start` along a great circle. */
export function movePoint(start: GeoPoint, distanceKm: number, bearingDegrees = 0): GeoPoint {
  const [lat, lng, bearing] = [
    toRadians(start.lat),
    toRadians(start.lng),
    toRadians(bearingDegrees),
  ];
  const angle = distanceKm / EARTH_RADIUS_KM;
  const northward = Math.sin(angle) * Math.cos(bearing);
  const eastward = Math.sin(angle) * Math.sin(bearing);
  const radial = Math.cos(angle) * Math.cos(lat) - northward * Math.sin(lat);
  const x = radial * Math.cos(lng) - eastward * Math.sin(lng);
  const y = radial * Math.sin(lng) + eastward * Math.cos(lng);
  const z = Math.cos(angle) * Math.sin(lat) + northward * Math.cos(lat);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / toRadians(1),
    lng: Math.atan2(y, x) / toRadians(1),
  };
}

/** Publishes a weekly series with one date per entry of `fieldsByWeek`, starting in three days. */
export async function createSeries(teacher: TestUser, fieldsByWeek: object[]) {
  const { clock, db } = teacher.server;
  const eventIds: string[] = [];
  for (const [week, fields] of fieldsByWeek.entries()) {
    const startAt = clock.getTimeAfter({ days: 3 + 7 * week });
    eventIds.push((await createEvent(teacher, { startAt, ...fields })).id);
  }
  await db.query(sql`UPDATE events SET series_id = ${eventIds[0]} WHERE id = ANY (${eventIds})`);
  return eventIds;
}

/** Inserts a copy of a published event for each set of column values, far faster than the API. */
export async function copyEvent(teacher: TestUser, eventId: string, columnValues: object[]) {
  const rows = await teacher.server.db.query<{ id: string }>(sql`
    INSERT INTO events (
      teacher_id, series_id, start_at, end_at, created_at, updated_at, published_at, capacity,
      price_minor, currency, status, title, type, styles, timezone, zone_label, start_local,
      end_local, mode, lat, lng, online_url)
    SELECT copy.teacher_id, copy.series_id, copy.start_at, copy.start_at + INTERVAL '1 hour',
      copy.created_at, copy.updated_at, copy.published_at, copy.capacity, copy.price_minor,
      copy.currency, 'published', copy.title, copy.type, copy.styles, copy.timezone, copy.zone_label,
      copy.start_local, copy.end_local, copy.mode, copy.lat, copy.lng, 'https://video.example.com'
    FROM events original, json_array_elements(${JSON.stringify(columnValues)}) column_values,
      json_populate_record(original, column_values) copy
    WHERE original.id = ${eventId}
    RETURNING id`);
  return rows.map(row => row.id);
}

/** Follows `nextCursor` to the end of a list and returns every item's id. */
export async function listAllIds(user: TestUser, path: string, query: object) {
  const ids: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await getBody(user.get(path, { ...query, cursor }));
    ids.push(...page.items.map((item: { id: string }) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

export async function insertBlock(blocker: TestUser, blocked: TestUser) {
  const { clock, db } = blocker.server;
  await db.query(sql`INSERT INTO blocks VALUES (${blocker.id}, ${blocked.id}, ${clock.now()})`);
}
