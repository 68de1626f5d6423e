// A calendar date is a `YYYY-MM-DD` string with no time zone. Such strings sort chronologically.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
const DATE_PATTERNS = { short: 'EEE d MMM', long: 'EEEE d MMMM' };

export type DateLength = keyof typeof DATE_PATTERNS;

/** One day, or an inclusive range when `end` is set. */
export interface DateSelection {
  start: string;
  end?: string;
}

/** Returns the date of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: string, end: string): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const daysSinceMonday = getISODay(parseISO(date)) - 1;
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(date, index - daysSinceMonday));
}

/** Returns the whole weeks that cover the month beginning on `monthStart`. */
export function listMonthWeeks(monthStart: string): string[][] {
  const weekCount = getWeeksInMonth(parseISO(monthStart), { weekStartsOn: 1 });
  return Array.from({ length: weekCount }, (_, index) =>
    listWeekDates(addCalendarDays(monthStart, index * 7)),
  );
}

/** Returns every date of the month that contains `date`. */
export function listMonthDates(date: string): string[] {
  const dayCount = getDaysInMonth(parseISO(date));
  return Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(getMonthStart(date), index),
  );
}

/** Completes a half-made range with `date`, in either order, or starts a new range at `date`. */
export function extendDateSelection(selection: DateSelection | null, date: string): DateSelection {
  if (!selection || selection.end) return { start: date };
  return date < selection.start
    ? { start: date, end: selection.start }
    : { start: selection.start, end: date };
}

/** Formats `date` with a date-fns `pattern`. */
export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "Sat 16 Jan" or "Saturday 16 January", with the year when it is not the year of `now`. */
export function formatDate(date: string, now: Date, length: DateLength = 'short'): string {
  const yearPattern = date.startsWith(String(now.getFullYear())) ? '' : ' yyyy';
  return formatCalendarDate(date, DATE_PATTERNS[length] + yearPattern);
}

/** "Yesterday", "Today" or "Tomorrow", and otherwise the result of `formatDate`. */
export function formatDayLabel(date: string, now: Date, length: DateLength = 'short'): string {
  return (
    RELATIVE_DAY_LABELS[countDaysBetween(toCalendarDate(now), date)] ??
    formatDate(date, now, length)
  );
}
