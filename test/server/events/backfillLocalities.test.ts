import sql from 'sql-template-tag';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { backfillLocalities } from '../../../server/src/features/events/backfillLocalities.ts';
import { createEvent, createTeacher } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { buildDumpLine, importContent, loadTestPlaces } from '../../support/places.ts';
import { startServerProcess } from '../../support/serverProcess.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const POTSDAM = { lat: 52.399, lng: 13.066 };
let teacher;

beforeEach(async () => {
  await server.db.query(sql`TRUNCATE gazetteer_status, places, place_names`);
  teacher = await createTeacher(server);
});

function fetchEvent(event) {
  return getBody(teacher.get(`/events/${event.id}`));
}

test('a server gives an event its town once the gazetteer is ready', async () => {
  const event = await createEvent(teacher, POTSDAM);
  await loadTestPlaces(server);

  const serverProcess = await startServerProcess({ ...server.environment, LOAD_GAZETTEER: 'true' });
  onTestFinished(() => serverProcess.stop());

  await expect
    .poll(() => fetchEvent(event), { timeout: 20_000 })
    .toMatchObject({ locality: 'Potsdam' });
});

test('a backfill changes only the town and the zone label', async () => {
  const event = await createEvent(teacher, POTSDAM);
  await loadTestPlaces(server);
  server.clock.advanceBy({ minutes: 1 });

  await backfillLocalities(server.db, server.clock.now());

  expect(await fetchEvent(event)).toEqual({
    ...event,
    locality: 'Potsdam',
    zoneLabel: 'Potsdam time',
  });
});

test('a town that was matched against a partial import is corrected', async () => {
  const importStartedAt = server.clock.now();
  await importContent(server, buildDumpLine('Berlin||52.524|13.411|PPLC|DE.16|3400000|', 0));
  const event = await createEvent(teacher, POTSDAM);
  await loadTestPlaces(server);

  await backfillLocalities(server.db, importStartedAt);

  expect([event.locality, (await fetchEvent(event)).locality]).toEqual(['Berlin', 'Potsdam']);
});

test('an event at sea stays without a town', async () => {
  const event = await createEvent(teacher, { lat: 40, lng: -40 });
  await loadTestPlaces(server);

  await backfillLocalities(server.db, server.clock.now());

  expect(await fetchEvent(event)).toEqual(event);
});
