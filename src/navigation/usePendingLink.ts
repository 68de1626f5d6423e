import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../hooks/useDevice';
import { getNotificationRoute, parseAppLink, type LinkRoute } from './linkRoutes';

interface PendingLink {
  route: LinkRoute | null;
  clearRoute: () => void;
}

/** Holds the route of the latest app link or notification tap until it has been opened. */
export function usePendingLink(): PendingLink {
  const { links, notifications } = useDevice();
  const [route, setRoute] = useState<LinkRoute | null>(null);
  const clearRoute = useCallback(() => setRoute(null), []);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const linkRoute = url === null ? null : parseAppLink(url);
      if (linkRoute) setRoute(linkRoute);
    }
    void links.getInitialUrl().then(handleUrl);
    return links.addUrlListener(handleUrl);
  }, [links]);

  useEffect(
    () => notifications.addTapListener(target => setRoute(getNotificationRoute(target))),
    [notifications],
  );

  return { route, clearRoute };
}
