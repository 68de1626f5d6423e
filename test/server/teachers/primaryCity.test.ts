import { beforeAll, expect, test } from 'vitest';
import { createTeacher } from '../../support/factories.ts';
import { loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

beforeAll(() => loadTestPlaces(server));

test.each([
  ['Torstraße 1, 10119 Berlin', 'Berlin'],
  ['Torstraße, Berlin', 'Berlin'],
  ['10119 Berlin', 'Berlin'],
  ['Kreuzberg', 'Berlin'],
  ['Berlino', 'Berlino'],
  ['Berlin, Germany', 'Berlin, Germany'],
])('the primary city "%s" is saved as "%s", at its centre', async (primaryCity, expectedCity) => {
  const teacher = await createTeacher(server, { primaryCity });
  expect((await teacher.get(`/teachers/${teacher.id}`)).body).toMatchObject({
    primaryCity: expectedCity,
    primaryLat: 52.524,
    primaryLng: 13.411,
  });
});
