import { expect, test } from 'vitest';
import {
  createSuggestionPin,
  isPinForAddress,
  selectVenueSuggestions,
} from '../../../src/utils/venuePins';

const TOWN = { name: 'Zürich', precision: 'town', lat: 47.37, lng: 8.54 };
const REGION = { name: 'Zürich', precision: 'region', lat: 47.4, lng: 8.7 };
const BUILDING = { name: 'Seeweg 12, 8001 Zürich', precision: 'address', lat: 47.36, lng: 8.55 };

test.each([
  ['zur', TOWN, 'Zürich'],
  ['Seeweg 3, zur ', TOWN, 'Seeweg 3, Zürich'],
  ['Seeweg 3 Zurich', TOWN, 'Seeweg 3 Zurich'],
  ['12 seeweg', BUILDING, 'Seeweg 12, 8001 Zürich'],
  ['Seeweg 12, 2nd floor, Zürich', BUILDING, 'Seeweg 12, 2nd floor, Zürich'],
])('a suggestion completes "%s" without losing a part', (typedAddress, place, expected) => {
  expect(createSuggestionPin(typedAddress, place).address).toBe(expected);
});

test('the pin of a suggested town is dropped when a street is added', () => {
  expect(isPinForAddress(createSuggestionPin('Zürich', TOWN), 'Seeweg 12, Zürich')).toBe(false);
});

test('a region is not suggested as a venue', () => {
  expect(selectVenueSuggestions([REGION, TOWN])).toEqual([TOWN]);
});

test('a town is not suggested beside a building', () => {
  expect(selectVenueSuggestions([BUILDING, TOWN])).toEqual([BUILDING]);
});
