import type { GeoPoint, Place } from '@unfurl/contract';
import { foldText } from './text';

const MAX_SUGGESTION_COUNT = 4;
// The text after the last comma, without its leading spaces.
const LAST_PART_PATTERN = /[^,\s][^,]*$/;

/** A point that the teacher chose, and the address that the form had at that time. */
export interface VenuePin extends GeoPoint {
  address: string;
  /** Set when the point is that of a suggestion, and not of a tap on the map. */
  place?: Place;
}

/**
 * A tapped pin survives an addition to its address, such as a floor. A suggestion's pin survives no
 * edit, because an added house number may give a more precise match.
 */
export function isPinForAddress(pin: VenuePin, address: string): boolean {
  return !pin.place && address.includes(pin.address.trim());
}

/** Keeps the buildings among `places` if there are any. A region or country is too large for a pin. */
export function selectVenueSuggestions(places: Place[]): Place[] {
  const buildings = places.filter(({ precision }) => precision === 'address');
  const areas = places.filter(({ precision }) => precision !== 'region' && precision !== 'country');
  return (buildings.length > 0 ? buildings : areas).slice(0, MAX_SUGGESTION_COUNT);
}

/** Keeps the text before the last comma, which may be a floor or a street that `place` lacks. */
function completeAddress(typedAddress: string, { name, precision }: Place): string {
  if (precision === 'address' && !typedAddress.includes(',')) return name;
  return typedAddress.replace(LAST_PART_PATTERN, part =>
    foldText(name).startsWith(foldText(part)) ? name : part,
  );
}

export function createSuggestionPin(typedAddress: string, place: Place): VenuePin {
  const address = completeAddress(typedAddress.trim(), place);
  return { lat: place.lat, lng: place.lng, address, place };
}
