import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { createUser, type TestUser } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { buildDumpLine, importContent, loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
let user: TestUser;

beforeAll(async () => {
  await loadTestPlaces(server);
  await importContent(server, buildDumpLine('Pacifica||37.614|-122.487|PPL|US.CA|900|UTC', 1000));
  user = await createUser(server);
});

async function searchPlaces(q: string, query: object = {}) {
  return (await getBody(user.get('/places', { q, ...query }))).items;
}

async function searchNames(q: string, query: object = {}) {
  return (await searchPlaces(q, query)).map((place: { name: string }) => place.name);
}

test('a town has its region, country, position and time zone', async () => {
  expect(await searchPlaces('Potsdam')).toEqual([
    {
      name: 'Potsdam',
      region: 'Brandenburg',
      country: 'Germany',
      countryCode: 'DE',
      lat: 52.399,
      lng: 13.066,
      timezone: 'Europe/Berlin',
      precision: 'town',
    },
  ]);
});

test.each([
  ['München', { name: 'Munich' }],
  ['MUENCHEN', { name: 'Munich' }],
  ['München, Bayern', { name: 'Munich' }],
  ['bombay', { name: 'Mumbai' }],
  ['東京', { name: 'Tokyo', precision: 'town' }],
  ['St. Paul', { name: 'Saint Paul' }],
  ['Portland', { region: 'Oregon' }],
  ['Portland, ME', { region: 'Maine' }],
  ['portland mai', { region: 'Maine' }],
  ['london uk', { name: 'London', countryCode: 'GB' }],
  ['London, ON, Canada', { name: 'London', countryCode: 'CA' }],
  ['kreuzberg', { name: 'Kreuzberg', region: 'Berlin' }],
  ['Berlin Kreuzberg', { name: 'Kreuzberg' }],
  ['New York', { name: 'New York City' }],
  ['Bali', { name: 'Bali', precision: 'region' }],
  ['Deutschland', { name: 'Germany', precision: 'country' }],
  ['o', { name: 'Oakland' }],
  ['san fr', { name: 'San Francisco' }],
])('"%s" puts %o first', async (q, expected) => {
  expect((await searchPlaces(q))[0]).toMatchObject(expected);
});

test('a nearby town precedes a larger one of the same name', async () => {
  const [first] = await searchPlaces('Portland', { lat: 43.9, lng: -70 });
  expect(first.region).toBe('Maine');
});

test('two letters find a nearby village', async () => {
  expect(await searchNames('pa', { lat: 37.7, lng: -122.4 })).toContain('Pacifica');
});

test('a similar spelling is not a match', async () => {
  expect(await searchPlaces('Nosara')).toEqual([]);
});

test('a pattern character is not a wildcard', async () => {
  expect(await searchPlaces('%')).toEqual([]);
});

test('townsOnly replaces a neighbourhood with its city', async () => {
  expect(await searchNames('Kreuzberg', { townsOnly: true })).toEqual(['Berlin']);
});

test('townsOnly omits regions', async () => {
  expect(await searchNames('Bali', { townsOnly: true })).toEqual([]);
});

test('limit caps the number of matches', async () => {
  expect(await searchPlaces('p', { limit: 2 })).toHaveLength(2);
});

test.each([
  [{ q: ' ' }, 'q'],
  [{ q: 'x'.repeat(301) }, 'q'],
  [{ q: 'Berlin', lat: 52 }, 'lng'],
  [{ q: 'Berlin', lat: 91, lng: 0 }, 'lat'],
])('invalid query %# is refused with its field', async (query, field) => {
  const { status, body } = await user.get('/places', query);
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
});

test('no text causes a server error', async () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('Berlin', '22', 'a', ',', 'st'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word), async words => {
      const { status } = await user.get('/places', { q: words.join(' '), lat: 90, lng: 180 });
      expect([200, 422]).toContain(status);
    }),
    { numRuns: 50 },
  );
});
