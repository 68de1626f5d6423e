import sql from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import type { PlaceRow } from '../placeRows.ts';
import { foldTexts, listNameKeys, type WordLookup } from '../textKeys.ts';
import { deduplicateBy } from './batches.ts';

export interface PlaceRecord extends PlaceRow {
  aliases: string[];
}

function toInputRow(place: PlaceRecord, getWords: WordLookup): object {
  const primaryKeys = listNameKeys(getWords(place.name));
  const keys = new Set(primaryKeys);
  for (const alias of place.aliases) {
    for (const key of listNameKeys(getWords(alias))) keys.add(key);
  }
  return {
    id: place.id,
    kind: place.kind,
    name: place.name,
    country_code: place.countryCode,
    region_code: place.regionCode,
    lat: place.lat,
    lng: place.lng,
    population: place.population,
    timezone: place.timezone,
    keys: [...keys],
    primary_keys: primaryKeys,
  };
}

/** Inserts or updates places and their names. A former name remains as an alias. */
export async function savePlaces(db: Queryable, records: PlaceRecord[]): Promise<void> {
  const places = deduplicateBy(records, record => record.id);
  const getWords = await foldTexts(
    db,
    places.flatMap(place => [place.name, ...place.aliases]),
  );

  const rows = places.map(place => toInputRow(place, getWords));

  await db.query(sql`
    WITH input AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS input(
        id text, kind text, name text, country_code text, region_code text, lat double precision,
        lng double precision, population integer, timezone text, keys text[], primary_keys text[])
    ), saved_places AS (
      INSERT INTO places
        (id, kind, name, name_key, country_code, region_code, lat, lng, population, timezone)
      SELECT id, kind, name, primary_keys[1], country_code, region_code, lat, lng, population,
        timezone
      FROM input
      ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, name = excluded.name,
        name_key = excluded.name_key, country_code = excluded.country_code,
        region_code = excluded.region_code, lat = excluded.lat, lng = excluded.lng,
        population = excluded.population, timezone = excluded.timezone
      WHERE places IS DISTINCT FROM excluded
    )
    INSERT INTO place_names (name_key, place_id, is_primary, population)
    SELECT key, id, key = ANY (primary_keys), population FROM input, unnest(keys) AS key
    WHERE key <> ''
    ON CONFLICT (name_key, place_id) DO UPDATE
      SET is_primary = excluded.is_primary, population = excluded.population
    WHERE place_names IS DISTINCT FROM excluded`);
}
