import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  formatClockTime,
  formatCountdown,
  formatDeadline,
  formatMinutes,
  formatTimeAgo,
  formatTimeUntil,
} from '../../../src/utils/times';

const now = new Date('2027-03-16T11:00Z');

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/Berlin');
});

afterEach(() => {
  vi.unstubAllEnvs();
});

test('a wall time inside the phone’s clock-change gap is not shifted', () => {
  expect(formatClockTime('2027-03-28T02:30')).toMatch(/^0?2.30/);
});

test('a wall time reads the same after the phone changes zone', () => {
  const expected = formatClockTime('2027-03-16T18:30');
  vi.stubEnv('TZ', 'Asia/Tokyo');
  expect(formatClockTime('2027-03-16T18:30')).toBe(expected);
});

test.each([
  ['2027-03-16T17:30Z', 'today'],
  ['2027-03-17T17:30Z', 'tomorrow'],
  ['2027-03-30T16:30Z', 'on Tuesday 30 March'],
])('a deadline of %s is 18:30 %s', (deadline, day) => {
  expect(formatDeadline(deadline, now)).toBe(`${formatClockTime('2027-01-01T18:30')} ${day}`);
});

test.each([
  ['2027-03-16T11:02Z', 'Just now'],
  ['2027-03-16T10:59:01Z', 'Just now'],
  ['2027-03-16T10:01Z', '59 min ago'],
  ['2027-03-16T09:00Z', '2 h ago'],
  ['2027-03-15T11:00Z', '1 day ago'],
  ['2027-03-10T08:00Z', '6 days ago'],
  ['2027-03-09T20:00Z', 'Tue 9 Mar'],
])('a message from %s reads "%s"', (instant, expected) => {
  expect(formatTimeAgo(instant, now)).toBe(expected);
});

test.each([
  ['2027-03-16T10:00Z', 'now'],
  ['2027-03-16T11:25Z', 'in 25 min'],
  ['2027-03-16T12:55Z', 'in 1 h 55 min'],
  ['2027-03-16T13:00Z', 'in 2 h'],
  ['2027-03-16T17:20Z', 'in 6 h'],
  ['2027-03-18T02:30Z', 'in 39 h'],
  ['2027-03-19T06:00Z', 'in 3 days'],
])('a start at %s reads "%s"', (instant, expected) => {
  expect(formatTimeUntil(instant, now)).toBe(expected);
});

test.each([
  ['2027-03-16T11:14:05Z', '14:05'],
  ['2027-03-16T11:00:00.001Z', '0:01'],
  ['2027-03-16T10:59Z', '0:00'],
])('the countdown to %s reads %s', (deadline, expected) => {
  expect(formatCountdown(deadline, now)).toBe(expected);
});

test.each([
  [119, '119 min'],
  [120, '2 h'],
  [150, '2 h 30 min'],
])('%i minutes read "%s"', (minuteCount, expected) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
});
