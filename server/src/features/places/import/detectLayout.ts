import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { createReadStream, type ReadStream } from 'node:fs';
import { ImportError, type FileFormat } from './fileFormat.ts';
import { detectGeonamesDump } from './geonamesDump.ts';
import { detectGeonamesPostal } from './geonamesPostal.ts';
import { detectOpenAddresses } from './openAddresses.ts';

const DELIMITERS = ['\t', ',', ';', '|'];
const DETECTION_BYTE_COUNT = 65_536;
const DETECTION_LINE_COUNT = 50;

interface FileLayout {
  format: FileFormat<unknown>;
  /** Makes the parser start at the first data row, below any title or header. */
  parserOptions: Options;
}

export async function* decodeText(file: ReadStream): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of file) yield decoder.decode(chunk, { stream: true });
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new ImportError('The file is not UTF-8 text. Unzip it, or save it as CSV in UTF-8.');
  }
}

function detectLineLayout(line: string, lineNumber: number): FileLayout | null {
  for (const delimiter of DELIMITERS) {
    // GeoNames does not quote its tab-separated cells, and a name can begin with a quotation mark.
    const quote = delimiter !== '\t' || line.startsWith('"');
    const dialect = { delimiter, quote, relax_quotes: true };
    const [record = []] = parse(line, { ...dialect, skip_records_with_error: true });
    const cells = record.map(cell => cell.trim());
    const format =
      detectOpenAddresses(cells) ?? detectGeonamesDump(cells) ?? detectGeonamesPostal(cells);
    if (!format) continue;
    const firstDataLine = format.hasHeader ? lineNumber + 1 : lineNumber;
    return { format, parserOptions: { ...dialect, from_line: firstDataLine } };
  }
  return null;
}

export async function detectLayout(path: string): Promise<FileLayout> {
  let head = '';
  for await (const text of decodeText(createReadStream(path, { end: DETECTION_BYTE_COUNT }))) {
    head += text;
  }
  if (head.trim() === '') throw new ImportError('The file is empty.');

  for (const [index, line] of head.split(/\r\n?|\n/, DETECTION_LINE_COUNT).entries()) {
    const layout = detectLineLayout(line, index + 1);
    if (layout) return layout;
  }
  throw new ImportError(
    'Unknown format. Expected an OpenAddresses header with LON, LAT, NUMBER and STREET, a ' +
      'GeoNames dump (19 columns, the first an integer id) or GeoNames postal codes (12 columns, ' +
      'the first a country code).',
  );
}
