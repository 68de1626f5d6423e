import lookUpTimeZone from '@photostructure/tz-lookup';
import sql from 'sql-template-tag';
import {
  parseCountryCode,
  parsePoint,
  parseRequiredText,
  SkippedRowError,
  type FileFormat,
} from './fileFormat.ts';
import { saveAreas } from './saveAreas.ts';
import { savePlaces, type PlaceRecord } from './savePlaces.ts';

const COLUMN_COUNT = 19;
const COLUMNS = {
  id: 0,
  name: 1,
  asciiName: 2,
  aliases: 3,
  lat: 4,
  lng: 5,
  featureClass: 6,
  featureCode: 7,
  country: 8,
  region: 10,
  population: 14,
  timezone: 17,
};
const ID_PATTERN = /^\d{1,12}$/;
const MAX_ALIAS_LENGTH = 80;

// Historical, abandoned and destroyed places.
const DEFUNCT_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];

function getCell(cells: string[], column: keyof typeof COLUMNS): string {
  return cells[COLUMNS[column]] ?? '';
}

function parseRow(cells: string[]): PlaceRecord {
  if (cells.length < COLUMN_COUNT) throw new SkippedRowError(`fewer than ${COLUMN_COUNT} columns`);
  if (
    getCell(cells, 'featureClass') !== 'P' ||
    DEFUNCT_FEATURE_CODES.includes(getCell(cells, 'featureCode'))
  ) {
    throw new SkippedRowError('not a populated place');
  }
  if (!ID_PATTERN.test(getCell(cells, 'id'))) throw new SkippedRowError('id is not an integer');
  if (!/^\d{0,9}$/.test(getCell(cells, 'population'))) {
    throw new SkippedRowError('population is not an integer of at most 9 digits');
  }

  const { lat, lng } = parsePoint(getCell(cells, 'lat'), getCell(cells, 'lng'));
  const countryCode = parseCountryCode(getCell(cells, 'country'));
  const aliases = [getCell(cells, 'asciiName'), ...getCell(cells, 'aliases').split(',')];
  return {
    id: getCell(cells, 'id'),
    kind: getCell(cells, 'featureCode') === 'PPLX' ? 'neighbourhood' : 'town',
    name: parseRequiredText('name', getCell(cells, 'name')),
    aliases: aliases.filter(alias => alias.length <= MAX_ALIAS_LENGTH),
    countryCode,
    regionCode: `${countryCode}.${getCell(cells, 'region')}`,
    lat,
    lng,
    population: Number(getCell(cells, 'population')),
    timezone: getCell(cells, 'timezone') || lookUpTimeZone(lat, lng),
  };
}

export function detectGeonamesDump(cells: string[]): FileFormat<PlaceRecord> | null {
  if (cells.length < COLUMN_COUNT || !ID_PATTERN.test(getCell(cells, 'id'))) return null;
  return {
    name: 'GeoNames dump',
    hasHeader: false,
    parseRow,
    saveRows: savePlaces,
    async finishImport(db) {
      await saveAreas(db);
      await db.query(sql`ANALYZE places, place_names`);
    },
  };
}
