import {
  EVENT_SORTS,
  EVENT_TYPES,
  eventSearchSchema,
  RADIUS_OPTIONS_KM,
  YOGA_STYLES,
} from '@unfurl/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DATE_PRESET_LABELS } from '../../../src/screens/discover/search/dateFilter.ts';
import { getHomePlace, listActiveFilters } from '../../../src/screens/discover/search/filters.ts';
import { formatEventCount } from '../../../src/screens/discover/search/labels.ts';
import {
  buildEventQuery,
  buildTeacherQuery,
} from '../../../src/screens/discover/search/queries.ts';
import { formatSuggestionReason } from '../../../src/utils/teacherLabels';
import { BERLIN, buildCriteria } from './criteria.ts';

test('every combination of filters builds a valid event query', () => {
  const filters = fc.record({
    place: fc.constantFrom(null, BERLIN),
    radiusKm: fc.constantFrom(...RADIUS_OPTIONS_KM),
    sort: fc.constantFrom(...EVENT_SORTS),
    dates: fc.constantFrom(...Object.keys(DATE_PRESET_LABELS)),
    styles: fc.subarray(YOGA_STYLES),
    types: fc.subarray(EVENT_TYPES),
    includeOnline: fc.boolean(),
  });
  fc.assert(
    fc.property(filters, fields =>
      eventSearchSchema.isValidSync(buildEventQuery(buildCriteria(fields))),
    ),
  );
});

test('a date filter is sent with the phone’s time zone', () => {
  expect(buildEventQuery(buildCriteria({ dates: 'tomorrow' }))).toMatchObject({
    from: '2027-03-02',
    to: '2027-03-02',
    tz: 'Europe/Berlin',
  });
});

test('the teacher query omits the filters that apply only to events', () => {
  const criteria = buildCriteria({
    text: 'mira',
    styles: ['yin'],
    dates: 'today',
    types: ['class'],
  });
  expect(buildTeacherQuery(criteria)).toEqual({ q: 'mira', styles: ['yin'] });
});

test('radius and sort are active only with a place', () => {
  const fields = { radiusKm: 5, sort: 'nearest' };
  expect(listActiveFilters(buildCriteria(fields))).toEqual([]);
  expect(listActiveFilters(buildCriteria({ ...fields, place: BERLIN }))).toEqual([
    'radiusKm',
    'sort',
  ]);
});

test('a home area on the prime meridian is a place', () => {
  const user = { homeName: 'Greenwich', homeLat: 51.48, homeLng: 0 };
  expect(getHomePlace(user)).toEqual({ name: 'Greenwich', lat: 51.48, lng: 0 });
});

test('a capped count is marked with a plus sign', () => {
  expect(formatEventCount({ count: 200, capped: true })).toBe('200+ events');
});

test.each([
  ['Teaches Yin nearby', ['hatha', 'yin'], ['yin'], true],
  ['Teaches Hatha in Lisbon', ['hatha', 'yin'], [], false],
  ['Teaches yoga nearby', ['other'], ['other'], true],
])('a suggestion reads "%s"', (expectedReason, styles, matchedStyles, nearby) => {
  const teacher = { styles, primaryCity: 'Lisbon' };
  expect(formatSuggestionReason({ teacher, matchedStyles, nearby })).toBe(expectedReason);
});
