import {
  eventInputSchema,
  isAddressChange,
  isLocationChange,
  type EventInput,
} from '@unfurl/contract';
import { isDeepStrictEqual } from 'node:util';
import { parseInput } from '../../http/parseInput.ts';
import { countCalendarDays } from '../../utils/timeZones.ts';
import type { EventDetails } from './eventDetails.ts';
import type { LockedEvent } from './eventRows.ts';
import { shiftEventTimes } from './eventTimes.ts';

export type EventPatch = Partial<Record<keyof EventInput, unknown>>;

/** Applies `patch` to the event's current values and validates the result as a whole. */
export function mergeEventPatch({ details, imageUrl }: LockedEvent, patch: EventPatch): EventInput {
  const { times, location, price } = details;
  const merged = { ...details, ...times, ...location, ...price, imageUrl, ...patch };

  // A wall time cannot express seconds or the repeated hour of a clock change, so an unchanged
  // wall time keeps the stored instant.
  if (merged.timezone === times.timezone) {
    if (merged.startAt === times.startLocal) merged.startAt = times.startAt;
    if (merged.endAt === times.endLocal) merged.endAt = times.endAt;
  }

  const input = parseInput(eventInputSchema, merged);
  const hasNewAddress = Boolean(input.address) && isAddressChange(location.address, input.address);
  const needsGeocoding = hasNewAddress && patch.lat === undefined;
  return needsGeocoding ? { ...input, lat: null, lng: null } : input;
}

/** Repeats on a later date of a series only what changed between `before` and `after`. */
export function applySeriesEdit(
  later: EventDetails,
  before: EventDetails,
  after: EventDetails,
): EventDetails {
  const changedEntries = Object.entries(after).filter(
    ([name, value]) => !isDeepStrictEqual(value, before[name as keyof EventDetails]),
  );
  const changes: Partial<EventDetails> = Object.fromEntries(changedEntries);
  if (changes.times) {
    const dayCount = countCalendarDays(before.times.startLocal, later.times.startLocal);
    changes.times = shiftEventTimes(changes.times, dayCount);
  }
  // Rewording a venue must not bring back a date that was moved to another venue.
  const isAtOtherVenue = isLocationChange(before.location, later.location);
  if (isAtOtherVenue && !isLocationChange(before.location, after.location)) delete changes.location;
  return { ...later, ...changes };
}
