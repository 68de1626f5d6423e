import sql from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import { foldTexts } from '../textKeys.ts';
import { deduplicateBy } from './batches.ts';
import {
  parseCountryCode,
  parsePoint,
  parseRequiredText,
  removeZeroFraction,
  type FileFormat,
} from './fileFormat.ts';
import { saveLocalities, type Locality } from './saveLocalities.ts';

const COLUMNS = { country: 0, code: 1, name: 2, lat: 9, lng: 10 };

interface PostcodeRecord extends Locality {
  code: string;
}

function parseRow(cells: string[]): PostcodeRecord {
  return {
    ...parsePoint(cells[COLUMNS.lat], cells[COLUMNS.lng]),
    countryCode: parseCountryCode(cells[COLUMNS.country]),
    code: removeZeroFraction(parseRequiredText('postcode', cells[COLUMNS.code])),
    name: parseRequiredText('place name', cells[COLUMNS.name]),
    // Postal files and the gazetteer use different region codes.
    regionCode: null,
  };
}

async function saveRows(db: Queryable, records: PostcodeRecord[]): Promise<void> {
  const getWords = await foldTexts(
    db,
    records.map(record => record.code),
  );
  const rows = deduplicateBy(
    records.map(record => ({ ...record, key: getWords(record.code).join('') })),
    row => `${row.key}/${row.countryCode}/${row.name}`,
  );
  await db.query(sql`
    INSERT INTO postcodes (code_key, country_code, place_name, code, lat, lng)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS input(
      key text, "countryCode" text, name text, code text,
      lat double precision, lng double precision)
    ON CONFLICT (code_key, country_code, place_name) DO UPDATE
      SET code = excluded.code, lat = excluded.lat, lng = excluded.lng
    WHERE postcodes IS DISTINCT FROM excluded`);
  await saveLocalities(db, records);
}

export function detectGeonamesPostal(cells: string[]): FileFormat<PostcodeRecord> | null {
  if (cells.length <= COLUMNS.lng || !/^[A-Z]{2}$/i.test(cells[COLUMNS.country] ?? '')) return null;
  return {
    name: 'GeoNames postal codes',
    hasHeader: false,
    parseRow,
    saveRows,
    finishImport: db => db.query(sql`ANALYZE postcodes`),
  };
}
