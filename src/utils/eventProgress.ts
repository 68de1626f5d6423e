import type { YogaEvent } from '@unfurl/contract';
import { countDaysBetween, toCalendarDate } from './calendarDates';
import { hasEventEnded, hasEventStarted } from './eventActions';
import { countEventDays, getEventDate, isShownInDeviceTime } from './eventTimes';
import { formatTimeUntil, getWallDate } from './times';

/**
 * Returns the date at `now` on the clock that `event` is shown in. A phone at the venue follows its
 * clock changes. A phone elsewhere knows only the venue's UTC offset at the start.
 */
function getCurrentEventDate(event: YogaEvent, now: Date): string {
  if (isShownInDeviceTime(event)) return toCalendarDate(now);
  const offsetMs = Date.parse(`${event.startLocal}:00Z`) - Date.parse(event.startAt);
  return getWallDate(new Date(now.getTime() + offsetMs).toISOString());
}

/** "Day 3 of 7" for a `date` within an event of several days. */
export function formatEventDayNumber(event: YogaEvent, date: string): string {
  const dayCount = countEventDays(event);
  const dayNumber = countDaysBetween(getEventDate(event), date) + 1;
  return `Day ${Math.min(dayNumber, dayCount)} of ${dayCount}`;
}

/** "Starts in 25 min", "Happening now", "Day 3 of 7" or "Ended". */
export function formatEventProgress(event: YogaEvent, now: Date): string {
  if (!hasEventStarted(event, now)) return `Starts ${formatTimeUntil(event.startAt, now)}`;
  if (hasEventEnded(event, now)) return 'Ended';
  if (countEventDays(event) === 1) return 'Happening now';
  return formatEventDayNumber(event, getCurrentEventDate(event, now));
}
