import sql from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import type { PlaceRow } from '../placeRows.ts';
import { foldTexts, listNameKeys } from '../textKeys.ts';
import { deduplicateBy } from './batches.ts';

export interface PlaceRecord extends PlaceRow {
  aliases: string[];
}

/** Inserts or updates places and their names. A former name remains as an alias. */
export async function savePlaces(db: Queryable, records: PlaceRecord[]): Promise<void> {
  const places = deduplicateBy(records, record => record.id);
  const getWords = await foldTexts(
    db,
    places.flatMap(place => [place.name, ...place.aliases]),
  );

  const rows = places.map(({ aliases, ...row }) => ({ ...row, key: getWords(row.name).join('') }));
  const names = places.flatMap(({ id, name, aliases, population }) => {
    const primaryKeys = listNameKeys(getWords(name));
    const aliasKeys = aliases.flatMap(alias => listNameKeys(getWords(alias)));
    return [...new Set([...primaryKeys, ...aliasKeys])]
      .filter(key => key !== '')
      .map(key => ({ key, id, is_primary: primaryKeys.includes(key), population }));
  });

  await db.query(sql`
    WITH saved_places AS (
      INSERT INTO places
        (id, kind, name, name_key, country_code, region_code, lat, lng, population, timezone)
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS input(
        id text, kind text, name text, key text, "countryCode" text, "regionCode" text,
        lat double precision, lng double precision, population integer, timezone text)
      ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, name = excluded.name,
        name_key = excluded.name_key, country_code = excluded.country_code,
        region_code = excluded.region_code, lat = excluded.lat, lng = excluded.lng,
        population = excluded.population, timezone = excluded.timezone
      WHERE places IS DISTINCT FROM excluded
    )
    INSERT INTO place_names (name_key, place_id, is_primary, population)
    SELECT * FROM json_to_recordset(${JSON.stringify(names)})
      AS input(key text, id text, is_primary boolean, population integer)
    ON CONFLICT (name_key, place_id) DO UPDATE
      SET is_primary = excluded.is_primary, population = excluded.population
    WHERE place_names IS DISTINCT FROM excluded`);
}
