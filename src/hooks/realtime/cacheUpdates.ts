import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Booking, EventUpdatedFrame, MessageFrame, YogaEvent } from '@unfurl/contract';
import { getFeedItemTime } from '../../utils/feedItems';
import { findCachedEntity, listCachedCopies, updateCachedEntity } from '../data/entityCache';
import { queryKeys } from '../data/queryKeys';
import { addAnnouncedPost, getCachedFeedItems, removeAnnouncedPosts } from '../data/useFeed';

// Each function applies a frame to the cache and returns the keys of the queries to refetch.

function isSameBooking(cached: Booking | null, { myBooking: current }: EventUpdatedFrame): boolean {
  if (!cached || !current) return !cached && !current;
  return (
    cached.id === current.id &&
    cached.status === current.status &&
    (cached.refund?.status ?? null) === current.refundStatus
  );
}

/** A confirmed booking of an event that is not cached was made on another phone. */
function hasBookingChanged(copies: YogaEvent[], frame: EventUpdatedFrame): boolean {
  if (copies.length === 0) return frame.myBooking?.status === 'confirmed';
  return copies.some(copy => !isSameBooking(copy.myBooking, frame));
}

/** An empty Feed has no reading position to keep, so it is refetched instead. */
function announcePost(queryClient: QueryClient, itemKey: string): QueryKey[] {
  if (getCachedFeedItems(queryClient).length === 0) return [queryKeys.feed];
  addAnnouncedPost(queryClient, itemKey);
  return [];
}

function isNewToFeed(queryClient: QueryClient, frame: EventUpdatedFrame): boolean {
  if (!frame.following || frame.status !== 'published' || !frame.publishedAt) return false;
  const [newestItem] = getCachedFeedItems(queryClient);
  return !newestItem || frame.publishedAt >= getFeedItemTime(newestItem);
}

/** A change to the seat counts alone causes no request, except on the teacher's own phone. */
export function applyEventUpdate(
  queryClient: QueryClient,
  userId: string,
  frame: EventUpdatedFrame,
): QueryKey[] {
  const { eventId, placesLeft, bookedCount, status, updatedAt } = frame;
  // One query may have fetched the change already, so the frame is compared with every copy.
  const copies = listCachedCopies(queryClient, 'event', eventId).map(({ entity }) => entity);
  updateCachedEntity(queryClient, 'event', eventId, event => ({
    ...event,
    placesLeft,
    bookedCount,
    status,
    updatedAt,
  }));

  const staleKeys: QueryKey[] = [];
  const detailKey = [...queryKeys.event, eventId];
  const isOwnEvent = frame.teacherId === userId;
  if (isOwnEvent) staleKeys.push(queryKeys.studio, queryKeys.registrations);
  if (copies.some(copy => copy.updatedAt !== updatedAt || copy.status !== status)) {
    staleKeys.push(detailKey, queryKeys.events);
    if (frame.following) staleKeys.push(queryKeys.feed);
    if (frame.myBooking || isOwnEvent) staleKeys.push(queryKeys.schedule);
  }
  if (hasBookingChanged(copies, frame)) {
    // Feed shows an event's messages only while the booking is confirmed.
    staleKeys.push(
      detailKey,
      queryKeys.events,
      queryKeys.booking,
      queryKeys.schedule,
      queryKeys.feed,
    );
  }
  const bookingKey = [...queryKeys.booking, frame.myBooking?.id];
  const polledBooking = queryClient.getQueryData<Booking>(bookingKey);
  if (polledBooking && !isSameBooking(polledBooking, frame)) staleKeys.push(bookingKey);

  if (isNewToFeed(queryClient, frame))
    staleKeys.push(...announcePost(queryClient, frame.seriesId ?? eventId));
  if (status === 'cancelled') removeAnnouncedPosts(queryClient, [eventId]);
  return staleKeys;
}

export function applyMessageCreation(
  queryClient: QueryClient,
  userId: string,
  { messageId, authorId }: MessageFrame,
): QueryKey[] {
  const listKey = [...queryKeys.messages, authorId];
  return authorId === userId ? [listKey] : [listKey, ...announcePost(queryClient, messageId)];
}

export function applyMessageDeletion(
  queryClient: QueryClient,
  { messageId, authorId }: MessageFrame,
): QueryKey[] {
  removeAnnouncedPosts(queryClient, [messageId]);
  if (!findCachedEntity(queryClient, 'message', messageId)) return [];
  return [queryKeys.feed, [...queryKeys.messages, authorId], [...queryKeys.message, messageId]];
}
