import { resolve } from 'node:path';
import { systemClock } from '../adapters/systemClock.ts';
import { createDatabase, type Queryable } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { backfillLocalities } from '../src/features/events/backfillLocalities.ts';
import {
  disableStatementTimeout,
  ensureGazetteer,
  isGazetteerLoaded,
} from '../src/features/places/gazetteer.ts';
import { ImportError } from '../src/features/places/import/fileFormat.ts';
import { importFile, type ImportReport } from '../src/features/places/import/importFile.ts';
import { createProgressReporter } from '../src/features/places/import/progress.ts';
import { runMain } from '../src/lifecycle.ts';
import { createLogger } from '../src/logger.ts';
import { StartupError } from '../src/settings.ts';

const USAGE = `Usage: npm run import-places -w server -- FILE...

Imports OpenAddresses CSV, GeoNames dump and GeoNames postal files into DATABASE_URL.`;

function printProgress(percent: number): void {
  console.log(`  ${percent}%`);
}

function formatRowCount(count: number): string {
  return `${count.toLocaleString('en')} ${count === 1 ? 'row' : 'rows'}`;
}

function printReport({ formatName, importedCount, skippedRows }: ImportReport): void {
  console.log(`  Imported ${formatRowCount(importedCount)} (${formatName}).`);
  for (const [reason, { count, firstLine }] of skippedRows) {
    console.log(`  Skipped ${formatRowCount(count)}: ${reason} (first on line ${firstLine}).`);
  }
}

/** Returns false when the file is unreadable or has no usable row. */
async function importAndReport(db: Queryable, fileName: string): Promise<boolean> {
  console.log(`Importing ${fileName}`);
  // npm runs a workspace's script in the workspace and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', fileName);
  try {
    const report = await importFile(db, path, {
      onProgress: createProgressReporter(printProgress),
    });
    printReport(report);
    return report.importedCount > 0;
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    console.error(`  ${error.message}`);
    return false;
  }
}

await runMain(async () => {
  const fileNames = process.argv.slice(2);
  if (fileNames.includes('--help')) return console.log(USAGE);
  if (fileNames.length === 0) throw new StartupError(USAGE);
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new StartupError('DATABASE_URL is not set');

  const startedAt = systemClock.now();
  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);
  const db = createDatabase({ databaseUrl, databasePoolSize: 1, publicUrl: '' }, logger);
  await disableStatementTimeout(db);
  // Imported rows take their region, country and time zone from the gazetteer.
  if (!(await isGazetteerLoaded(db))) {
    console.log('Loading the gazetteer first');
    await ensureGazetteer(db, { onProgress: printProgress });
  }

  const failedFileNames: string[] = [];
  for (const fileName of fileNames) {
    if (!(await importAndReport(db, fileName))) failedFileNames.push(fileName);
  }
  await backfillLocalities(db, startedAt);
  await db.close();
  if (failedFileNames.length > 0) throw new StartupError(`Failed: ${failedFileNames.join(', ')}`);
});
