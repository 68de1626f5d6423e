import { afterEach, expect, test, vi } from 'vitest';
import { formatEventProgress } from '../../../src/utils/eventProgress';
import { buildEvent, NOW } from './builders.ts';

const retreat = buildEvent({ startHours: -48, durationHours: 146 });

// Berlin's clocks go forward on 28 March and back on 31 October.
const springRetreat = {
  ...retreat,
  startAt: '2027-03-26T15:00:00Z',
  startLocal: '2027-03-26T16:00',
  endAt: '2027-04-01T09:00:00Z',
  endLocal: '2027-04-01T11:00',
};
const autumnRetreat = {
  ...retreat,
  startAt: '2027-10-29T14:00:00Z',
  startLocal: '2027-10-29T16:00',
  endAt: '2027-11-04T10:00:00Z',
  endLocal: '2027-11-04T11:00',
};

afterEach(() => vi.unstubAllEnvs());

test('the day number of a retreat follows the venue, not the phone', () => {
  vi.stubEnv('TZ', 'Pacific/Honolulu');

  expect(formatEventProgress(retreat, NOW)).toBe('Day 3 of 7');
});

test('the day number of a retreat turns at midnight after a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(formatEventProgress(springRetreat, new Date('2027-03-29T00:00+02:00'))).toBe('Day 4 of 7');
});

test.each([
  ['2027-03-28T23:59+02:00', 'Day 3 of 7', springRetreat],
  ['2027-03-29T00:30+02:00', 'Happening now', springRetreat],
  ['2027-03-29T01:00+02:00', 'Day 4 of 7', springRetreat],
  ['2027-10-31T22:59+01:00', 'Day 3 of 7', autumnRetreat],
  ['2027-10-31T23:30+01:00', 'Happening now', autumnRetreat],
  ['2027-11-01T00:00+01:00', 'Day 4 of 7', autumnRetreat],
])('after a clock change, a phone in another zone shows %s as "%s"', (time, expected, event) => {
  vi.stubEnv('TZ', 'Asia/Tokyo');

  expect(formatEventProgress(event, new Date(time))).toBe(expected);
});
