import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '../types/device';

/** The system's event form needs no permission on Android, or from iOS 17. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const calendar: Calendar = {
  async addEntry(entry) {
    if (isPermissionRequired()) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return 'denied';
    }
    const { action } = await createEventInCalendarAsync({
      title: entry.title,
      startDate: entry.startAt,
      endDate: entry.endAt,
      timeZone: entry.timezone,
      notes: entry.notes,
      // The iOS record declares `location` as a non-optional string.
      location: entry.location ?? '',
      url: entry.url ?? undefined,
    });
    return action === 'saved' ? 'saved' : 'closed';
  },
};
