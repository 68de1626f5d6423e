import type { YogaEvent } from '@unfurl/contract';
import { getMonthStart, toCalendarDate } from './calendarDates';
import { hasEventStarted } from './eventActions';
import { countEventDays, getEventDate } from './eventTimes';
import { findOverlaps, isAttending, listEventDates } from './scheduleEvents';

interface BaseRow {
  key: string;
  /** The date of the row's section. */
  date: string;
}

export interface ScheduleEventRow extends BaseRow {
  kind: 'event' | 'nextUp';
  event: YogaEvent;
  overlap?: YogaEvent;
}

export type ScheduleRow =
  (BaseRow & { kind: 'heading' }) | (BaseRow & { kind: 'emptyDay' }) | ScheduleEventRow;

function groupByDate(
  events: YogaEvent[],
  getDates: (event: YogaEvent) => string[],
): Map<string, YogaEvent[]> {
  const eventsByDate = new Map<string, YogaEvent[]>();
  for (const event of events) {
    for (const date of getDates(event)) {
      eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), event]);
    }
  }
  return eventsByDate;
}

/** An event in progress is under today. A retreat is also under a `selectedDate` that it covers. */
function listSectionDates(event: YogaEvent, now: Date, selectedDate: string | null): string[] {
  const date = hasEventStarted(event, now) ? toCalendarDate(now) : getEventDate(event);
  const coversSelection =
    selectedDate !== null && selectedDate > date && listEventDates(event).includes(selectedDate);
  return coversSelection && event.status !== 'cancelled' ? [date, selectedDate] : [date];
}

/** A retreat in progress is skipped, or it would hide every class until its last day. */
function findNextEvent(events: YogaEvent[], now: Date): YogaEvent | undefined {
  return events.find(
    event => isAttending(event, now) && !(hasEventStarted(event, now) && countEventDays(event) > 1),
  );
}

/**
 * Groups upcoming `events`, given in ascending order of start, by day. `selectedDate` always gets a
 * section, so that the list can scroll to it.
 */
export function buildUpcomingRows(
  events: YogaEvent[],
  now: Date,
  selectedDate: string | null,
): ScheduleRow[] {
  if (events.length === 0) return [];
  const nextEvent = findNextEvent(events, now);
  const overlaps = findOverlaps(events, now);
  const eventsByDate = groupByDate(events, event => listSectionDates(event, now, selectedDate));
  if (selectedDate && !eventsByDate.has(selectedDate)) eventsByDate.set(selectedDate, []);

  function buildEventRow(event: YogaEvent, date: string): ScheduleEventRow {
    const isNext = event === nextEvent && date === listSectionDates(event, now, null)[0];
    const kind = isNext ? 'nextUp' : 'event';
    return { kind, key: `${date}/${event.id}`, date, event, overlap: overlaps.get(event.id) };
  }

  // Venues in different time zones can put a later start on an earlier date.
  const sections = [...eventsByDate].sort(([first], [second]) => (first < second ? -1 : 1));
  return sections.flatMap(([date, dayEvents]): ScheduleRow[] => {
    const heading: ScheduleRow = { kind: 'heading', key: date, date };
    if (dayEvents.length === 0) return [heading, { kind: 'emptyDay', key: `${date}/empty`, date }];
    return [heading, ...dayEvents.map(event => buildEventRow(event, date))];
  });
}

/** Groups past `events`, given newest first, by month. A row's `date` is the first of its month. */
export function buildPastRows(events: YogaEvent[]): ScheduleRow[] {
  const eventsByMonth = groupByDate(events, event => [getMonthStart(getEventDate(event))]);
  return [...eventsByMonth].flatMap(([date, monthEvents]): ScheduleRow[] => [
    { kind: 'heading', key: date, date },
    ...monthEvents.map((event): ScheduleRow => ({ kind: 'event', key: event.id, date, event })),
  ]);
}
