import lookUpTimeZone from '@photostructure/tz-lookup';
import { computeDistanceKm, type NamedPoint } from '@unfurl/contract';
import type { TCountryCode } from 'countries-list';
import sql from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import { estimateRadiusKm, type PlaceRow } from '../placeRows.ts';
import { foldTexts } from '../textKeys.ts';
import { savePlaces, type PlaceRecord } from './savePlaces.ts';

/** A village or a neighbourhood from a source that has no ids or populations. */
export interface Locality extends NamedPoint {
  countryCode: TCountryCode;
  /** Null takes the region of the closest known place. */
  regionCode: string | null;
}

interface NewLocality extends Locality {
  key: string;
  nearbyCities: Pick<PlaceRow, 'lat' | 'lng' | 'population'>[];
}

function toPlaceRecord({ key, nearbyCities, ...locality }: NewLocality): PlaceRecord {
  const { countryCode, lat, lng } = locality;
  const isInCity = nearbyCities.some(
    city => computeDistanceKm(locality, city) <= estimateRadiusKm(city),
  );
  return {
    ...locality,
    id: `${countryCode}/${key}/${Math.round(lat * 4)}/${Math.round(lng * 4)}`,
    kind: isInCity ? 'neighbourhood' : 'town',
    population: 0,
    timezone: lookUpTimeZone(lat, lng),
    aliases: [],
  };
}

/** Adds each locality unless a place of that name already exists within about 20 km. */
export async function saveLocalities(db: Queryable, localities: Locality[]): Promise<void> {
  const getWords = await foldTexts(
    db,
    localities.map(locality => locality.name),
  );
  const rows = localities.map(locality => ({ key: getWords(locality.name).join(''), ...locality }));

  const newLocalities = await db.query<NewLocality>(sql`
    SELECT input.name, input.key, input."countryCode", input.lat, input.lng,
      coalesce(input."regionCode", (
        SELECT region_code FROM places
        WHERE lat BETWEEN input.lat - 0.5 AND input.lat + 0.5
          AND lng BETWEEN input.lng - 0.5 AND input.lng + 0.5
          AND country_code = input."countryCode" AND kind IN ('town', 'neighbourhood')
        ORDER BY (lat - input.lat) ^ 2 + ((lng - input.lng) * cosd(input.lat)) ^ 2 LIMIT 1
      )) AS "regionCode",
      (SELECT coalesce(json_agg(city), '[]') FROM (
        SELECT lat, lng, population FROM places
        WHERE lat BETWEEN input.lat - 0.5 AND input.lat + 0.5
          AND lng BETWEEN input.lng - 0.5 AND input.lng + 0.5
          AND kind = 'town' AND population >= 100000
      ) city) AS "nearbyCities"
    FROM json_to_recordset(${JSON.stringify(rows)}) AS input(
      name text, key text, "countryCode" text, "regionCode" text,
      lat double precision, lng double precision)
    LEFT JOIN LATERAL (
      SELECT place.id FROM place_names name
      CROSS JOIN LATERAL (SELECT * FROM places WHERE id = name.place_id LIMIT 1) place
      WHERE name.name_key = input.key AND place.kind IN ('town', 'neighbourhood')
        AND abs(place.lat - input.lat) < 0.2 AND abs(place.lng - input.lng) < 0.35
      LIMIT 1
    ) existing ON true
    WHERE existing.id IS NULL`);
  await savePlaces(db, newLocalities.map(toPlaceRecord));
}
