import { getCancellationDeadline } from '@unfurl/contract';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import { randomBytes, randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createEmptyDatabase, getDatabaseUrl, runAsAdmin } from '../../../dev/localDatabase.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../../server/src/db/migrate.ts';
import { createLogger } from '../../../server/src/logger.ts';
import { hashToken } from '../../../server/src/utils/secrets.ts';
import { createHttpClient, getBody } from '../../support/httpClient.ts';
import { startTestServer } from '../../support/testServer.ts';

const FIRST_RELEASE_MIGRATION_COUNT = 15;
const TOKEN = 'first-release-token';
const START_AT = '2027-03-04T09:00:00.000Z';

const databaseName = `unfurl_test_${randomBytes(6).toString('hex')}`;
const databaseUrl = getDatabaseUrl(databaseName);
const [teacherId, studentId, eventId, bookingId, paymentId] = Array.from({ length: 5 }, () =>
  randomUUID(),
);

const FIRST_RELEASE_ROWS = `
  INSERT INTO users (id, email, display_name, created_at) VALUES
    ('${teacherId}', 'mira@example.com', 'Mira Shah', '2027-02-01Z'),
    ('${studentId}', 'sam@example.com', 'Sam Student', '2027-02-01Z');
  INSERT INTO sessions (token_hash, user_id, expires_at)
  VALUES ('${hashToken(TOKEN)}', '${studentId}', '2027-08-01Z');
  INSERT INTO teacher_profiles (user_id, bio, styles, primary_city, primary_lat, primary_lng)
  VALUES ('${teacherId}', '', '{yin}', 'Berlin', 52.52, 13.4);
  INSERT INTO events (
    id, teacher_id, start_at, end_at, created_at, updated_at, published_at, capacity, price_minor,
    currency, status, title, type, styles, timezone, zone_label, start_local, end_local, mode, lat, lng)
  VALUES (
    '${eventId}', '${teacherId}', '${START_AT}', '2027-03-04T10:00Z', '2027-02-01Z', '2027-02-01Z',
    '2027-02-01Z', 10, 2400, 'EUR', 'published', 'Candlelit yin', 'class', '{yin}', 'Europe/Berlin',
    'Berlin time', '2027-03-04T10:00', '2027-03-04T11:00', 'in_person', 52.52, 13.4);
  INSERT INTO bookings (
    id, event_id, student_id, event_start_at, event_end_at, created_at, hold_expires_at,
    amount_minor, currency, status)
  VALUES (
    '${bookingId}', '${eventId}', '${studentId}', '${START_AT}', '2027-03-04T10:00Z',
    '2027-02-02T12:00Z', '2027-02-02T12:15Z', 2400, 'EUR', 'confirmed');
  INSERT INTO payments (id, booking_id, account_id, status, charge_id, paid_minor)
  VALUES ('${paymentId}', '${bookingId}', 'account', 'paid', 'charge', 2400)`;

async function createFirstReleaseDatabase() {
  await runAsAdmin(admin => createEmptyDatabase(admin, databaseName));
  const pgPool = new pg.Pool({ connectionString: databaseUrl });
  await runWorkerMigrations({ connectionString: databaseUrl });
  await runSchemaMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: FIRST_RELEASE_MIGRATION_COUNT,
    migrationsTable: 'schema_migrations',
    log: () => {},
  });
  await pgPool.query(FIRST_RELEASE_ROWS).finally(() => pgPool.end());
}

let server;
let student;

beforeAll(async () => {
  await createFirstReleaseDatabase();
  await migrateDatabase(databaseUrl, createLogger('error'));
  server = await startTestServer({ environment: { DATABASE_URL: databaseUrl } });
  student = createHttpClient(server.url, TOKEN);
});

afterAll(async () => {
  await server?.stop();
  await runAsAdmin(admin => admin.query(`DROP DATABASE ${databaseName} WITH (FORCE)`));
});

test('a paid booking that 1.0.0 stored is whole in Schedule', async () => {
  expect((await getBody(student.get('/schedule'))).items).toEqual([
    {
      event: expect.objectContaining({ id: eventId, title: 'Candlelit yin', placesLeft: 9 }),
      booking: {
        id: bookingId,
        eventId,
        studentId,
        status: 'confirmed',
        endReason: null,
        amountMinor: 2400,
        currency: 'EUR',
        paymentId,
        paymentUrl: null,
        createdAt: '2027-02-02T12:00:00.000Z',
        holdExpiresAt: '2027-02-02T12:15:00.000Z',
        cancellableUntil: getCancellationDeadline(START_AT).toISOString(),
        refund: null,
        movedFrom: null,
      },
    },
  ]);
});

test('an event that 1.0.0 stored is found by text and place', async () => {
  const { items } = await getBody(student.get('/events', { q: 'candle', lat: 52.5, lng: 13.4 }));
  expect(items).toMatchObject([{ id: eventId, myBooking: { id: bookingId } }]);
});
