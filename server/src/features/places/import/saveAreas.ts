import sql from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import {
  getCountryName,
  getRegionName,
  listCountryAliases,
  listRegionAliases,
} from '../areaNames.ts';
import type { PlaceRow } from '../placeRows.ts';
import { savePlaces, type PlaceRecord } from './savePlaces.ts';

type AreaRow = Omit<PlaceRow, 'id' | 'name'>;

function toPlaceRecord(area: AreaRow): PlaceRecord | null {
  const { kind, countryCode, regionCode } = area;
  if (kind === 'country') {
    const aliases = listCountryAliases(countryCode);
    return { ...area, id: countryCode, name: getCountryName(countryCode), aliases };
  }
  const name = getRegionName(regionCode);
  if (!regionCode || !name) return null;
  return { ...area, id: regionCode, name, aliases: listRegionAliases(regionCode, name) };
}

/** Saves each region and country at the population-weighted centre of its towns. */
export async function saveAreas(db: Queryable): Promise<void> {
  // Longitude is a circular mean, because Fiji and Alaska span the antimeridian. The time zone is
  // that of the largest town.
  const areas = await db.query<AreaRow>(sql`
    SELECT CASE WHEN grouping(region_code) = 1 THEN 'country' ELSE 'region' END AS kind,
      country_code AS "countryCode", region_code AS "regionCode",
      round((sum(lat * weight) / sum(weight))::numeric, 4)::double precision AS lat,
      round(atan2d(sum(sind(lng) * weight), sum(cosd(lng) * weight))::numeric, 4)::double precision
        AS lng,
      least(sum(population), 2e9)::integer AS population,
      (max(ARRAY[lpad(population::text, 10, '0'), timezone] COLLATE "C"))[2] AS timezone
    FROM places, LATERAL (SELECT population + 1 AS weight) weights
    WHERE kind = 'town'
    GROUP BY GROUPING SETS ((country_code, region_code), (country_code))`);
  await savePlaces(
    db,
    areas.flatMap(area => toPlaceRecord(area) ?? []),
  );
}
