import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { markGazetteerLoaded } from '../../server/src/features/places/gazetteer.ts';
import { importFile } from '../../server/src/features/places/import/importFile.ts';
import type { TestServer } from './testServer.ts';

// Name, aliases, latitude, longitude, feature code, region, population and time zone.
const TEST_PLACES = [
  'Berlin|Berlino|52.524|13.411|PPLC|DE.16|3400000|Europe/Berlin',
  'Kreuzberg||52.5|13.403|PPLX|DE.16|150000|Europe/Berlin',
  'Potsdam||52.399|13.066|PPLA|DE.11|180000|Europe/Berlin',
  'Munich|München,Muenchen|48.137|11.575|PPLA|DE.02|1300000|Europe/Berlin',
  'Stuttgart|STR|48.782|9.177|PPLA|DE.01|630000|Europe/Berlin',
  'New York City|New York,NYC|40.714|-74.006|PPL|US.NY|8800000|America/New_York',
  'Hoboken||40.744|-74.032|PPL|US.NJ|54000|America/New_York',
  'San Francisco|SF|37.775|-122.419|PPLA2|US.CA|860000|America/Los_Angeles',
  'Mission District||37.76|-122.419|PPLX|US.CA|47000|America/Los_Angeles',
  'Daly City||37.706|-122.462|PPL|US.CA|110000|America/Los_Angeles',
  'Oakland||37.804|-122.271|PPLA2|US.CA|420000|America/Los_Angeles',
  'Portland||45.523|-122.676|PPLA2|US.OR|650000|America/Los_Angeles',
  'Portland||43.657|-70.259|PPLA2|US.ME|67000|America/New_York',
  'London||51.509|-0.126|PPLC|GB.ENG|9000000|Europe/London',
  'London||42.983|-81.233|PPL|CA.08|350000|America/Toronto',
  'Glasgow||55.865|-4.258|PPLA2|GB.SCT|630000|Europe/London',
  'Saint Paul||44.944|-93.093|PPLA|US.MN|300000|America/Chicago',
  'Tokyo|東京|35.69|139.692|PPLC|JP.40|8300000|Asia/Tokyo',
  'Mumbai|Bombay|19.073|72.883|PPLA|IN.16|13000000|Asia/Kolkata',
  'Lisbon|Lisboa|38.717|-9.133|PPLC|PT.14|520000|Europe/Lisbon',
  'Novara||45.447|8.621|PPLA2|IT.12|100000|Europe/Rome',
  'Wa||10.06|-2.5|PPLA|GH.11|78000|Africa/Accra',
  'Seattle||47.606|-122.332|PPLA2|US.WA|740000|America/Los_Angeles',
  'Ubud||-8.51|115.265|PPL|ID.02|75000|Asia/Makassar',
  'Wellington||-41.287|174.776|PPLC|NZ.G2|380000|Pacific/Auckland',
];

/** Turns a row in the notation of TEST_PLACES into a line of a GeoNames dump. */
export function buildDumpLine(place: string, id: number) {
  const [name, aliases, lat, lng, featureCode, region = '', population, timezone] =
    place.split('|');
  const [country, admin1] = region.split('.');
  const identity = [id, name, name, aliases, lat, lng, 'P', featureCode];
  const divisions = [country, '', admin1, '', '', ''];
  return [...identity, ...divisions, population, '', 0, timezone, '2026-01-01'].join('\t');
}

/** Imports `content` as the `import-places` command imports a file, and returns the report. */
export async function importContent(server: Pick<TestServer, 'db'>, content: string | Buffer) {
  const directory = await mkdtemp(join(tmpdir(), 'unfurl-places-'));
  try {
    const path = join(directory, 'places.txt');
    await writeFile(path, content);
    return await importFile(server.db, path);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Loads a gazetteer of two dozen places, with their regions and countries. */
export async function loadTestPlaces(server: Pick<TestServer, 'db'>) {
  await importContent(server, TEST_PLACES.map(buildDumpLine).join('\n'));
  await markGazetteerLoaded(server.db);
}
