// A wall time is a `YYYY-MM-DDTHH:mm` string: what a clock shows, with no time zone.
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatISO } from 'date-fns/formatISO';
import { countDaysBetween, formatDate, formatDayLabel, toCalendarDate } from './calendarDates';
import { formatCount } from './numbers';
import { joinParts } from './text';

const MAX_RELATIVE_PAST_DAYS = 6;

// A formatter keeps the zone it was created in, and the phone's zone can change while the app runs.
const clockFormattersByOffset = new Map<number, Intl.DateTimeFormat>();
let cachedZone: { offset: number; name: string } | undefined;

/** Returns the phone's IANA time zone, which can change while the app runs. */
export function getDeviceTimeZone(): string {
  const offset = new Date().getTimezoneOffset();
  // Creating a formatter is a slow native call on Hermes.
  if (cachedZone?.offset !== offset) {
    cachedZone = { offset, name: Intl.DateTimeFormat().resolvedOptions().timeZone };
  }
  return cachedZone.name;
}

/** Returns the wall time of `instant` in the phone's time zone. */
export function toWallTime(instant: Date | string): string {
  return formatISO(new Date(instant)).slice(0, 16);
}

export function getWallDate(wallTime: string): string {
  return wallTime.slice(0, 10);
}

/** "18:30" or "6:30 PM", as the phone's locale has it. */
export function formatClockTime(wallTime: string): string {
  // The time is set on a day with no clock change, so a gap in the phone's zone cannot shift it.
  const time = new Date(`2020-01-15${wallTime.slice(10)}`);
  let formatter = clockFormattersByOffset.get(time.getTimezoneOffset());
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
    clockFormattersByOffset.set(time.getTimezoneOffset(), formatter);
  }
  return formatter.format(time);
}

/** "Tomorrow, 18:30" or "Sat 16 Jan, 18:30". */
export function formatDayAndTime(wallTime: string, now: Date): string {
  return `${formatDayLabel(getWallDate(wallTime), now)}, ${formatClockTime(wallTime)}`;
}

/** "18:30 tomorrow" or "18:30 on Saturday 16 January", in the phone's zone, to end a sentence. */
export function formatDeadline(deadline: Date | string, now: Date): string {
  const wallTime = toWallTime(deadline);
  const date = getWallDate(wallTime);
  const dayLabel = formatDayLabel(date, now, 'long');
  const isRelativeDay = dayLabel !== formatDate(date, now, 'long');
  return `${formatClockTime(wallTime)} ${isRelativeDay ? dayLabel.toLowerCase() : `on ${dayLabel}`}`;
}

function formatHoursAndMinutes(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / minutesInHour);
  const remainder = minuteCount % minutesInHour;
  return joinParts([hourCount > 0 && `${hourCount} h`, remainder > 0 && `${remainder} min`], ' ');
}

/** "90 min" below two hours, and "2 h" or "2 h 30 min" from there. */
export function formatMinutes(minuteCount: number): string {
  return minuteCount < 2 * minutesInHour
    ? `${minuteCount} min`
    : formatHoursAndMinutes(minuteCount);
}

function countLocalDays(earlier: Date, later: Date): number {
  return countDaysBetween(toCalendarDate(earlier), toCalendarDate(later));
}

/** Returns the interval in its largest unit. */
function formatInterval(earlier: Date, later: Date): string {
  const minuteCount = differenceInMinutes(later, earlier);
  if (minuteCount < minutesInHour) return `${minuteCount} min`;
  if (minuteCount < minutesInDay) return `${Math.floor(minuteCount / minutesInHour)} h`;
  return formatCount(Math.max(countLocalDays(earlier, later), 1), 'day');
}

/** "Just now", "2 h ago" or "3 days ago", and the date from a week on. */
export function formatTimeAgo(instant: Date | string, now: Date): string {
  const past = new Date(instant);
  if (countLocalDays(past, now) > MAX_RELATIVE_PAST_DAYS)
    return formatDate(toCalendarDate(past), now);
  return differenceInMinutes(now, past) < 1 ? 'Just now' : `${formatInterval(past, now)} ago`;
}

/** "now", "in 25 min", "in 1 h 55 min", "in 30 h" or "in 3 days". */
export function formatTimeUntil(instant: Date | string, now: Date): string {
  const minuteCount = differenceInMinutes(instant, now);
  if (minuteCount < 1) return 'now';
  if (minuteCount < 3 * minutesInHour) return `in ${formatHoursAndMinutes(minuteCount)}`;
  // A count of the phone's days could contradict "Tomorrow" at a venue in another time zone.
  if (minuteCount < 2 * minutesInDay) return `in ${Math.floor(minuteCount / minutesInHour)} h`;
  return `in ${formatInterval(now, new Date(instant))}`;
}

/** The minutes and seconds until `deadline`, such as "14:05". It stops at "0:00". */
export function formatCountdown(deadline: Date | string, now: Date): string {
  const secondCount = Math.max(0, Math.ceil((new Date(deadline).getTime() - now.getTime()) / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
