import type { GeoPoint, Place } from '@unfurl/contract';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import {
  PLACE_COLUMNS,
  selectIsNear,
  selectSquaredDistance,
  toPlace,
  type PlaceRow,
} from './placeRows.ts';

const MAX_TOWN_DISTANCE_KM = 40;
const SETTLEMENT_SEARCH_RADII_KM = [10, 100, 1000];

/** Returns the closest town or neighbourhood, which gives a point its region, country and zone. */
export async function findNearestSettlement(
  db: Queryable,
  point: GeoPoint,
  countryCode?: string,
): Promise<PlaceRow | null> {
  const countryFilter = countryCode ? sql`AND place.country_code = ${countryCode}` : empty;
  for (const radiusKm of SETTLEMENT_SEARCH_RADII_KM) {
    const [settlement] = await db.query<PlaceRow>(sql`
      SELECT ${PLACE_COLUMNS} FROM places place
      WHERE ${selectIsNear(point, radiusKm)} AND place.kind IN ('town', 'neighbourhood')
        ${countryFilter}
      ORDER BY ${selectSquaredDistance('place', point)}, place.population DESC, place.id LIMIT 1`);
    if (settlement) return settlement;
  }
  return null;
}

/** Returns the city or town (never a neighbourhood) that `point` belongs to, if one is close. */
export async function findNearestTown(db: Queryable, point: GeoPoint): Promise<Place | null> {
  const settlement = await findNearestSettlement(db, point);
  if (!settlement) return null;

  // A town's area grows with its population, so its outskirts can be closer to a neighbouring
  // village's centre than to its own. The region keeps a city from extending across a border.
  const [town] = await db.query<PlaceRow>(sql`
    SELECT ${PLACE_COLUMNS} FROM places place
    WHERE ${selectIsNear(point, MAX_TOWN_DISTANCE_KM)} AND place.kind = 'town'
    ORDER BY place.region_code IS DISTINCT FROM ${settlement.regionCode},
      (${selectSquaredDistance('place', point)}) / greatest(place.population, 100),
      place.population DESC, place.id
    LIMIT 1`);
  return town ? toPlace(town) : null;
}
