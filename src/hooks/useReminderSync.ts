import { useEffect } from 'react';
import { buildReminders } from '../utils/reminders';
import { useAutoPaging, useUpcomingSchedule } from './data/useSchedule';
import { useAppServices } from './useAppServices';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useReminderLeadTime } from './useReminderLeadTime';

const PREFETCHED_EVENT_COUNT = 200;

/**
 * Keeps the phone's scheduled reminders equal to the signed-in user's upcoming events. Observing
 * those from launch also puts them in the offline cache when Schedule is never opened.
 */
export function useReminderSync(): void {
  const { device, serverClock } = useAppServices();
  const query = useUpcomingSchedule();
  const events = query.data;
  useAutoPaging(query, (events?.length ?? 0) < PREFETCHED_EVENT_COUNT);

  const [leadMinutes] = useReminderLeadTime();
  // iOS refuses to schedule a notification before the user has allowed them.
  const isPermitted = useNotificationPermission().permission === 'granted';
  // The text of a reminder depends on the phone's time zone.
  const zoneOffsetMinutes = useNow().getTimezoneOffset();

  useEffect(() => {
    if (!events || !isPermitted) return;
    const nextEvents = events.slice(0, PREFETCHED_EVENT_COUNT);
    device.notifications
      .replaceReminders(buildReminders(nextEvents, leadMinutes, serverClock.getNow()))
      .catch(error => device.crashReporter.reportError(error));
  }, [device, serverClock, events, leadMinutes, isPermitted, zoneOffsetMinutes]);
}
