import sql from 'sql-template-tag';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from '../../../server/src/db/database.ts';
import {
  ensureGazetteer,
  markGazetteerLoaded,
  startGazetteerLoad,
} from '../../../server/src/features/places/gazetteer.ts';
import { createUser } from '../../support/factories.ts';
import { loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

beforeEach(async () => {
  await server.db.query(sql`TRUNCATE gazetteer_status, places, place_names`);
});

async function countPlaces() {
  const row = await server.db.queryOne<{ count: number }>(sql`SELECT count(*)::int FROM places`);
  return row.count;
}

/** Starts loading the bundled gazetteer and waits for its first batch. */
async function startPartialLoad() {
  const stopLoad = startGazetteerLoad(server.context, vi.fn());
  onTestFinished(stopLoad);
  await expect.poll(countPlaces, { timeout: 20_000 }).toBeGreaterThan(0);
  return stopLoad;
}

function openConnection() {
  const { settings, logger } = server.context;
  const connection = createDatabase({ ...settings, databasePoolSize: 1 }, logger);
  onTestFinished(() => connection.close());
  return connection;
}

test('a search during the load says that places are still loading', async () => {
  const user = await createUser(server);
  await startPartialLoad();
  const { status, body } = await user.get('/places', { q: 'Andorra' });
  expect([status, body.error.message]).toEqual([503, expect.stringContaining('still loading')]);
});

test('a stopped load does not count as complete', async () => {
  const stopLoad = await startPartialLoad();
  await stopLoad();
  expect((await server.anonymous.get('/health')).body.placesReady).toBe(false);
});

test('the health check reports a loaded gazetteer', async () => {
  await loadTestPlaces(server);
  expect((await server.anonymous.get('/health')).body.placesReady).toBe(true);
});

test('a loaded gazetteer is not loaded again', async () => {
  await markGazetteerLoaded(server.db);
  await ensureGazetteer(openConnection(), { onProgress: vi.fn() });
  expect(await countPlaces()).toBe(0);
});

test('a second process waits for the first instead of loading too', async () => {
  const stopFirstLoad = await startPartialLoad();
  const onProgress = vi.fn();
  const secondLoad = ensureGazetteer(openConnection(), { onProgress });
  await expect.poll(countPlaces, { timeout: 20_000 }).toBeGreaterThan((await countPlaces()) + 1000);
  await markGazetteerLoaded(server.db);
  await stopFirstLoad();
  await secondLoad;
  expect(onProgress).not.toHaveBeenCalled();
});
