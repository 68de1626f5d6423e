import { EVENT_TYPE_LABELS, type YogaEvent } from '@unfurl/contract';
import type { IconName } from '../theme';
import { formatCount } from './numbers';
import { joinParts } from './text';

export function formatEventType(event: Pick<YogaEvent, 'type'>): string {
  return event.type === 'other' ? 'Event' : EVENT_TYPE_LABELS[event.type];
}

/** "Online", or the public part of the venue, such as "Lotus Loft, Berlin". */
export function formatEventLocation(
  event: Pick<YogaEvent, 'mode' | 'venueName' | 'locality'>,
): string {
  if (event.mode === 'online') return 'Online';
  return joinParts([event.venueName, event.locality], ', ') || 'In person';
}

export function getEventLocationIcon(event: Pick<YogaEvent, 'mode'>): IconName {
  return event.mode === 'online' ? 'video-outline' : 'map-marker-outline';
}

/** "2 places left" or "Full". */
export function formatSeatsLeft(seatCount: number): string {
  return seatCount > 0 ? `${formatCount(seatCount, 'place')} left` : 'Full';
}
