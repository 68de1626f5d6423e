import type { NamedPoint, Place } from '@unfurl/contract';
import { joinParts } from './text';

export function getPlaceKey({ name, lat, lng }: NamedPoint): string {
  return `${name}@${lat},${lng}`;
}

export function isSamePlace(first: NamedPoint, second: NamedPoint | null): boolean {
  return second !== null && getPlaceKey(first) === getPlaceKey(second);
}

/** Returns the line that distinguishes places of one name, such as "Maine, United States". */
export function formatPlaceContext({ name, region, country, precision }: Place): string {
  if (precision === 'country') return 'Country';
  if (precision === 'region') return joinParts(['Region', country]);
  return joinParts([region !== name && region, country], ', ');
}
