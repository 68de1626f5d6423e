import { focusManager, type QueryClient } from '@tanstack/react-query';
import type { Push, ServerFrame } from '@unfurl/contract';
import type { AppServices } from '../../services/appServices';
import { openRealtimeSocket } from '../../services/realtimeSocket';
import { showPushes } from '../../services/showPushes';
import type { UserStorage } from '../../services/userStorage';
import type { Unsubscribe } from '../../types/device';
import { queryKeys } from '../data/queryKeys';
import { applyEventUpdate, applyMessageCreation, applyMessageDeletion } from './cacheUpdates';
import { createQueryInvalidator } from './queryInvalidator';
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

/** Restored lists are refetched when the socket is ready, or after this delay if it is not. */
const LAUNCH_REFETCH_TIMEOUT_MS = 2_000;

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
  const socket = openRealtimeSocket({
    serverUrl: settings.serverUrl,
    token,
    onFrame: handleFrame,
    onUnauthenticated() {
      if (sessionManager.getToken() === token) void sessionManager.clearSession();
    },
  });

  const launchRefetchTimer = setTimeout(refetchAfterGap, LAUNCH_REFETCH_TIMEOUT_MS);

  function sendWatchedEvents(): void {
    socket.sendFrame({ type: 'watch', eventIds: listWatchedEventIds(queryClient) });
  }

  /** A refetch in progress is left to finish. A request for the next page is no refetch. */
  function refetchAfterGap(): void {
    const queries = LIVE_QUERY_KEYS.flatMap(queryKey =>
      queryClient.getQueryCache().findAll({ queryKey }),
    );
    for (const { queryKey, state } of queries) {
      const cancelRefetch = state.fetchMeta?.fetchMore !== undefined;
      void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch });
    }
  }

  async function receivePushes(pushes: Push[]): Promise<void> {
    await showPushes(device, storage, pushes);
    socket.sendFrame({ type: 'acknowledge', pushIds: pushes.map(push => push.id) });
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        clearTimeout(launchRefetchTimer);
        sendWatchedEvents();
        return refetchAfterGap();
      case 'resync':
        return refetchAfterGap();
      case 'event.updated':
        return invalidateQueries(applyEventUpdate(queryClient, userId, frame));
      case 'message.created':
        return invalidateQueries(applyMessageCreation(queryClient, userId, frame));
      case 'message.deleted':
        return invalidateQueries(applyMessageDeletion(queryClient, frame));
      case 'pushes':
        return void receivePushes(frame.pushes);
    }
  }

  const subscriptions = [
    subscribeToWatchedEvents(queryClient, sendWatchedEvents),
    focusManager.subscribe(isFocused => isFocused && socket.skipBackoff()),
    networkMonitor.subscribe(() => networkMonitor.getState() === 'online' && socket.skipBackoff()),
  ];
  return () => {
    clearTimeout(launchRefetchTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.close();
  };
}
