import { QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, test, vi } from 'vitest';
import { replaceCachedEntity } from '../../../src/hooks/data/entityCache';
import { queryKeys } from '../../../src/hooks/data/queryKeys';
import { applyEventUpdate, applyMessageCreation } from '../../../src/hooks/realtime/cacheUpdates';
import { createQueryInvalidator } from '../../../src/hooks/realtime/queryInvalidator';

const FIELDS = {
  teacherId: 'teacher',
  seriesId: null,
  status: 'published',
  publishedAt: '2027-03-01T09:00:00.000Z',
  updatedAt: '2027-03-01T09:00:00.000Z',
  placesLeft: 5,
  bookedCount: 0,
  myBooking: null,
};
let queryClient;

function applyFrame(fields, userId = 'student') {
  return applyEventUpdate(queryClient, userId, {
    eventId: 'event',
    following: true,
    ...FIELDS,
    ...fields,
  });
}

beforeEach(() => {
  const event = { id: 'event', ...FIELDS };
  queryClient = new QueryClient();
  queryClient.setQueryData(queryKeys.feed, { pages: [{ items: [{ kind: 'event', event }] }] });
  queryClient.setQueryData(queryKeys.events, { pages: [{ items: [event] }] });
});

test('new seat counts are written to cached lists without a refetch', () => {
  expect(applyFrame({ placesLeft: 4 })).toEqual([]);
  expect(queryClient.getQueryData(queryKeys.events).pages[0].items[0].placesLeft).toBe(4);
});

test("new seat counts refetch the teacher's own registrations", () => {
  expect(applyFrame({ placesLeft: 4 }, 'teacher')).toContain(queryKeys.registrations);
});

test('an edit causes one refetch, however many frames follow', () => {
  const updatedAt = '2027-03-01T10:00:00.000Z';

  expect(applyFrame({ updatedAt })).toContainEqual([...queryKeys.event, 'event']);
  expect(applyFrame({ updatedAt, placesLeft: 4 })).toEqual([]);
});

test("a change to the user's booking refetches Schedule", () => {
  const myBooking = { id: 'booking', status: 'confirmed', refundStatus: null };

  expect(applyFrame({ myBooking })).toContain(queryKeys.schedule);
});

test('a booking made on another phone refetches Schedule', () => {
  const myBooking = { id: 'booking', status: 'confirmed', refundStatus: null };

  expect(applyFrame({ eventId: 'uncached', myBooking })).toContain(queryKeys.schedule);
});

test.each([
  ['a booking', { myBooking: { id: 'booking', status: 'confirmed', refundStatus: null } }],
  ['an edit', { updatedAt: '2027-03-01T10:00:00.000Z' }],
])('%s refetches the detail, also when a newer list already shows it', (_name, change) => {
  const pages = [{ items: [{ id: 'event', ...FIELDS, ...change }] }];
  queryClient.setQueryData(queryKeys.schedule, { pages }, { updatedAt: Date.now() + 1000 });

  expect(applyFrame(change)).toContainEqual([...queryKeys.event, 'event']);
});

test('a refund refetches the open booking, also when its event already shows it', () => {
  const booking = { id: 'booking', status: 'failed' };
  const bookingKey = [...queryKeys.booking, booking.id];
  queryClient.setQueryData(bookingKey, { ...booking, refund: { status: 'pending' } });
  const myBooking = { ...booking, refund: { status: 'succeeded' } };
  replaceCachedEntity(queryClient, 'event', { id: 'event', myBooking });

  const staleKeys = applyFrame({ myBooking: { ...booking, refundStatus: 'succeeded' } });

  expect(staleKeys).toEqual([bookingKey]);
});

test('a new message refetches Feed only when Feed is empty', () => {
  const frame = { messageId: 'message', authorId: 'teacher' };
  expect(applyMessageCreation(queryClient, 'student', frame)).not.toContain(queryKeys.feed);

  queryClient.setQueryData(queryKeys.feed, { pages: [{ items: [] }] });
  expect(applyMessageCreation(queryClient, 'student', frame)).toContain(queryKeys.feed);
});

test('a burst of invalidations becomes an immediate one and a final one', async ({
  onTestFinished,
}) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const spy = vi.spyOn(queryClient, 'invalidateQueries');
  const invalidateQueries = createQueryInvalidator(queryClient);

  for (let index = 0; index < 50; index++) invalidateQueries([['studio']]);
  expect(spy).toHaveBeenCalledTimes(1);

  await vi.runAllTimersAsync();
  expect(spy).toHaveBeenCalledTimes(2);
});
