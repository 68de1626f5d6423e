import type { GeoPoint } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import { foldTexts, toHouseNumberKey, toStreetKey } from '../textKeys.ts';
import { deduplicateBy } from './batches.ts';

export interface AddressRecord extends GeoPoint {
  number: string;
  street: string;
  city: string;
  postcode: string;
  /** The city, district and region, in that order. */
  area: string;
}

/** Inserts or updates addresses and their streets. The units of a building become one address. */
export async function saveAddresses(db: Queryable, records: AddressRecord[]): Promise<void> {
  const getWords = await foldTexts(
    db,
    records.flatMap(({ number, street, postcode, area }) => [number, street, postcode, area]),
  );
  const rows = deduplicateBy(
    records.map(record => ({
      area_words: getWords(record.area),
      name_key: toStreetKey(getWords(record.street)),
      postcode_key: getWords(record.postcode).join(''),
      number_key: toHouseNumberKey(getWords(record.number)),
      cell: `${Math.floor(record.lat * 10)}/${Math.floor(record.lng * 10)}`,
      ...record,
    })),
    row => [row.name_key, row.postcode_key, row.city, row.cell, row.number_key].join('\t'),
  );

  await db.query(sql`
    WITH input AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS input(
        name_key text, postcode_key text, city text, cell text, street text, postcode text,
        area_words text[], number_key text, number text,
        lat double precision, lng double precision)
    ), street AS (
      INSERT INTO streets (name_key, postcode_key, city, cell, name, postcode, area_words, lat, lng)
      SELECT DISTINCT ON (name_key, postcode_key, city, cell)
        name_key, postcode_key, city, cell, street, postcode, area_words, lat, lng
      FROM input
      ON CONFLICT (name_key, postcode_key, city, cell) DO UPDATE
        SET name = excluded.name, area_words = excluded.area_words
      RETURNING id, name_key, postcode_key, city, cell
    )
    INSERT INTO addresses (street_id, number_key, number, lat, lng)
    SELECT street.id, input.number_key, input.number, input.lat, input.lng
    FROM input JOIN street USING (name_key, postcode_key, city, cell)
    ON CONFLICT (street_id, number_key) DO UPDATE
      SET number = excluded.number, lat = excluded.lat, lng = excluded.lng
    WHERE addresses IS DISTINCT FROM excluded`);
}
