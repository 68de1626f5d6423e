import type { YogaEvent } from '@unfurl/contract';
import { countDaysBetween, toCalendarDate } from './calendarDates';
import { hasEventEnded, hasEventStarted } from './eventActions';
import { countEventDays, getEventDate, isShownInDeviceTime } from './eventTimes';
import { formatTimeUntil, getWallDate } from './times';

/** Returns the date at `now` on a clock that shows `wallTime` at `instant` and is never changed. */
function getDateAtOffset(now: Date, wallTime: string, instant: string): string {
  const offsetMs = Date.parse(`${wallTime}:00Z`) - Date.parse(instant);
  return getWallDate(new Date(now.getTime() + offsetMs).toISOString());
}

/**
 * Returns the date at `now` on the clock that `event` is shown in. A phone away from the venue knows
 * the venue's UTC offsets at the start and the end, but not when a clock change between them occurs.
 * The result is null for the hour around midnight in which the two give different dates.
 */
function findCurrentEventDate(event: YogaEvent, now: Date): string | null {
  if (isShownInDeviceTime(event)) return toCalendarDate(now);
  const date = getDateAtOffset(now, event.startLocal, event.startAt);
  return date === getDateAtOffset(now, event.endLocal, event.endAt) ? date : null;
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
  const date = countEventDays(event) > 1 ? findCurrentEventDate(event, now) : null;
  return date ? formatEventDayNumber(event, date) : 'Happening now';
}
