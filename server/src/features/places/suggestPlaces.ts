import type { PagedList, Place, PlaceQuery } from '@unfurl/contract';
import type { Queryable } from '../../db/database.ts';
import { findNearestTown } from './findNearestTown.ts';
import { matchPlaces } from './search/matchPlaces.ts';
import type { PlaceMatch } from './search/types.ts';

/** A neighbourhood, a postcode or an address stands for its town. */
async function resolveTown(db: Queryable, { place, kind }: PlaceMatch): Promise<Place | null> {
  if (kind === 'region' || kind === 'country') return null;
  return kind === 'town' ? place : findNearestTown(db, place);
}

/** Lists matches, best first. Of several that would read the same, only the best is listed. */
export async function suggestPlaces(db: Queryable, query: PlaceQuery): Promise<PagedList<Place>> {
  const { q, lat, lng, townsOnly, limit } = query;
  const near = lat === undefined || lng === undefined ? null : { lat, lng };
  const placesByLabel = new Map<string, Place>();

  for (const match of await matchPlaces(db, q, near)) {
    if (placesByLabel.size === limit) break;
    // Listing Berlin for "kreu" would look like an error, so only a complete name is resolved.
    if (townsOnly && match.kind !== 'town' && !match.isExact) continue;
    const place = townsOnly ? await resolveTown(db, match) : match.place;
    if (!place) continue;
    const label = JSON.stringify([place.name, place.region, place.countryCode, place.precision]);
    if (!placesByLabel.has(label)) placesByLabel.set(label, place);
  }
  return { items: [...placesByLabel.values()], nextCursor: null };
}
