import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import type { YogaEvent } from '@unfurl/contract';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { showErrorToast } from '../../../components/data';
import type { PagedQueryResult } from '../../../hooks/data/usePagedQuery';
import { addCalendarDays, toCalendarDate } from '../../../utils/calendarDates';
import { getEventDate } from '../../../utils/eventTimes';
import { filterUpcomingEvents } from '../../../utils/scheduleEvents';
import { buildUpcomingRows, type ScheduleRow } from '../../../utils/scheduleRows';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

interface Agenda {
  events: YogaEvent[];
  rows: ScheduleRow[];
  /** The date that the user selected while it is in view, and otherwise the first date in view. */
  activeDate: string;
  isLoadingDate: boolean;
  /** Loads the pages up to `date`, then scrolls to it. */
  selectDate: (date: string) => void;
  listProps: {
    listRef: RefObject<FlashListRef<ScheduleRow> | null>;
    viewabilityConfig: typeof VIEWABILITY_CONFIG;
    onViewableItemsChanged: (info: { viewableItems: ViewToken<ScheduleRow>[] }) => void;
  };
}

/** Pages are in order of start, so an event in a zone further west can follow a later date. */
function isDateLoaded({ data, hasNextPage }: PagedQueryResult<YogaEvent>, date: string): boolean {
  const lastEvent = data?.at(-1);
  return !hasNextPage || !lastEvent || getEventDate(lastEvent) > addCalendarDays(date, 1);
}

/** Turns the upcoming `query` into rows, and links their scroll position to a selected date. */
export function useAgenda(query: PagedQueryResult<YogaEvent>, now: Date): Agenda {
  const listRef = useRef<FlashListRef<ScheduleRow>>(null);
  const requestedDateRef = useRef<string | null>(null);
  const [loadingDate, setLoadingDate] = useState<string | null>(null);
  const [selection, setSelection] = useState<{ date: string; isScrollPending: boolean } | null>(
    null,
  );
  const [dateInView, setDateInView] = useState<string | null>(null);
  const selectedDate = selection?.date ?? null;

  const events = useMemo(() => filterUpcomingEvents(query.data ?? [], now), [query.data, now]);
  const rows = useMemo(
    () => buildUpcomingRows(events, now, selectedDate),
    [events, now, selectedDate],
  );

  async function selectDate(date: string): Promise<void> {
    requestedDateRef.current = date;
    let result = query;
    while (!isDateLoaded(result, date)) {
      setLoadingDate(date);
      result = await query.fetchNextPage({ cancelRefetch: false });
      if (requestedDateRef.current !== date) return;
      if (result.error) {
        setLoadingDate(null);
        showErrorToast(result.error);
        return;
      }
    }
    setLoadingDate(null);
    setDateInView(date);
    setSelection({ date, isScrollPending: true });
  }

  // The last page can reach this render later than the selection does.
  const canScroll = selection?.isScrollPending === true && isDateLoaded(query, selection.date);
  const scrollIndex = canScroll ? rows.findIndex(row => row.date === selectedDate) : -1;
  useEffect(() => {
    if (scrollIndex < 0) return;
    void listRef.current
      ?.scrollToIndex({ index: scrollIndex })
      .then(() =>
        setSelection(current =>
          current && current === selection ? { ...current, isScrollPending: false } : current,
        ),
      );
  }, [scrollIndex, selection]);

  const onViewableItemsChanged = useCallback<Agenda['listProps']['onViewableItemsChanged']>(
    ({ viewableItems }) => {
      const dates = viewableItems.map(token => token.item.date);
      setDateInView(dates.find(date => date === requestedDateRef.current) ?? dates[0] ?? null);
    },
    [],
  );

  return {
    events,
    rows,
    activeDate:
      loadingDate ??
      (canScroll ? selectedDate : dateInView) ??
      rows[0]?.date ??
      toCalendarDate(now),
    isLoadingDate: loadingDate !== null,
    selectDate,
    listProps: { listRef, viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged },
  };
}
