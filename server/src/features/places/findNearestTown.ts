import type { GeoPoint, Place } from '@unfurl/contract';
import type { Queryable } from '../../db/database.ts';

/** Returns the city or town (never a neighbourhood) that `point` belongs to, if one is close. */
export async function findNearestTown(_db: Queryable, _point: GeoPoint): Promise<Place | null> {
  return null;
}
