import { expect, test } from 'vitest';
import { formatEventLocation, formatSeatsLeft } from '../../../src/utils/eventLabels';
import { formatPersonName, formatTeacherName, getInitials } from '../../../src/utils/names';
import { formatDistance, formatPrice } from '../../../src/utils/numbers';

test.each([
  [0, 0.1],
  [4.23, 4.2],
  [9.96, 10],
  [24.6, 25],
])('a distance of %d km is shown as %d km', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(`${expected.toLocaleString()} km`);
});

test('a price of zero reads Free', () => {
  expect(formatPrice(0, 'EUR')).toBe('Free');
});

test.each([
  [0, 'Full'],
  [1, '1 place left'],
  [2, '2 places left'],
])('%i free seats read "%s"', (seatCount, expected) => {
  expect(formatSeatsLeft(seatCount)).toBe(expected);
});

test.each([
  ['Online', { mode: 'online', venueName: null, locality: null }],
  ['Lotus Loft, Berlin', { mode: 'in_person', venueName: 'Lotus Loft', locality: 'Berlin' }],
  ['Berlin', { mode: 'in_person', venueName: null, locality: 'Berlin' }],
  ['In person', { mode: 'in_person', venueName: null, locality: null }],
])('the location line reads "%s" for %j', (expected, event) => {
  expect(formatEventLocation(event)).toBe(expected);
});

test('a deleted teacher reads Former teacher', () => {
  expect(formatTeacherName(null)).toBe('Former teacher');
});

test('a person with no display name reads Student', () => {
  expect(formatPersonName({ displayName: '' })).toBe('Student');
});

test.each([
  ['ana maría lópez', 'AL'],
  ['Élodie', 'É'],
  ['🌿 Jo "Om"', 'JO'],
  ['山田 花子', '山花'],
  ['🌿', ''],
])('the initials of %s are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
