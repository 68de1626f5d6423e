import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { YogaEvent } from '@unfurl/contract';
import { useRef, useState } from 'react';
import { showErrorToast } from '../../../components/data';
import type { PagedQueryResult } from '../../../hooks/data/usePagedQuery';
import { addCalendarDays } from '../../../utils/calendarDates';
import { getEventDate } from '../../../utils/eventTimes';

interface DateSelectionState {
  /** A new object for each completed `selectDate`, also when the date is the same. */
  selection: { date: string } | null;
  /** The date whose pages are being fetched. */
  loadingDate: string | null;
  /** Fetches the pages up to `date`, then selects it. */
  selectDate: (date: string) => void;
}

/** Pages are in order of start, so an event in a zone further west can follow a later date. */
export function isDateLoaded(
  { data, hasNextPage }: UseInfiniteQueryResult<YogaEvent[]>,
  date: string,
): boolean {
  const lastEvent = data?.at(-1);
  return !hasNextPage || !lastEvent || getEventDate(lastEvent) > addCalendarDays(date, 1);
}

export function useDateSelection(query: PagedQueryResult<YogaEvent>): DateSelectionState {
  const latestDateRef = useRef<string | null>(null);
  const [loadingDate, setLoadingDate] = useState<string | null>(null);
  const [selection, setSelection] = useState<DateSelectionState['selection']>(null);

  async function selectDate(date: string): Promise<void> {
    latestDateRef.current = date;
    let result: UseInfiniteQueryResult<YogaEvent[]> = query;
    while (!isDateLoaded(result, date)) {
      setLoadingDate(date);
      result = await query.fetchNextPage({ cancelRefetch: false });
      if (latestDateRef.current !== date) return;
      if (result.isError) break;
    }
    setLoadingDate(null);
    if (isDateLoaded(result, date)) setSelection({ date });
    else showErrorToast(result.error);
  }

  return { selection, loadingDate, selectDate };
}
