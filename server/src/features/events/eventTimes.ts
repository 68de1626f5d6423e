import { MAX_EVENT_DAYS, type EventInput, type EventTimes } from '@unfurl/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createFieldError } from '../../http/httpError.ts';
import {
  addCalendarDays,
  formatWallTime,
  parseTimeZone,
  parseWallTime,
} from '../../utils/timeZones.ts';

/** The zone label also depends on the venue, so it is derived when the event is written. */
export type TimeDetails = Omit<EventTimes, 'zoneLabel'>;

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/** Returns "16 March" for `2027-03-16T20:30`. */
export function formatDay(wallTime: string): string {
  return format(parseISO(wallTime.slice(0, 10)), 'd MMMM');
}

function parseDateTime(text: string, zone: string, field: string): Date {
  const instant = OFFSET_PATTERN.test(text) ? new Date(text) : parseWallTime(text, zone);
  if (instant) return instant;
  const day = formatDay(text);
  throw createFieldError(
    field,
    `The clocks go forward on ${day}, so ${text.slice(11, 16)} does not exist`,
  );
}

/** Converts the input's times to instants and wall times, and checks the event's length. */
export function resolveEventTimes(
  input: Pick<EventInput, 'startAt' | 'endAt' | 'timezone'>,
): TimeDetails {
  const timezone = parseTimeZone(input.timezone, 'timezone');
  const start = parseDateTime(input.startAt, timezone, 'startAt');
  const end = parseDateTime(input.endAt, timezone, 'endAt');

  const durationMs = end.getTime() - start.getTime();
  if (durationMs <= 0) throw createFieldError('endAt', 'The end must be after the start');
  if (durationMs > MAX_EVENT_DAYS * millisecondsInDay) {
    throw createFieldError('endAt', `An event lasts at most ${MAX_EVENT_DAYS} days`);
  }

  return {
    startAt: start.toISOString(),
    endAt: end.toISOString(),
    timezone,
    startLocal: formatWallTime(start, timezone),
    endLocal: formatWallTime(end, timezone),
  };
}

/** Moves an event by whole days. Its wall times stay the same across a clock change. */
export function shiftEventTimes(times: TimeDetails, dayCount: number): TimeDetails {
  return resolveEventTimes({
    startAt: addCalendarDays(times.startLocal, dayCount),
    endAt: addCalendarDays(times.endLocal, dayCount),
    timezone: times.timezone,
  });
}
