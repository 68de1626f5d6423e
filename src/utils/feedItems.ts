import type { FeedItem } from '@unfurl/contract';

/** A series keeps its key when its card moves on to the next date. */
export function getFeedItemKey(item: FeedItem): string {
  return item.kind === 'event' ? (item.event.seriesId ?? item.event.id) : item.message.id;
}

/** Returns the ISO instant at which the item was posted. */
export function getFeedItemTime(item: FeedItem): string {
  return item.kind === 'event' ? (item.event.publishedAt ?? '') : item.message.createdAt;
}
