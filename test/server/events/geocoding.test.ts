import sql from 'sql-template-tag';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { markGazetteerLoaded } from '../../../server/src/features/places/gazetteer.ts';
import { BERLIN, buildEventInput, createEvent, createTeacher } from '../../support/factories.ts';
import { loadTestPlaces } from '../../support/places.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const POTSDAM = { locality: 'Potsdam', lat: 52.399, lng: 13.066 };
let teacher;

beforeAll(() => loadTestPlaces(server));

beforeEach(async () => {
  teacher = await createTeacher(server);
});

function postWithoutPoint(address) {
  return teacher.post(
    '/events',
    buildEventInput(server, { address, lat: undefined, lng: undefined }),
  );
}

async function patchBerlinEvent(patch) {
  const event = await createEvent(teacher);
  return teacher.patch(`/events/${event.id}`, patch);
}

test('a new event without a point is geocoded from its address', async () => {
  expect((await postWithoutPoint('Parkweg 3, Potsdam')).body).toMatchObject(POTSDAM);
});

test('of two towns with one name, geocoding takes the one near the teacher', async () => {
  teacher = await createTeacher(server, { primaryLat: 43.66, primaryLng: -70.26 });
  expect((await postWithoutPoint('12 Elm Street, Portland')).body.lng).toBe(-70.259);
});

test('an unknown address is a field error', async () => {
  const { body } = await postWithoutPoint('Nowhere Lane 5');
  expect(Object.keys(body.error.fields)).toEqual(['address']);
});

test('geocoding is a 503 until the gazetteer has loaded', async ({ onTestFinished }) => {
  await server.db.query(sql`DELETE FROM gazetteer_status`);
  onTestFinished(() => markGazetteerLoaded(server.db));
  expect((await postWithoutPoint('Parkweg 3, Potsdam')).status).toBe(503);
});

test('a patch with a new address and no point is geocoded', async () => {
  expect((await patchBerlinEvent({ address: 'Parkweg 3, Potsdam' })).body).toMatchObject(POTSDAM);
});

test.each([
  ['another field', { title: 'Yin' }],
  ['the same address in another spelling', { address: ' torstraße 1 Berlin ' }],
  ['a new address with the same point', { address: 'Parkweg 3, Potsdam', ...BERLIN }],
])('a patch with %s keeps the pin', async (_name, patch) => {
  expect((await patchBerlinEvent(patch)).body).toMatchObject(BERLIN);
});
