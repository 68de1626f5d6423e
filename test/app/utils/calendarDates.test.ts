import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addCalendarDays,
  countDaysBetween,
  extendDateSelection,
  formatDayLabel,
  listMonthWeeks,
} from '../../../src/utils/calendarDates';

afterEach(() => {
  vi.unstubAllEnvs();
});

test('day arithmetic agrees with UTC in zones whose clocks change at midnight', () => {
  const zones = fc.constantFrom('America/Santiago', 'America/Havana', 'Asia/Beirut');
  fc.assert(
    fc.property(zones, fc.integer({ min: -365, max: 365 }), (zone, dayCount) => {
      vi.stubEnv('TZ', zone);
      const expected = new Date(Date.UTC(2027, 0, 1 + dayCount)).toISOString().slice(0, 10);
      expect(addCalendarDays('2027-01-01', dayCount)).toBe(expected);
      expect(countDaysBetween('2027-01-01', expected)).toBe(dayCount);
    }),
    { examples: [['America/Santiago', 247]] },
  );
});

test.each([
  ['2027-02-01', 4, '2027-02-01', '2027-02-28'],
  ['2027-08-01', 6, '2027-07-26', '2027-09-05'],
])('the month of %s has %i weeks, from %s to %s', (monthStart, weekCount, firstDate, lastDate) => {
  const weeks = listMonthWeeks(monthStart);
  expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([weekCount, firstDate, lastDate]);
});

test.each([
  ['2027-12-30', 'Yesterday'],
  ['2027-12-31', 'Today'],
  ['2028-01-01', 'Tomorrow'],
  ['2027-12-01', 'Wed 1 Dec'],
  ['2028-01-02', 'Sun 2 Jan 2028'],
])('on 31 December 2027, %s reads "%s"', (date, expected) => {
  expect(formatDayLabel(date, new Date(2027, 11, 31, 23, 59))).toBe(expected);
});

test.each([
  ['2027-03-10', '2027-03-16'],
  ['2027-03-16', '2027-03-10'],
])('pressing %s and then %s selects the range between them', (first, second) => {
  expect(extendDateSelection(extendDateSelection(null, first), second)).toEqual({
    start: '2027-03-10',
    end: '2027-03-16',
  });
});

test('a press after a complete range starts a new range', () => {
  const range = { start: '2027-03-10', end: '2027-03-16' };
  expect(extendDateSelection(range, '2027-03-12')).toEqual({ start: '2027-03-12' });
});
