import sql from 'sql-template-tag';
import {
  ImportError,
  parseOptionalText,
  parsePoint,
  parseRequiredText,
  removeZeroFraction,
  SkippedRowError,
  type FileFormat,
} from './fileFormat.ts';
import { saveAddresses, type AddressRecord } from './saveAddresses.ts';

const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];
const AREA_COLUMNS = ['CITY', 'DISTRICT', 'REGION'];

function parseRow(header: string[], cells: string[]): AddressRecord {
  if (cells.slice(header.length).some(cell => cell !== '')) {
    throw new SkippedRowError('more columns than the header');
  }
  const row = new Map(header.map((column, index) => [column, cells[index]]));
  const { lat, lng } = parsePoint(row.get('LAT'), row.get('LON'));
  return {
    lat,
    lng,
    number: removeZeroFraction(parseRequiredText('NUMBER', row.get('NUMBER'))),
    street: parseRequiredText('STREET', row.get('STREET')),
    city: parseOptionalText('CITY', row.get('CITY')),
    postcode: removeZeroFraction(parseOptionalText('POSTCODE', row.get('POSTCODE'))),
    area: AREA_COLUMNS.map(column => parseOptionalText(column, row.get(column))).join(' '),
  };
}

/** Throws an ImportError for a header that has some of the required columns but not all. */
export function detectOpenAddresses(headerCells: string[]): FileFormat<AddressRecord> | null {
  const header = headerCells.map(cell => cell.toUpperCase());
  const missingColumns = REQUIRED_COLUMNS.filter(column => !header.includes(column));
  if (missingColumns.length > REQUIRED_COLUMNS.length / 2) return null;
  if (missingColumns.length > 0) {
    throw new ImportError(`The header has no ${missingColumns.join(' or ')} column.`);
  }
  return {
    name: 'OpenAddresses CSV',
    hasHeader: true,
    parseRow: cells => parseRow(header, cells),
    saveRows: saveAddresses,
    finishImport: db => db.query(sql`ANALYZE streets, addresses`),
  };
}
