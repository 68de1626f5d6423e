import type { YogaEvent } from '@unfurl/contract';
import { subMinutes } from 'date-fns/subMinutes';
import type { Reminder } from '../types/device';
import { formatEventLocation } from './eventLabels';
import { formatEventStart } from './eventTimes';
import { isAttending } from './scheduleEvents';
import { joinParts } from './text';

function buildReminder(event: YogaEvent, leadMinutes: number): Reminder {
  const triggerAt = subMinutes(event.startAt, leadMinutes);
  return {
    id: `reminder-${event.id}`,
    title: event.title,
    // Android can deliver a reminder late, so the text gives the start, not the time remaining.
    body: joinParts([formatEventStart(event, triggerAt), formatEventLocation(event)]),
    target: { eventId: event.id },
    triggerAt,
  };
}

/** Returns the reminders still to come for a schedule's `events`. A null `leadMinutes` means none. */
export function buildReminders(
  events: YogaEvent[],
  leadMinutes: number | null,
  now: Date,
): Reminder[] {
  if (leadMinutes === null) return [];
  return events
    .filter(event => isAttending(event, now))
    .map(event => buildReminder(event, leadMinutes))
    .filter(reminder => reminder.triggerAt > now);
}
