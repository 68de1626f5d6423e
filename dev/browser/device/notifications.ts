import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  Reminder,
} from '../../../src/types/device';
import { clearSystemBanners, showSystemBanner } from './systemBanners';
import { addWindowListener, dispatchWindowEvent } from './windowEvents';

const PERMISSION_KEY = 'notifications:permission';
const REMINDERS_KEY = 'notifications:reminders';
/** `setTimeout` fires immediately for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

let reminderTimers: number[] = [];

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'undetermined';
}

function displayNotification({ id, title, body, target }: LocalNotification): void {
  if (readPermission() !== 'granted') return;
  const onPress = (): void => dispatchWindowEvent('unfurl:notification-tap', target);
  showSystemBanner({ id, title, body, onPress });
}

function scheduleReminders(reminders: Reminder[]): void {
  localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders));
  reminderTimers.forEach(timer => window.clearTimeout(timer));
  reminderTimers = [];
  for (const reminder of reminders) {
    const delayMs = reminder.triggerAt.getTime() - Date.now();
    if (delayMs > 0 && delayMs <= MAX_TIMER_DELAY_MS) {
      reminderTimers.push(window.setTimeout(() => displayNotification(reminder), delayMs));
    }
  }
}

export const notifications: Notifications = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return readPermission();
  },
  showNotification: async notification => displayNotification(notification),
  replaceReminders: async reminders => scheduleReminders(reminders),
  async clearNotifications() {
    scheduleReminders([]);
    clearSystemBanners();
  },
  addTapListener: listener => addWindowListener('unfurl:notification-tap', listener),
};
