import sql from 'sql-template-tag';
import {
  ImportError,
  parseOptionalText,
  parsePoint,
  parseRequiredText,
  SkippedRowError,
  type FileFormat,
} from './fileFormat.ts';
import { saveAddresses, type AddressRecord } from './saveAddresses.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];
const AREA_COLUMNS = ['CITY', 'DISTRICT', 'REGION'];

/** Spreadsheets and data frames can write the integer 22 as 22.0. */
function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)[.,]0{1,2}$/, '$1');
}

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
export function detectOpenAddresses(line: string): FileFormat<AddressRecord> | null {
  for (const delimiter of DELIMITERS) {
    const header = line.split(delimiter).map(cell => cell.replaceAll('"', '').trim().toUpperCase());
    const missingColumns = REQUIRED_COLUMNS.filter(column => !header.includes(column));
    if (missingColumns.length > REQUIRED_COLUMNS.length / 2) continue;
    if (missingColumns.length > 0) {
      throw new ImportError(`The header has no ${missingColumns.join(' or ')} column.`);
    }
    return {
      name: 'OpenAddresses CSV',
      delimiter,
      hasHeader: true,
      hasQuoting: true,
      parseRow: cells => parseRow(header, cells),
      saveRows: saveAddresses,
      finishImport: db => db.query(sql`ANALYZE streets, addresses`),
    };
  }
  return null;
}
