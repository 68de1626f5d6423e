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

/** Spreadsheets and data frames can write the integer 22 as 22.0. */
function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)[.,]0{1,2}$/, '$1');
}

function parseRow(header: string[], cells: string[]): AddressRecord {
  const getCell = (column: string): string => cells[header.indexOf(column)] ?? '';
  const getText = (column: string): string => parseOptionalText(column, getCell(column));
  if (cells.slice(header.length).some(cell => cell !== '')) {
    throw new SkippedRowError('more columns than the header');
  }
  return {
    ...parsePoint(getCell('LAT'), getCell('LON')),
    number: removeZeroFraction(parseRequiredText('NUMBER', getCell('NUMBER'))),
    street: parseRequiredText('STREET', getCell('STREET')),
    city: getText('CITY'),
    postcode: removeZeroFraction(getText('POSTCODE')),
    area: ['CITY', 'DISTRICT', 'REGION'].map(getText).join(' '),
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
