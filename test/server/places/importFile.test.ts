import sql from 'sql-template-tag';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { findNearestTown } from '../../../server/src/features/places/findNearestTown.ts';
import { geocodeAddress } from '../../../server/src/features/places/geocodeAddress.ts';
import { buildDumpLine, importContent, loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const HEADER = 'LON,LAT,NUMBER,STREET,CITY,POSTCODE';
const ROWS =
  '13.391,52.501,22 A,Färberstraße,Berlin,01011\n13.392,52.502,24,Färberstraße,Berlin,01011';
const CLEAN_FILE = `${HEADER}\n${ROWS}\n`;
const EXPECTED_ADDRESSES = [
  { name: 'Färberstraße', postcode: '01011', number: '22 A', lat: 52.501, lng: 13.391 },
  { name: 'Färberstraße', postcode: '01011', number: '24', lat: 52.502, lng: 13.392 },
];
const SHOREDITCH_LINE = 'GB\tE1\tShoreditch\t\t\t\t\t\t\t51.525\t-0.077\t4';
const CANGGU_LINE = buildDumpLine('Canggu||-8.65|115.13|PPL|ID.02|0|', 2000);

const server = setUpTestServer();
beforeAll(() => loadTestPlaces(server));
beforeEach(async () => {
  await server.db.query(sql`TRUNCATE streets, addresses`);
});

function listAddresses() {
  return server.db.query(sql`
    SELECT name, postcode, number, addresses.lat, addresses.lng
    FROM addresses JOIN streets ON streets.id = street_id ORDER BY number`);
}

test.each([
  ['no peculiarity', CLEAN_FILE],
  ['a BOM', `\uFEFF${CLEAN_FILE}`],
  ['CRLF line endings', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['quoted cells', CLEAN_FILE.replace(/[^,\n]+/g, '"$&"')],
  ['spaces after the commas', CLEAN_FILE.replaceAll(',', ', ')],
  ['a lower-case header', `${HEADER.toLowerCase()}\n${ROWS}`],
  ['blank rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,,,\n')],
  ['a title above the header', `Addresses, March export\n\n${CLEAN_FILE}`],
  ['reversed columns', CLEAN_FILE.replace(/.+/g, line => line.split(',').reverse().join())],
])('an address file with %s loads the same rows', async (_description, content) => {
  await importContent(server, content);
  expect(await listAddresses()).toEqual(EXPECTED_ADDRESSES);
});

test('importing a file again adds nothing', async () => {
  await importContent(server, CLEAN_FILE);
  await importContent(server, CLEAN_FILE);
  expect(await listAddresses()).toEqual(EXPECTED_ADDRESSES);
});

test('a row that repeats within a file is stored once', async () => {
  await importContent(server, CLEAN_FILE + ROWS);
  expect(await listAddresses()).toEqual(EXPECTED_ADDRESSES);
});

test('a later import corrects a position', async () => {
  await importContent(server, CLEAN_FILE);
  await importContent(server, CLEAN_FILE.replace('52.502', '52.503'));
  expect(await listAddresses()).toMatchObject([{ lat: 52.501 }, { lat: 52.503 }]);
});

test('a file longer than one batch loads completely', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) => `13.39,52.51,${index},Long Road,,`);
  await importContent(server, [HEADER, ...rows].join('\n'));
  expect(await listAddresses()).toHaveLength(2500);
});

test('skipped rows are counted by reason, with the first line of each', async () => {
  const invalidRows = ['13.3,95,1,A,,', '13.3,,2,A,,', '13.3,52.5,3,,,', '0,0,4,A,,', '1,1,5,\0,,'];
  const { skippedRows } = await importContent(server, CLEAN_FILE + invalidRows.join('\n'));
  expect(Object.fromEntries(skippedRows)).toEqual({
    'latitude is not a number from -90 to 90': { count: 2, firstLine: 4 },
    'STREET is empty': { count: 1, firstLine: 6 },
    'position is 0, 0': { count: 1, firstLine: 7 },
    'contains a control character': { count: 1, firstLine: 8 },
  });
});

test.each([
  ['is empty', ''],
  ['not UTF-8', Buffer.from(CLEAN_FILE, 'latin1')],
  ['no STREET column', CLEAN_FILE.replace('STREET', 'ROAD')],
  ['Unknown format', ROWS],
  ['Quote Not Closed', `${CLEAN_FILE}13.3,52.5,1,"A,,`],
])('an unreadable file is refused with "%s"', async (message, content) => {
  await expect(importContent(server, content)).rejects.toThrow(message);
});

test('a dump adds its towns, with a time zone where the row has none', async () => {
  await importContent(server, CANGGU_LINE);
  const place = await geocodeAddress(server.db, 'Canggu, Bali', null);
  expect(place).toMatchObject({ name: 'Canggu', timezone: 'Asia/Makassar' });
});

test('a dump’s rivers and hills are skipped', async () => {
  const report = await importContent(server, CANGGU_LINE.replace('\tP\t', '\tH\t'));
  expect([...report.skippedRows.keys()]).toEqual(['not a populated place']);
});

test('a postal file makes its place names searchable', async () => {
  await importContent(server, SHOREDITCH_LINE);
  const place = await geocodeAddress(server.db, 'Shoreditch, London', null);
  expect(place).toMatchObject({ name: 'Shoreditch', region: 'England', timezone: 'Europe/London' });
});

test('a postal file that a spreadsheet saved as CSV loads', async () => {
  const cells = SHOREDITCH_LINE.replace('E1', 'N1').replaceAll('.', ',').split('\t');
  await importContent(server, cells.map(cell => `"${cell}"`).join(';'));
  expect(await geocodeAddress(server.db, 'N1', null)).toMatchObject({ lat: 51.525, lng: -0.077 });
});

test('a postal place inside a city does not become a town', async () => {
  await importContent(server, SHOREDITCH_LINE);
  expect((await findNearestTown(server.db, { lat: 51.525, lng: -0.077 }))?.name).toBe('London');
});
