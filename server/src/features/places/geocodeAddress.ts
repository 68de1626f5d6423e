import type { GeoPoint, Place } from '@unfurl/contract';
import type { Queryable } from '../../db/database.ts';

/** Returns the best exact match for a typed address, preferring matches close to `near`. */
export async function geocodeAddress(
  _db: Queryable,
  _address: string,
  _near: GeoPoint | null,
): Promise<Place | null> {
  return null;
}
