import type { UseQueryResult } from '@tanstack/react-query';
import type { YogaEvent } from '@unfurl/contract';
import { useEffect } from 'react';
import { eventWatchers } from '../realtime/watchedEvents';
import { useEvent } from './useEvent';

/** Like `useEvent`, with live updates also for an event that the user has no connection to. */
export function useWatchedEvent(eventId: string): UseQueryResult<YogaEvent> {
  useEffect(() => {
    const watcher = { eventId };
    eventWatchers.setState([watcher, ...eventWatchers.getState()]);
    return () =>
      eventWatchers.setState(eventWatchers.getState().filter(other => other !== watcher));
  }, [eventId]);
  return useEvent(eventId);
}
