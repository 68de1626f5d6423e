import { beforeAll, expect, test } from 'vitest';
import { createDraft, createTeacher, createUser } from '../../support/factories.ts';
import { loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

beforeAll(() => loadTestPlaces(server));

test('an address matches the point that saving it would store', async () => {
  const teacher = await createTeacher(server);
  const address = 'Parkweg 3, Potsdam';
  const { lat, lng } = await createDraft(teacher, { address, lat: null, lng: null });
  const { body } = await teacher.get('/studio/address-match', { q: address });
  expect(body.place).toMatchObject({ lat, lng, precision: 'town' });
});

test('an unknown address has no match', async () => {
  const teacher = await createTeacher(server);
  const { body } = await teacher.get('/studio/address-match', { q: 'Nowhere Lane 5' });
  expect(body).toEqual({ place: null });
});

test('matching an address requires teacher mode', async () => {
  const student = await createUser(server);
  const { status } = await student.get('/studio/address-match', { q: 'Berlin' });
  expect(status).toBe(403);
});

test.each([
  ['Ubud', { lat: -8.5, lng: 115.26 }, { timezone: 'Asia/Makassar', currency: 'IDR' }],
  ['Mumbai', { lat: 19.07, lng: 72.88 }, { timezone: 'Asia/Kolkata', currency: 'INR' }],
  ['Ghana', { lat: 10.06, lng: -2.5 }, { timezone: 'Africa/Accra', currency: null }],
  ['the Pacific', { lat: -40, lng: -135 }, { timezone: 'Etc/GMT+9', currency: null }],
])('a venue in %s gets its zone, and its currency if supported', async (_name, point, expected) => {
  const teacher = await createTeacher(server);
  expect((await teacher.get('/studio/venue-defaults', point)).body).toEqual(expected);
});
