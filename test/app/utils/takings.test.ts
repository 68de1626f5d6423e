import { expect, test } from 'vitest';
import { findDefaultMonth, groupTakingsByCurrency } from '../../../src/utils/takings';

function createTakings(month, currency, paidMinor) {
  return { month, currency, paymentCount: 1, paidMinor, returnedMinor: 0 };
}

const EURO_TAKINGS = [createTakings('2027-03', 'EUR', 500), createTakings('2026-11', 'EUR', 200)];

test('months without payments are filled in, oldest first', () => {
  const [{ months }] = groupTakingsByCurrency(EURO_TAKINGS);

  expect(months.map(({ month, paidMinor }) => [month, paidMinor])).toEqual([
    ['2026-11', 200],
    ['2026-12', 0],
    ['2027-01', 0],
    ['2027-02', 0],
    ['2027-03', 500],
  ]);
});

test('each currency has its own series', () => {
  const takings = [createTakings('2027-03', 'JPY', 1500), createTakings('2027-03', 'EUR', 500)];

  expect(groupTakingsByCurrency(takings).map(series => series.months[0])).toEqual(takings);
});

test.each([
  ['2026-11', '2026-11'],
  ['2027-01', '2027-03'],
  ['2027-08', '2027-03'],
])('in %s the chart opens on %s', (currentMonth, expected) => {
  const [{ months }] = groupTakingsByCurrency(EURO_TAKINGS);

  expect(findDefaultMonth(months, currentMonth)).toBe(expected);
});
