import type { EventPin } from '@unfurl/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BERLIN, createEvent } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import {
  copyEvent,
  createSeries,
  listAllIds,
  movePoint,
  setUpSearchTest,
} from '../../support/search.ts';

const { teacher, student } = setUpSearchTest();
const VIEWPORT = { north: 52.8, south: 52.2, east: 13.8, west: 13 };

async function listPins(query = {}): Promise<EventPin[]> {
  return (await getBody(student.get('/event-pins', { ...VIEWPORT, ...query }))).items;
}

test('a venue is one pin with its count and its most frequent style', async () => {
  for (const style of ['hatha', 'yin', 'yin']) await createEvent(teacher, { styles: [style] });
  const bounds = { north: BERLIN.lat, south: BERLIN.lat, east: BERLIN.lng, west: BERLIN.lng };
  expect(await listPins()).toEqual([
    {
      lat: expect.closeTo(BERLIN.lat, 9),
      lng: expect.closeTo(BERLIN.lng, 9),
      count: 3,
      style: 'yin',
      bounds,
    },
  ]);
});

test('every match is listed under exactly one pin', async () => {
  const original = await createEvent(teacher);
  const offsets = fc.sample(fc.noBias(fc.tuple(fc.nat(20), fc.nat(359))), 150);
  const points = offsets.map(([distanceKm, bearing]) => movePoint(BERLIN, distanceKm, bearing));
  const ids = [original.id, ...(await copyEvent(teacher, original.id, points))];

  const pins = await listPins();
  const idsByPin = await Promise.all(pins.map(pin => listAllIds(student, '/events', pin.bounds)));
  expect(pins.length).toBeLessThan(50);
  expect(idsByPin.map(pinIds => pinIds.length)).toEqual(pins.map(pin => pin.count));
  expect(idsByPin.flat().sort()).toEqual(ids.sort());
});

test('neighbours across a tile border share a pin until the map zooms in', async () => {
  await createEvent(teacher, { lat: 51.48, lng: -0.001 });
  await createEvent(teacher, { lat: 51.48, lng: 0.001 });
  expect(await listPins({ north: 52, south: 51, east: 0.5, west: -0.5 })).toHaveLength(1);
  expect(await listPins({ north: 51.482, south: 51.478, east: 0.003, west: -0.003 })).toHaveLength(
    2,
  );
});

test('a viewport may cross the antimeridian', async () => {
  for (const lng of [179, -179, 0]) await createEvent(teacher, { lat: -17, lng });
  const pins = await listPins({ north: -15, south: -19, west: 178, east: -178 });
  expect(pins.map(pin => pin.lng).sort()).toEqual([-179, 179]);
});

test('pins obey the filters', async () => {
  await createEvent(teacher, { title: 'Handstands' });
  await createEvent(teacher, { title: 'Handstands', styles: ['yin'] });
  await createEvent(teacher);
  expect(await listPins({ q: 'hanstands', styles: 'vinyasa' })).toMatchObject([{ count: 1 }]);
});

test('a weekly series counts once', async () => {
  await createSeries(teacher, [{}, {}, {}]);
  expect(await listPins()).toMatchObject([{ count: 1 }]);
});

test('an online event has no pin', async () => {
  await createEvent(teacher, { mode: 'online', ...BERLIN });
  expect(await listPins()).toEqual([]);
});

test('the pin of a private address is at its rounded point', async () => {
  await createEvent(teacher, { lat: 52.5243, lng: 13.4144, addressPrivate: true });
  const bounds = { north: 52.52, south: 52.52, east: 13.41, west: 13.41 };
  expect(await listPins()).toMatchObject([{ lat: 52.52, lng: 13.41, bounds }]);
});

test('a request without a viewport is refused', async () => {
  const { status, body } = await student.get('/event-pins');
  expect(status).toBe(422);
  expect(body.error.fields).toHaveProperty('north');
});
