import type { GeoPoint, Place, PlacePrecision } from '@unfurl/contract';
import type { Queryable } from '../../db/database.ts';
import { requireGazetteer } from './gazetteer.ts';
import { matchPlaces } from './search/matchPlaces.ts';

// The centre of a region or a country can be hundreds of kilometres from the venue.
const VENUE_PRECISIONS: PlacePrecision[] = ['address', 'street', 'postcode', 'town'];

/** Returns the best exact match for a typed address, preferring matches close to `near`. */
export async function geocodeAddress(
  db: Queryable,
  address: string,
  near: GeoPoint | null,
): Promise<Place | null> {
  await requireGazetteer(db);
  const matches = await matchPlaces(db, address, near);
  const place = matches.find(match => match.isExact)?.place;
  return place && VENUE_PRECISIONS.includes(place.precision) ? place : null;
}
