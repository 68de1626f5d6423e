import { useStoredValue } from './useStoredValue';

const DEFAULT_LEAD_MINUTES = 60;

/** The minutes between a reminder and the event's start. Null turns reminders off. */
export function useReminderLeadTime(): [number | null, (leadMinutes: number | null) => void] {
  return useStoredValue<number | null>('reminderLeadMinutes', DEFAULT_LEAD_MINUTES);
}
