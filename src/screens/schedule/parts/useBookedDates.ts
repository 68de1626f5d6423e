import type { YogaEvent } from '@unfurl/contract';
import { useMemo } from 'react';
import { useScheduleSummary } from '../../../hooks/data/useSchedule';
import { getEventDate } from '../../../utils/eventTimes';
import { listEventDates } from '../../../utils/scheduleEvents';

/**
 * The dates that have an event. Those of the loaded `events` are computed on the phone, so they
 * follow its time zone offline. The server supplies the dates of the remaining pages.
 */
export function useBookedDates(events: YogaEvent[], hasNextPage: boolean): ReadonlySet<string> {
  const { data: summary } = useScheduleSummary({ enabled: hasNextPage });

  return useMemo(() => {
    const loadedDates = events.filter(event => !event.myBooking?.endReason).flatMap(listEventDates);
    const lastEvent = events.at(-1);
    if (!hasNextPage || !summary || !lastEvent) return new Set(loadedDates);

    const lastDate = getEventDate(lastEvent);
    return new Set([...loadedDates, ...summary.bookedDates.filter(date => date >= lastDate)]);
  }, [events, hasNextPage, summary]);
}
