import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { NotificationTarget } from '@unfurl/contract';
import { Platform } from 'react-native';
import type { Notifications } from '../types/device';

type TapListener = (target: NotificationTarget) => void;

/** `createdAt` distinguishes a notification from an earlier one that had the same id. */
export function createTapData(target: NotificationTarget): Notification['data'] {
  return { ...target, createdAt: new Date().toISOString() };
}

function parseTarget(data: Notification['data']): NotificationTarget | null {
  if (typeof data?.messageId === 'string') return { messageId: data.messageId };
  if (typeof data?.eventId === 'string') return { eventId: data.eventId };
  return null;
}

/**
 * Merges Notifee's foreground, background and cold-start taps. Call it once, while the bundle
 * loads: Android can run the background handler without mounting the app.
 */
export function createTapQueue(): Pick<Notifications, 'addTapListener'> {
  const listeners = new Set<TapListener>();
  const pendingTargets: NotificationTarget[] = [];
  const handledTapKeys = new Set<string>();

  function flushQueue(): void {
    if (listeners.size === 0) return;
    for (const target of pendingTargets.splice(0)) {
      listeners.forEach(listener => listener(target));
    }
  }

  function enqueueTap({ id, data }: Notification): void {
    const target = parseTarget(data);
    // Android reports a cold-start tap both as an event and as the initial notification.
    const tapKey = `${id}:${data?.createdAt}`;
    if (target === null || handledTapKeys.has(tapKey)) return;
    handledTapKeys.add(tapKey);
    pendingTargets.push(target);
    flushQueue();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) enqueueTap(detail.notification);
  }

  async function enqueueInitialTap(): Promise<void> {
    const initialTap = await notifee.getInitialNotification();
    if (initialTap) enqueueTap(initialTap.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    addTapListener(listener) {
      listeners.add(listener);
      flushQueue();
      // iOS delivers a cold-start tap as a foreground event.
      if (Platform.OS === 'android') void enqueueInitialTap();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
