import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';
import { addCalendarDays, countDaysBetween } from './calendarDates';
import { getWallDate } from './times';

export interface EventFormTimes {
  /** A wall time in the event's zone, like `endAt`. */
  startAt: string;
  endAt: string;
  repeatWeeklyUntil: string | null;
}

/** Reads `wallTime` as UTC, so that a clock change in the phone's zone cannot affect arithmetic. */
function toUtcMilliseconds(wallTime: string): number {
  return Date.parse(`${wallTime}:00Z`);
}

export function countWallMinutes(startAt: string, endAt: string): number {
  return (toUtcMilliseconds(endAt) - toUtcMilliseconds(startAt)) / millisecondsInMinute;
}

/** Moves the start, and keeps the event's duration and its number of weekly dates. */
export function moveStart(times: EventFormTimes, startAt: string): EventFormTimes {
  const shiftMs = toUtcMilliseconds(startAt) - toUtcMilliseconds(times.startAt);
  const dayCount = countDaysBetween(getWallDate(times.startAt), getWallDate(startAt));
  return {
    startAt,
    endAt: new Date(toUtcMilliseconds(times.endAt) + shiftMs).toISOString().slice(0, 16),
    repeatWeeklyUntil:
      times.repeatWeeklyUntil && addCalendarDays(times.repeatWeeklyUntil, dayCount),
  };
}

export function replaceWallDate(wallTime: string, date: string): string {
  return date + wallTime.slice(date.length);
}

export function addCalendarWeeks(date: string, weekCount: number): string {
  return addCalendarDays(date, weekCount * daysInWeek);
}

/** Returns `firstDate` and each weekly repeat up to and including `untilDate`. */
export function listWeeklyDates(firstDate: string, untilDate: string): string[] {
  const repeatCount = Math.floor(countDaysBetween(firstDate, untilDate) / daysInWeek);
  return Array.from({ length: repeatCount + 1 }, (_, index) => addCalendarWeeks(firstDate, index));
}

/** Returns the first weekly repeat of `date` that is after both `date` and `today`. */
export function findNextWeeklyDate(date: string, today: string): string {
  const elapsedWeekCount = Math.floor(countDaysBetween(date, today) / daysInWeek);
  return addCalendarWeeks(date, Math.max(elapsedWeekCount, 0) + 1);
}
