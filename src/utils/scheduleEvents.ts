// Every event here comes from the user's schedule, so one without a booking is one that they teach.
import { isLiveHold, needsTeacherAction, type YogaEvent } from '@unfurl/contract';
import { addCalendarDays } from './calendarDates';
import { hasEventEnded } from './eventActions';
import { countEventDays, getEventDate } from './eventTimes';

export type Attendance = 'teaching' | 'booked' | 'held' | 'cancelled';

/** Returns null for an event that has left the schedule since it was cached. */
export function getAttendance(event: YogaEvent, now: Date): Attendance | null {
  const booking = event.myBooking;
  if (!booking) return event.status === 'cancelled' ? null : 'teaching';
  if (booking.refund && needsTeacherAction(booking.refund)) return 'cancelled';
  if (booking.status === 'failed' || booking.endReason === 'student_cancelled') return null;
  if (event.status === 'cancelled') return 'cancelled';
  if (booking.status === 'confirmed') return 'booked';
  return isLiveHold(booking, now) ? 'held' : null;
}

/** True when the user is expected at `event`, as its teacher or with a confirmed booking. */
export function isAttending(event: YogaEvent, now: Date): boolean {
  const attendance = getAttendance(event, now);
  return attendance === 'teaching' || attendance === 'booked';
}

/** Applies the server's rules to cached `events`, which can be days old while offline. */
export function filterUpcomingEvents(events: YogaEvent[], now: Date): YogaEvent[] {
  return events.filter(event => !hasEventEnded(event, now) && getAttendance(event, now) !== null);
}

export function listEventDates(event: YogaEvent): string[] {
  const firstDate = getEventDate(event);
  return Array.from({ length: countEventDays(event) }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
}

/**
 * Maps the id of each event that shares time with another to that other event. `events` must be in
 * ascending order of start.
 */
export function findOverlaps(events: YogaEvent[], now: Date): Map<string, YogaEvent> {
  const overlaps = new Map<string, YogaEvent>();
  let lastToEnd: YogaEvent | undefined;
  for (const event of events) {
    if (getAttendance(event, now) === 'cancelled') continue;
    if (lastToEnd && Date.parse(event.startAt) < Date.parse(lastToEnd.endAt)) {
      overlaps.set(event.id, lastToEnd);
      if (!overlaps.has(lastToEnd.id)) overlaps.set(lastToEnd.id, event);
    }
    if (!lastToEnd || Date.parse(event.endAt) > Date.parse(lastToEnd.endAt)) lastToEnd = event;
  }
  return overlaps;
}
