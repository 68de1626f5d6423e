import { expect, test } from 'vitest';
import { hidePrivateLocation } from '../../../src/utils/eventPreview';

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
