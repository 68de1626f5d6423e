import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Queryable } from '../../server/src/db/database.ts';
import { TOWNS_PATH } from '../../server/src/features/places/import/bundledPlaces.ts';
import { importFile } from '../../server/src/features/places/import/importFile.ts';

// A GeoNames row between 37° and 38° north, and 122° and 123° west.
const BAY_AREA_ROW_PATTERN = /\t37\.\d+\t-122\.\d+\t/;

/** Imports the samples' towns ahead of the whole gazetteer, so that each venue gets its town. */
export async function importSampleTowns(db: Queryable): Promise<void> {
  const rows = (await readFile(TOWNS_PATH, 'utf8')).split('\n');
  const directory = await mkdtemp(join(tmpdir(), 'unfurl-towns-'));
  const path = join(directory, 'towns.txt');
  await writeFile(path, rows.filter(row => BAY_AREA_ROW_PATTERN.test(row)).join('\n'));
  await importFile(db, path);
  await rm(directory, { recursive: true });
}
