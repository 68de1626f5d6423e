import { isValidText } from '@unfurl/contract';
import { CsvError, parse, type Info } from 'csv-parse';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { Queryable } from '../../../db/database.ts';
import { splitIntoBatches } from './batches.ts';
import { decodeText, detectLayout } from './detectLayout.ts';
import { ImportError, SkippedRowError } from './fileFormat.ts';

const MAX_ROW_LENGTH = 100_000;

export interface ImportOptions {
  signal?: AbortSignal;
  /** Called after each batch with the fraction of the file that has been read. */
  onProgress?: (fraction: number) => void;
}

export interface ImportReport {
  formatName: string;
  importedCount: number;
  /** Keyed by reason. */
  skippedRows: Map<string, { count: number; firstLine: number }>;
}

async function getFileSize(path: string): Promise<number> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw new ImportError(`Cannot open ${path} (${error.code}).`);
  });
  if (!stats.isFile()) throw new ImportError(`${path} is not a regular file.`);
  return stats.size;
}

/** Streams one file into the database. Each batch commits separately, and repeating is safe. */
export async function importFile(
  db: Queryable,
  path: string,
  { signal, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  const fileSize = await getFileSize(path);
  const { format, parserOptions } = await detectLayout(path);
  const report: ImportReport = {
    formatName: format.name,
    importedCount: 0,
    skippedRows: new Map(),
  };
  const file = createReadStream(path);

  async function* parseRows(
    records: AsyncIterable<{ record: string[]; info: Info }>,
  ): AsyncGenerator {
    for await (const { record, info } of records) {
      try {
        if (!record.every(isValidText)) throw new SkippedRowError('contains a control character');
        yield format.parseRow(record.map(cell => cell.trim()));
      } catch (error) {
        if (!(error instanceof SkippedRowError)) throw error;
        const skipped = report.skippedRows.get(error.message) ?? {
          count: 0,
          firstLine: info.lines,
        };
        report.skippedRows.set(error.message, { ...skipped, count: skipped.count + 1 });
      }
    }
  }

  async function saveBatches(batches: AsyncIterable<unknown[]>): Promise<void> {
    for await (const rows of batches) {
      signal?.throwIfAborted();
      await format.saveRows(db, rows);
      report.importedCount += rows.length;
      onProgress?.(file.bytesRead / fileSize);
    }
  }

  const parser = parse({
    ...parserOptions,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    max_record_size: MAX_ROW_LENGTH,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  });
  try {
    await pipeline(decodeText(file), parser, parseRows, splitIntoBatches, saveBatches);
  } catch (error) {
    throw error instanceof CsvError ? new ImportError(`Invalid CSV: ${error.message}.`) : error;
  }
  await format.finishImport(db);
  return report;
}
