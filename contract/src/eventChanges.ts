import type { YogaEvent } from './events.ts';
import { computeDistanceKm } from './geo.ts';

// Moving the pin less than this corrects it; it does not move the event.
const PIN_CORRECTION_KM = 0.1;

export type EventLocation = Pick<YogaEvent, 'mode' | 'address' | 'lat' | 'lng' | 'onlineUrl'>;

function normalizeAddress(address: string | null): string {
  return (address ?? '').toLowerCase().replace(/[\s.,]/g, '');
}

/** Case, spacing, full stops and commas make no difference. */
export function isAddressChange(before: string | null, after: string | null): boolean {
  return normalizeAddress(before) !== normalizeAddress(after);
}

/** True when attendees have to go somewhere else. A new venue name alone is a wording edit. */
export function isVenueChange(before: EventLocation, after: EventLocation): boolean {
  if (before.mode !== after.mode) return true;
  if (after.mode === 'online') return false;
  if (isAddressChange(before.address, after.address)) return true;
  if (before.lat === null || before.lng === null || after.lat === null || after.lng === null)
    return false;
  const distanceKm = computeDistanceKm(
    { lat: before.lat, lng: before.lng },
    { lat: after.lat, lng: after.lng },
  );
  return distanceKm > PIN_CORRECTION_KM;
}

/** True when attendees must be told: the venue, the mode or the online link is different. */
export function isLocationChange(before: EventLocation, after: EventLocation): boolean {
  return (
    isVenueChange(before, after) ||
    (after.mode === 'online' && before.onlineUrl !== after.onlineUrl)
  );
}
