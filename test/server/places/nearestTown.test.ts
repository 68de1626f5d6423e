import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { findNearestTown } from '../../../server/src/features/places/findNearestTown.ts';
import { createUser, type TestUser } from '../../support/factories.ts';
import { loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
let user: TestUser;

beforeAll(async () => {
  await loadTestPlaces(server);
  user = await createUser(server);
});

async function getTownName(lat: number, lng: number) {
  return (await user.get('/places/nearest', { lat, lng })).body.name;
}

test('a point in a neighbourhood is named after the city', async () => {
  expect(await getTownName(52.499, 13.404)).toBe('Berlin');
});

test('a city keeps its outskirts although a smaller town’s centre is closer', async () => {
  expect(await getTownName(37.724, -122.43)).toBe('San Francisco');
});

test('a town beside a larger city keeps its own centre', async () => {
  expect(await getTownName(37.81, -122.28)).toBe('Oakland');
});

test('a city does not extend into the next region', async () => {
  expect(await getTownName(40.75, -74.028)).toBe('Hoboken');
});

test('a point at sea has no town', async () => {
  expect((await user.get('/places/nearest', { lat: 37, lng: -125 })).status).toBe(404);
});

test('the centre of a point’s town belongs to that town', async () => {
  const point = fc.record({
    lat: fc.double({ min: 37.6, max: 37.9, noNaN: true }),
    lng: fc.double({ min: -122.6, max: -122.1, noNaN: true }),
  });
  await fc.assert(
    fc.asyncProperty(point, async position => {
      const town = await findNearestTown(server.db, position);
      expect(await findNearestTown(server.db, town!)).toEqual(town);
    }),
    { numRuns: 30 },
  );
});
