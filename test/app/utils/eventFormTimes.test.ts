import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listWeeklyDates, moveStart } from '../../../src/utils/eventFormTimes';

const TIMES = {
  startAt: '2027-03-16T18:30',
  endAt: '2027-03-16T19:45',
  repeatWeeklyUntil: '2027-04-06',
};

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterEach(() => void vi.unstubAllEnvs());

test('the end follows the start past midnight', () => {
  expect(moveStart(TIMES, '2027-03-16T23:30').endAt).toBe('2027-03-17T00:45');
});

test('a clock change in the phone’s zone does not shift the end', () => {
  expect(moveStart(TIMES, '2027-03-28T01:15').endAt).toBe('2027-03-28T02:30');
});

test('the last date of a series follows the start', () => {
  expect(moveStart(TIMES, '2027-03-18T18:30').repeatWeeklyUntil).toBe('2027-04-08');
});

test.each([
  ['2027-03-29', ['2027-03-16', '2027-03-23']],
  ['2027-03-30', ['2027-03-16', '2027-03-23', '2027-03-30']],
])('a series until %s has the dates %j', (untilDate, expectedDates) => {
  expect(listWeeklyDates('2027-03-16', untilDate)).toEqual(expectedDates);
});
