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
