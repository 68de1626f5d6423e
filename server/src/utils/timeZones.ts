import { tzOffset } from '@date-fns/tz';
import { TIME_ZONE_MESSAGE } from '@unfurl/contract';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createFieldError } from '../http/httpError.ts';

// ICU reports these zones under the city's former name or spelling.
const CURRENT_CITY_NAMES: Record<string, string> = {
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho_Chi_Minh',
};

// ICU also accepts three-letter names that IANA does not define, and reads BST as Bangladesh.
const AMBIGUOUS_NAME_PATTERN = /^(?!UTC|UCT|GMT|[CEMW]ET|[EHM]ST|PRC|RO[CK])[A-Z]{3}$/i;

// Keyed by the lower-case name, so it is bounded by the number of zones.
const canonicalZones = new Map<string, string>();

function applyCurrentCityName(zone: string): string {
  return zone.replace(/[^/]+$/, city => CURRENT_CITY_NAMES[city] ?? city);
}

/** Returns the zone's canonical name. Throws a 422 on `field` when the zone does not exist. */
export function parseTimeZone(name: string, field: string): string {
  let zone = canonicalZones.get(name.toLowerCase());
  if (zone) return zone;
  if (AMBIGUOUS_NAME_PATTERN.test(name)) throw createFieldError(field, TIME_ZONE_MESSAGE);
  try {
    zone = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    throw createFieldError(field, TIME_ZONE_MESSAGE);
  }
  zone = applyCurrentCityName(zone);
  canonicalZones.set(name.toLowerCase(), zone);
  return zone;
}

export function listTimeZones(): string[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone').map(applyCurrentCityName), 'UTC'])];
}

/** Returns the wall time in `zone`, such as `2027-03-16T20:30`. */
export function formatWallTime(instant: Date, zone: string): string {
  const shifted = new Date(instant.getTime() + tzOffset(zone, instant) * millisecondsInMinute);
  return shifted.toISOString().slice(0, 16);
}

/** The instants that `wallTime` denotes under the offsets of the day before and the day after. */
function listCandidateInstants(wallTime: string, zone: string): [Date, Date] {
  const wallMs = Date.parse(`${wallTime}Z`);
  const applyOffsetAt = (epochMs: number): Date =>
    new Date(wallMs - tzOffset(zone, new Date(epochMs)) * millisecondsInMinute);
  return [applyOffsetAt(wallMs - millisecondsInDay), applyOffsetAt(wallMs + millisecondsInDay)];
}

/** Returns the first instant with this wall time, or null when a clock change skips it. */
export function parseWallTime(wallTime: string, zone: string): Date | null {
  const candidates = listCandidateInstants(wallTime, zone);
  return candidates.find(instant => wallTime.startsWith(formatWallTime(instant, zone))) ?? null;
}

/** Returns the first instant of the `YYYY-MM-DD` date, also where a clock change skips midnight. */
export function getStartOfDate(date: string, zone: string): Date {
  const midnight = `${date}T00:00`;
  return parseWallTime(midnight, zone) ?? listCandidateInstants(midnight, zone)[0];
}

/** Adds calendar days to a `YYYY-MM-DD` date or to a wall time, keeping the time of day. */
export function addCalendarDays(dateOrWallTime: string, dayCount: number): string {
  const date = new Date(Date.parse(dateOrWallTime.slice(0, 10)) + dayCount * millisecondsInDay);
  return date.toISOString().slice(0, 10) + dateOrWallTime.slice(10);
}

/** Counts calendar days between the date parts of two dates or wall times. */
export function countCalendarDays(from: string, to: string): number {
  return (Date.parse(to.slice(0, 10)) - Date.parse(from.slice(0, 10))) / millisecondsInDay;
}
