import { QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, test } from 'vitest';
import { findCachedEntity, replaceCachedEntity } from '../../src/hooks/data/entityCache';

const EVENT = { id: 'event-1', placesLeft: 2, myBooking: null, teacher: { id: 'teacher-1' } };

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient();
});

function setItems(rootKey, items, updatedAt = 1) {
  queryClient.setQueryData([rootKey], { pages: [{ items }], pageParams: [null] }, { updatedAt });
}

function getItems(rootKey) {
  return queryClient.getQueryData([rootKey]).pages[0].items;
}

test('the most recently fetched copy of an event is found', () => {
  setItems('events', [EVENT], 1);
  setItems('feed', [{ kind: 'event', event: { ...EVENT, placesLeft: 1 } }], 2);

  expect(findCachedEntity(queryClient, 'event', EVENT.id)).toEqual({
    entity: { ...EVENT, placesLeft: 1 },
    updatedAt: 2,
  });
});

test('the teacher summary inside an event is not taken for a teacher', () => {
  setItems('events', [EVENT]);

  expect(findCachedEntity(queryClient, 'teacher', 'teacher-1')).toBeUndefined();
});

test('replacing an event updates every list', () => {
  setItems('events', [EVENT]);
  setItems('schedule', [{ event: EVENT, booking: null }]);
  replaceCachedEntity(queryClient, 'event', { ...EVENT, placesLeft: 0 });

  expect(getItems('events')[0].placesLeft).toBe(0);
  expect(getItems('schedule')[0].event.placesLeft).toBe(0);
});

test('replacing an event keeps the distance of a search result', () => {
  setItems('events', [{ ...EVENT, distanceKm: 4.2 }]);
  replaceCachedEntity(queryClient, 'event', EVENT);

  expect(getItems('events')[0].distanceKm).toBe(4.2);
});

test('replacing an event keeps the identity of other rows', () => {
  const otherEvent = { ...EVENT, id: 'event-2' };
  setItems('events', [EVENT, otherEvent]);
  replaceCachedEntity(queryClient, 'event', { ...EVENT, placesLeft: 0 });

  expect(getItems('events')[1]).toBe(otherEvent);
});

test('replacing an event does not make an invalidated list fresh', async () => {
  setItems('events', [EVENT], 1);
  await queryClient.invalidateQueries({ queryKey: ['events'] });
  replaceCachedEntity(queryClient, 'event', { ...EVENT, placesLeft: 0 });

  expect(queryClient.getQueryState(['events'])).toMatchObject({
    isInvalidated: true,
    dataUpdatedAt: 1,
  });
});
