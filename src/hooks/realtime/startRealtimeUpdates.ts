import { focusManager, type QueryClient } from '@tanstack/react-query';
import type { EventUpdatedFrame, Push, ServerFrame } from '@unfurl/contract';
import type { AppServices } from '../../services/appServices';
import { openRealtimeSocket } from '../../services/realtimeSocket';
import { showPushes } from '../../services/showPushes';
import type { UserStorage } from '../../services/userStorage';
import type { Unsubscribe } from '../../types/device';
import { queryKeys } from '../data/queryKeys';
import { applyEventUpdate, applyMessageCreation, applyMessageDeletion } from './cacheUpdates';
import { startFrameReplay } from './frameReplay';
import { createQueryInvalidator, restartQueries } from './queryInvalidator';
import { markSocketAttemptSettled } from './socketAttempt';
import { listWatchedEventIds, subscribeToWatchedEvents } from './watchedEvents';

/** The queries that frames keep current. */
const LIVE_QUERY_KEYS = [
  queryKeys.feed,
  queryKeys.schedule,
  queryKeys.events,
  queryKeys.event,
  queryKeys.booking,
  queryKeys.messages,
  queryKeys.studio,
  queryKeys.registrations,
];

/** The longest time for which Feed and Schedule wait for the socket at launch. */
const FIRST_ATTEMPT_TIMEOUT_MS = 2_000;

interface RealtimeSession {
  userId: string;
  token: string;
  queryClient: QueryClient;
  storage: UserStorage;
}

export function startRealtimeUpdates(
  { device, settings, networkMonitor, sessionManager }: AppServices,
  { userId, token, queryClient, storage }: RealtimeSession,
): Unsubscribe {
  const invalidateQueries = createQueryInvalidator(queryClient);
  const frameReplay = startFrameReplay(queryClient, applyEventFrame);
  const socket = openRealtimeSocket({
    serverUrl: settings.serverUrl,
    token,
    onFrame: handleFrame,
    onDisconnect: settleFirstAttempt,
    onUnauthenticated() {
      if (sessionManager.getToken() === token) void sessionManager.clearSession();
    },
  });

  const firstAttemptTimer = setTimeout(settleFirstAttempt, FIRST_ATTEMPT_TIMEOUT_MS);

  function settleFirstAttempt(): void {
    clearTimeout(firstAttemptTimer);
    markSocketAttemptSettled(queryClient);
  }

  function sendWatchedEvents(): void {
    socket.sendFrame({ type: 'watch', eventIds: listWatchedEventIds(queryClient) });
  }

  /** Changes made before now had no frame, and a request in flight may also have missed them. */
  function refetchAfterGap(): void {
    frameReplay.discardFrames();
    for (const queryKey of LIVE_QUERY_KEYS) void restartQueries(queryClient, queryKey);
  }

  function applyEventFrame(frame: EventUpdatedFrame): void {
    invalidateQueries(applyEventUpdate(queryClient, userId, frame));
  }

  async function receivePushes(pushes: Push[]): Promise<void> {
    await showPushes(device, storage, pushes);
    socket.sendFrame({ type: 'acknowledge', pushIds: pushes.map(push => push.id) });
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        sendWatchedEvents();
        refetchAfterGap();
        return settleFirstAttempt();
      case 'resync':
        return refetchAfterGap();
      case 'event.updated':
        frameReplay.recordFrame(frame);
        return applyEventFrame(frame);
      case 'message.created':
        return invalidateQueries(applyMessageCreation(queryClient, userId, frame));
      case 'message.deleted':
        return invalidateQueries(applyMessageDeletion(queryClient, frame));
      case 'pushes':
        return void receivePushes(frame.pushes);
    }
  }

  const subscriptions = [
    frameReplay.stop,
    subscribeToWatchedEvents(queryClient, sendWatchedEvents),
    focusManager.subscribe(isFocused => isFocused && socket.skipBackoff()),
    networkMonitor.subscribe(() => networkMonitor.getState() === 'online' && socket.skipBackoff()),
  ];
  return () => {
    clearTimeout(firstAttemptTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.close();
  };
}
