import { computeDistanceKm, eventPinsQuerySchema } from '@unfurl/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  computeOverviewBounds,
  computePinViewport,
  findCoveringCircle,
  isPinInside,
} from '../../../src/screens/discover/search/mapViewport.ts';
import {
  createBoundsAround,
  getBoundsCenter,
  getLongitudeSpan,
} from '../../../src/utils/geoBounds.ts';
import { BERLIN } from './criteria.ts';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

function buildVenuePin({ lat, lng }) {
  return { lat, lng, bounds: { north: lat, south: lat, east: lng, west: lng } };
}

test('the bounds around any point are a valid viewport', () => {
  fc.assert(
    fc.property(pointArbitrary, point =>
      eventPinsQuerySchema.isValidSync(createBoundsAround(point, 100)),
    ),
  );
});

test('the bounds around any point are centred on it, also across the antimeridian', () => {
  fc.assert(
    fc.property(pointArbitrary, point => {
      const center = getBoundsCenter(createBoundsAround(point, 100));
      expect(computeDistanceKm(center, point)).toBeCloseTo(0);
    }),
  );
});

test('the overview contains every pin', () => {
  const pins = [BERLIN, { lat: 38.7, lng: -9.1 }].map(buildVenuePin);
  const overview = computeOverviewBounds(pins);
  expect(pins.map(pin => isPinInside(pin, overview))).toEqual([true, true]);
});

test('selecting a single venue keeps the zoom', () => {
  const viewport = createBoundsAround(BERLIN, 25);
  const pinViewport = computePinViewport(buildVenuePin({ lat: 52.6, lng: 13.5 }), viewport);
  expect(getLongitudeSpan(pinViewport)).toBeCloseTo(getLongitudeSpan(viewport));
});

test('selecting a cluster zooms in around its venues', () => {
  const bounds = createBoundsAround(BERLIN, 2);
  const span = getLongitudeSpan(computePinViewport({ bounds }, createBoundsAround(BERLIN, 25)));
  expect(span / getLongitudeSpan(bounds)).toBeGreaterThan(1);
  expect(span / getLongitudeSpan(bounds)).toBeLessThan(3);
});

test.each([
  [1, 5],
  [7, 10],
  [8, 25],
  [70, 100],
  [80, undefined],
])(
  'a square viewport of half-width %d km needs a radius of %s',
  (halfWidthKm, expectedRadiusKm) => {
    expect(findCoveringCircle(createBoundsAround(BERLIN, halfWidthKm))?.radiusKm).toBe(
      expectedRadiusKm,
    );
  },
);
