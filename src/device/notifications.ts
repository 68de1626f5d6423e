import notifee, {
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightPalette } from '../theme/palette';
import type { LocalNotification, Notifications, Reminder } from '../types/device';
import { getPermission, requestPermission } from './notificationPermission';
import { createTapData, createTapQueue } from './notificationTaps';

// Android freezes a channel's importance at creation, so a different importance needs a new id.
const UPDATES_CHANNEL: AndroidChannel = {
  id: 'updates',
  name: 'Messages and event updates',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const REMINDERS_CHANNEL: AndroidChannel = {
  ...UPDATES_CHANNEL,
  id: 'reminders',
  name: 'Reminders',
};

// Android allows 50 pending triggers and iOS 64.
const MAX_REMINDER_COUNT = 50;

// Notifee throws on a past timestamp, and time passes while earlier reminders are scheduled.
const MIN_REMINDER_DELAY_MS = 5_000;

/** Notifee renders title and body as HTML on Android, and both can contain users' text. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function toNotifeeNotification(notification: LocalNotification, channelId: string): Notification {
  const body = escapeText(notification.body);
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: createTapData(notification.target),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightPalette.brand,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await notifee.createChannel(UPDATES_CHANNEL);
  await notifee.displayNotification(toNotifeeNotification(notification, UPDATES_CHANNEL.id));
}

function selectNextReminders(reminders: Reminder[]): Reminder[] {
  return reminders
    .filter(reminder => reminder.triggerAt.getTime() >= Date.now() + MIN_REMINDER_DELAY_MS)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const nextReminders = selectNextReminders(reminders);
  const nextIds = new Set(nextReminders.map(reminder => reminder.id));
  for (const scheduledId of await notifee.getTriggerNotificationIds()) {
    if (!nextIds.has(scheduledId)) await notifee.cancelTriggerNotification(scheduledId);
  }

  await notifee.createChannel(REMINDERS_CHANNEL);
  for (const reminder of nextReminders) {
    // The trigger is inexact on Android: exact alarms need a permission that is denied by default.
    await notifee.createTriggerNotification(toNotifeeNotification(reminder, REMINDERS_CHANNEL.id), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.triggerAt.getTime(),
    });
  }
}

export function createNotifications(): Notifications {
  let lastOperation = Promise.resolve();

  // Otherwise a `replaceReminders` in progress could add reminders after sign-out cleared them.
  function runSequentially(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    getPermission,
    requestPermission,
    showNotification: notification => runSequentially(() => showNotification(notification)),
    replaceReminders: reminders => runSequentially(() => replaceReminders(reminders)),
    clearNotifications: () => runSequentially(() => notifee.cancelAllNotifications()),
    addTapListener: createTapQueue().addTapListener,
  };
}
