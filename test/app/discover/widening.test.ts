import { expect, test } from 'vitest';
import {
  findTeacherWideningOption,
  listWideningOptions,
} from '../../../src/screens/discover/search/widening.ts';
import { BERLIN, buildCriteria } from './criteria.ts';

const NARROW_CRITERIA = buildCriteria({
  place: BERLIN,
  dates: 'today',
  styles: ['yin'],
  text: 'gong',
});

test('options run from the smallest change to the largest', () => {
  expect(listWideningOptions(NARROW_CRITERIA).map(option => option.label)).toEqual([
    'Search within 50 km',
    'Search within 100 km',
    'Search any date',
    'Search all styles',
    'Clear filters',
    'Search anywhere',
    'Search without these words',
    'Show all events',
  ]);
});

test('the last option removes every restriction', () => {
  const { changes } = listWideningOptions(NARROW_CRITERIA).at(-1);
  expect({ ...NARROW_CRITERIA, ...changes }).toEqual(buildCriteria());
});

test('clearing filters does not shrink a large radius', () => {
  const options = listWideningOptions({ ...NARROW_CRITERIA, radiusKm: 100 });
  expect(options.find(option => option.label === 'Clear filters').changes.radiusKm).toBe(100);
});

test('an unrestricted search cannot be widened', () => {
  expect(listWideningOptions(buildCriteria())).toEqual([]);
});

test.each([
  ['Search anywhere', { place: BERLIN, styles: ['yin'] }],
  ['Search all styles', { place: BERLIN, styles: ['yin'], text: 'mira' }],
  ['Search without these words', { place: BERLIN, text: 'mira' }],
  [undefined, { dates: 'today' }],
])('an empty teacher search offers %s', (expectedLabel, fields) => {
  expect(findTeacherWideningOption(buildCriteria(fields))?.label).toBe(expectedLabel);
});
