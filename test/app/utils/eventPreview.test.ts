import { expect, test } from 'vitest';
import { hidePrivateLocation } from '../../../src/utils/eventPreview';
import { createEvent, createTeacher, createUser } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();
const EVENT = { mode: 'in_person', address: 'Torstraße 1', lat: 52.5284, lng: 13.4161 };

test('a preview keeps a public address', () => {
  expect(hidePrivateLocation({ ...EVENT, addressPrivate: false })).toMatchObject(EVENT);
});

test('a preview reduces a private address to its area', () => {
  expect(hidePrivateLocation({ ...EVENT, addressPrivate: true })).toMatchObject({
    address: null,
    lat: 52.53,
    lng: 13.42,
  });
});

test('a preview has no online link', () => {
  const event = { mode: 'online', onlineUrl: 'https://meet.example.com/room' };

  expect(hidePrivateLocation(event).onlineUrl).toBeNull();
});

test('a preview of a private address has the location that a student receives', async () => {
  const ownEvent = await createEvent(await createTeacher(server), {
    ...EVENT,
    addressPrivate: true,
  });
  const student = await createUser(server);
  const { address, lat, lng } = await getBody(student.get(`/events/${ownEvent.id}`));

  expect(hidePrivateLocation(ownEvent)).toMatchObject({ address, lat, lng });
});
