import { expect, test } from 'vitest';
import {
  formatDateFilter,
  resolveDateRange,
} from '../../../src/screens/discover/search/dateFilter.ts';

test.each([
  ['any', '2027-03-01', undefined, undefined],
  ['today', '2027-03-01', '2027-03-01', '2027-03-01'],
  ['tomorrow', '2027-12-31', '2028-01-01', '2028-01-01'],
  ['weekend', '2027-03-01', '2027-03-06', '2027-03-07'],
  ['weekend', '2027-03-06', '2027-03-06', '2027-03-07'],
  ['weekend', '2027-03-07', '2027-03-07', '2027-03-07'],
  ['nextSevenDays', '2027-03-26', '2027-03-26', '2027-04-01'],
  [{ start: '2027-03-09' }, '2027-03-01', '2027-03-09', '2027-03-09'],
  [{ start: '2027-03-09', end: '2027-03-12' }, '2027-03-01', '2027-03-09', '2027-03-12'],
])('%j on %s runs from %s to %s', (filter, today, from, to) => {
  expect(resolveDateRange(filter, today)).toEqual({ from, to });
});

test.each([
  ['weekend', 'This weekend'],
  [{ start: '2027-03-06' }, 'Sat 6 Mar'],
  [{ start: '2027-03-06', end: '2027-03-12' }, '6–12 Mar'],
  [{ start: '2027-03-27', end: '2027-04-02' }, '27 Mar – 2 Apr'],
])('%j is labelled %s', (filter, expectedLabel) => {
  expect(formatDateFilter(filter)).toBe(expectedLabel);
});
