import { beforeAll, expect, test } from 'vitest';
import { geocodeAddress } from '../../../server/src/features/places/geocodeAddress.ts';
import { buildDumpLine, importContent, loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const ADDRESSES = `LON,LAT,NUMBER,STREET,CITY,REGION,POSTCODE
13.391,52.501,22,Färberstraße,Berlin,,10117
13.392,52.502,22 A,Färberstraße,Berlin,,10117
13.399,52.509,60,Färberstraße,Berlin,,10117
13.291,52.631,22,Färberstraße,Berlin,,13465
13.451,52.511,4,Ulmer Straße,Berlin,,10247
12.94,52.38,7,Seeweg,Werder,,14542
174.761,-41.281,10,Glasgow Street,Kelburn,Wellington City,
-122.411,37.771,5,North Fern Avenue,,,
-122.271,37.801,5,North Fern Avenue,,,`;

const POSTCODES = [
  'DE\t10117\tBerlin\t\t\t\t\t\t\t52.517\t13.387\t6',
  'DE\t12555\tBerlin\t\t\t\t\t\t\t52.455\t13.579\t6',
  'GB\tE1\tShoreditch\t\t\t\t\t\t\t51.525\t-0.077\t4',
  'US\t07030\tHoboken\t\t\t\t\t\t\t40.745\t-74.033\t4',
].join('\n');

const EXTRA_TOWNS = [
  'Canterbury||51.279|1.08|PPL|GB.ENG|55000|Europe/London',
  'Kent||47.381|-122.235|PPL|US.WA|127000|America/Los_Angeles',
  'Home||47.275|-122.764|PPL|US.WA|1400|America/Los_Angeles',
  'Amsterdam||52.374|4.89|PPLC|NL.07|740000|Europe/Amsterdam',
  'Gianyar||-8.542|115.327|PPLA2|ID.02|0|Asia/Makassar',
];
const LONDON = { lat: 51.509, lng: -0.126 };

const server = setUpTestServer();

beforeAll(async () => {
  await loadTestPlaces(server);
  const townLines = EXTRA_TOWNS.map((town, index) => buildDumpLine(town, 900 + index));
  await importContent(server, townLines.join('\n'));
  await importContent(server, ADDRESSES);
  await importContent(server, POSTCODES);
});

function geocodeText(address: string) {
  return geocodeAddress(server.db, address, null);
}

test.each([
  ['Färberstraße 22, 10117 Berlin', 52.501],
  ['Färberstr. 22a, 10117 Berlin', 52.502],
  ['faerber strasse 22 a 10117 berlin deutschland', 52.502],
  ['Fern Studio, Färberstr.22, 13465 Berlin', 52.631],
  ['Berlin, Ulmer Str. Nr. 4', 52.511],
  ['ulmerstrasse 4', 52.511],
  ['10 Glasgow St, Wellington', -41.281],
  ['2/10 glasgow street kelburn wellington 6012 new zealand', -41.281],
  ['5 N Fern Ave #12, San Francisco, CA 94103', 37.771],
  ['5 North Fern Avenue, Oakland', 37.801],
])('"%s" is the address at latitude %f', async (address, lat) => {
  expect(await geocodeText(address)).toMatchObject({ precision: 'address', lat });
});

test.each([
  ['färberstr 22a', 'Färberstraße 22 A, 10117 Berlin'],
  ['glasgow st 10', '10 Glasgow Street, Kelburn'],
])('"%s" is written in the order of its country', async (address, expected) => {
  expect((await geocodeText(address))?.name).toBe(expected);
});

test('an address has the country and time zone of the closest town', async () => {
  expect(await geocodeText('10 Glasgow St')).toMatchObject({
    countryCode: 'NZ',
    timezone: 'Pacific/Auckland',
  });
});

test('an unknown house number gives the street, at the closest number', async () => {
  const place = await geocodeText('Färberstraße 58, 10117 Berlin');
  expect(place).toMatchObject({ precision: 'street', lat: 52.509 });
});

test.each([
  ['Torstraße 1, 10117 Berlin', '10117 Berlin'],
  ['3 Brick Lane, London E1 6AN', 'Shoreditch E1'],
  ['07030', 'Hoboken 07030'],
])('"%s" falls back to its postcode', async (address, name) => {
  expect(await geocodeText(address)).toMatchObject({ precision: 'postcode', name });
});

test('a street of the same name in a distant postcode is not a match', async () => {
  expect((await geocodeText('Ulmer Straße 4, 12555 Berlin'))?.precision).toBe('postcode');
});

test.each([
  ['Jalan Raya 88, Ubud, Bali', 'Ubud'],
  ['Jl. Raya 8, Ubud, Kabupaten Gianyar, Bali 80571, Indonesia', 'Ubud'],
  ['Jl. Raya 8, Sayan, Kec. Ubud, Kab. Gianyar, Bali', 'Ubud'],
  ['Prinsengracht 493, 1016 HR Amsterdam', 'Amsterdam'],
  ['Home, Potsdam', 'Potsdam'],
  ['12 Oakland Avenue San Francisco', 'San Francisco'],
  ['Oakland Yoga Loft, San Francisco', 'San Francisco'],
  ['Ulmer Straße 4, München', 'Munich'],
  ['Seeweg 7, Potsdam', 'Potsdam'],
  ['10117 Broadway, New York, NY', 'New York City'],
])('"%s" falls back to its town', async (address, name) => {
  expect(await geocodeText(address)).toMatchObject({ precision: 'town', name });
});

test.each([
  'Nosara',
  'Potsd',
  '7 London Road',
  'Tor Str 5',
  'Rue de Lisboa',
  'Jalan Pantai 1, Canggu, Bali',
  'Potsdam, Japan',
  '1 Valley Road, Rollingbay, WA 98061',
])('"%s" is not geocoded, because any match would be a guess', async address => {
  expect(await geocodeText(address)).toBeNull();
});

test('a county after a nearby town is not mistaken for a town abroad', async () => {
  expect(await geocodeAddress(server.db, '12 High Street, Canterbury, Kent', LONDON)).toBeNull();
});

test('a country confirms the town before an unknown county', async () => {
  const place = await geocodeAddress(server.db, '12 High Street, Canterbury, Kent, UK', LONDON);
  expect(place?.name).toBe('Canterbury');
});
