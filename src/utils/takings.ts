import type { Currency, MonthlyTakings } from '@unfurl/contract';
import { addCalendarMonths } from './calendarDates';

const MIN_MONTH_COUNT = 4;

export interface TakingsSeries {
  currency: Currency;
  /** Consecutive months, oldest first. */
  months: MonthlyTakings[];
}

export function computeNetMinor({ paidMinor, returnedMinor }: MonthlyTakings): number {
  return paidMinor - returnedMinor;
}

function createNextMonth({ month, currency }: MonthlyTakings): MonthlyTakings {
  const nextMonth = addCalendarMonths(`${month}-01`, 1).slice(0, 7);
  return { month: nextMonth, currency, paymentCount: 0, paidMinor: 0, returnedMinor: 0 };
}

/** Pads only at the end, because months before `oldest` may be on a page that is not loaded. */
function fillMonths(oldest: MonthlyTakings, items: MonthlyTakings[]): MonthlyTakings[] {
  const months = [oldest];
  let next = createNextMonth(oldest);
  while (months.length < MIN_MONTH_COUNT || items.some(item => item.month >= next.month)) {
    months.push(items.find(item => item.month === next.month) ?? next);
    next = createNextMonth(next);
  }
  return months;
}

/** `takings` is ordered newest first. Amounts in different currencies never share a series. */
export function groupTakingsByCurrency(takings: MonthlyTakings[]): TakingsSeries[] {
  const oldestByCurrency = new Map(takings.map(item => [item.currency, item]));
  return [...oldestByCurrency].map(([currency, oldest]) => {
    const items = takings.filter(item => item.currency === currency);
    return { currency, months: fillMonths(oldest, items) };
  });
}

/** Returns the first month with payments from `currentMonth` on, or else the last one before it. */
export function findDefaultMonth(
  months: MonthlyTakings[],
  currentMonth: string,
): string | undefined {
  const paidMonths = months.filter(item => item.paymentCount > 0).map(item => item.month);
  return paidMonths.find(month => month >= currentMonth) ?? paidMonths.at(-1);
}
