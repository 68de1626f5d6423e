// An in-person event is shown in its venue's time, and an online event in the phone's.
import type { EventSnapshot } from '@unfurl/contract';
import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  formatDate,
  formatDayLabel,
  type DateLength,
} from './calendarDates';
import { formatCount } from './numbers';
import { joinParts } from './text';
import { formatClockTime, formatDayAndTime, formatMinutes, getWallDate, toWallTime } from './times';

type TimedEvent = Omit<EventSnapshot, 'venueName' | 'timezone'>;

function getStartWallTime(event: TimedEvent): string {
  return event.mode === 'online' ? toWallTime(event.startAt) : event.startLocal;
}

function getEndWallTime(event: TimedEvent): string {
  return event.mode === 'online' ? toWallTime(event.endAt) : event.endLocal;
}

/** False when the start or the end of `event` is shown in a venue's time that is not the phone's. */
export function isShownInDeviceTime(event: TimedEvent): boolean {
  return (
    getStartWallTime(event) === toWallTime(event.startAt) &&
    getEndWallTime(event) === toWallTime(event.endAt)
  );
}

/** Returns the calendar date that `event` is grouped under. */
export function getEventDate(event: TimedEvent): string {
  return getWallDate(getStartWallTime(event));
}

/** Returns 1 for an event of up to 24 hours, and otherwise the number of dates that it covers. */
export function countEventDays(event: TimedEvent): number {
  if (differenceInMinutes(event.endAt, event.startAt) <= minutesInDay) return 1;
  const end = getEndWallTime(event);
  const lastDate = addCalendarDays(getWallDate(end), end.endsWith('T00:00') ? -1 : 0);
  return countDaysBetween(getEventDate(event), lastDate) + 1;
}

/** Appends the zone, or an online teacher's own time, when the event's clock is not the phone's. */
function appendZone(text: string, event: TimedEvent): string {
  if (toWallTime(event.startAt) === event.startLocal) return text;
  if (event.mode === 'in_person') return `${text} ${event.zoneLabel}`;
  const teacherDate = getWallDate(event.startLocal);
  const weekday = teacherDate !== getEventDate(event) && formatCalendarDate(teacherDate, 'EEE');
  return `${text} (${joinParts([weekday, formatClockTime(event.startLocal), event.zoneLabel], ' ')})`;
}

/** "Tomorrow", "Sat 16 Jan", or "Sat 16 Jan – Fri 22 Jan" for an event of several days. */
export function formatEventDay(event: TimedEvent, now: Date, length: DateLength = 'short'): string {
  const firstDate = getEventDate(event);
  const dayCount = countEventDays(event);
  if (dayCount === 1) return formatDayLabel(firstDate, now, length);
  return `${formatDate(firstDate, now)} – ${formatDate(addCalendarDays(firstDate, dayCount - 1), now)}`;
}

/** "Tomorrow, 18:30", "Tomorrow, 20:30 New York time" or "Today, 18:30 (12:30 New York time)". */
export function formatEventStart(event: TimedEvent, now: Date): string {
  return appendZone(formatDayAndTime(getStartWallTime(event), now), event);
}

/** "18:30 – 20:00", or "Sat 16:00 – Fri 11:00" over several days, with the zone when it differs. */
export function formatEventTimeRange(event: TimedEvent): string {
  const isMultiDay = countEventDays(event) > 1;
  const times = [getStartWallTime(event), getEndWallTime(event)].map(wallTime =>
    joinParts(
      [isMultiDay && formatCalendarDate(getWallDate(wallTime), 'EEE'), formatClockTime(wallTime)],
      ' ',
    ),
  );
  return appendZone(times.join(' – '), event);
}

/** "90 min", "2 h 30 min" or "7 days". */
export function formatEventDuration(event: TimedEvent): string {
  const dayCount = countEventDays(event);
  return dayCount > 1
    ? formatCount(dayCount, 'day')
    : formatMinutes(differenceInMinutes(event.endAt, event.startAt));
}
