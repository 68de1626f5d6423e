import {
  ICalCalendar,
  ICalEventStatus,
  type ICalCalendarData,
  type ICalEventData,
} from 'ical-generator';
import type { CalendarEntry } from './calendarEntries.ts';

function joinPresent(parts: (string | null | undefined)[], separator: string): string | null {
  return parts.filter(Boolean).join(separator) || null;
}

function toCalendarEvent({
  event,
  isCancelled,
  sequence,
  revisedAt,
}: CalendarEntry): ICalEventData {
  const teacherLine = event.teacher && `With ${event.teacher.displayName}`;
  const joinLine = event.onlineUrl && `Join: ${event.onlineUrl}`;
  return {
    id: `${event.id}@unfurl`,
    sequence,
    stamp: revisedAt,
    start: new Date(event.startAt),
    end: new Date(event.endAt),
    // Some calendar apps ignore STATUS, so the title repeats it.
    summary: isCancelled ? `Cancelled: ${event.title}` : event.title,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    location: joinPresent(
      [event.onlineUrl, event.venueName, event.address ?? event.locality],
      ', ',
    ),
    description: joinPresent([teacherLine, joinLine, event.description], '\n\n'),
  };
}

export function renderCalendar(
  entries: CalendarEntry[],
  options: Pick<ICalCalendarData, 'name' | 'ttl'> = {},
): string {
  const calendar = new ICalCalendar({
    ...options,
    prodId: { company: 'Unfurl', product: 'Schedule' },
    events: entries.map(toCalendarEvent),
  });
  // RFC 5545 ends every line with CRLF, the last included.
  return `${calendar.toString()}\r\n`;
}
