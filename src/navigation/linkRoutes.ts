import { APP_LINK_PREFIX, isUuid, type NotificationTarget } from '@unfurl/contract';
import type { StackRoutes } from '../types/routes';

type LinkRouteName = 'Event' | 'Teacher' | 'Message' | 'Payouts';

export type LinkRoute = {
  [Name in LinkRouteName]: { name: Name; params: StackRoutes[Name] };
}[LinkRouteName];

/** Returns null when `url` is not a link to a screen. */
export function parseAppLink(url: string): LinkRoute | null {
  const normalisedUrl = url.toLowerCase();
  if (!normalisedUrl.startsWith(APP_LINK_PREFIX)) return null;
  const [resource, id] = normalisedUrl.slice(APP_LINK_PREFIX.length).split(/[/?#]/);

  if (resource === 'payouts') return { name: 'Payouts', params: undefined };
  if (!isUuid(id)) return null;
  if (resource === 'events') return { name: 'Event', params: { eventId: id } };
  if (resource === 'teachers') return { name: 'Teacher', params: { teacherId: id } };
  if (resource === 'messages') return { name: 'Message', params: { messageId: id } };
  return null;
}

export function getNotificationRoute(target: NotificationTarget): LinkRoute {
  return 'eventId' in target
    ? { name: 'Event', params: { eventId: target.eventId } }
    : { name: 'Message', params: { messageId: target.messageId } };
}
