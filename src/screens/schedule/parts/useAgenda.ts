import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import type { YogaEvent } from '@unfurl/contract';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { PagedQueryResult } from '../../../hooks/data/usePagedQuery';
import { toCalendarDate } from '../../../utils/calendarDates';
import { filterUpcomingEvents } from '../../../utils/scheduleEvents';
import { buildUpcomingRows, type ScheduleRow } from '../../../utils/scheduleRows';
import { isDateLoaded, useDateSelection } from './useDateSelection';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

interface Agenda {
  events: YogaEvent[];
  rows: ScheduleRow[];
  /** The date that the user selected while it is in view, and otherwise the first date in view. */
  activeDate: string;
  isLoadingDate: boolean;
  selectDate: (date: string) => void;
  listProps: {
    listRef: RefObject<FlashListRef<ScheduleRow> | null>;
    viewabilityConfig: typeof VIEWABILITY_CONFIG;
    onViewableItemsChanged: (info: { viewableItems: ViewToken<ScheduleRow>[] }) => void;
  };
}

/** Turns the upcoming `query` into rows, and links their scroll position to a selected date. */
export function useAgenda(query: PagedQueryResult<YogaEvent>, now: Date): Agenda {
  const listRef = useRef<FlashListRef<ScheduleRow>>(null);
  const { selection, loadingDate, selectDate } = useDateSelection(query);
  const [scrolledSelection, setScrolledSelection] = useState(selection);
  const [visibleIndices, setVisibleIndices] = useState([0]);
  const today = toCalendarDate(now);
  // The tab can stay mounted for days.
  const selectedDate = selection && selection.date >= today ? selection.date : null;

  const events = useMemo(() => filterUpcomingEvents(query.data ?? [], now), [query.data, now]);
  const rows = useMemo(
    () => buildUpcomingRows(events, now, selectedDate),
    [events, now, selectedDate],
  );

  const scrollDate = selection === scrolledSelection ? null : selectedDate;
  // The last page can reach a render later than the selection does.
  const canScroll = scrollDate !== null && isDateLoaded(query, scrollDate);
  const scrollIndex = canScroll ? rows.findIndex(row => row.date === scrollDate) : -1;
  useEffect(() => {
    if (scrollIndex < 0) return;
    void listRef.current
      ?.scrollToIndex({ index: scrollIndex })
      .then(() => setScrolledSelection(selection));
  }, [scrollIndex, selection]);

  const visibleDates = visibleIndices.flatMap(index => rows[index]?.date ?? []);
  const dateInView = visibleDates.find(date => date === selectedDate) ?? visibleDates[0];

  function storeVisibleIndices({
    viewableItems,
  }: {
    viewableItems: ViewToken<ScheduleRow>[];
  }): void {
    // Nothing stays in view for `minimumViewTime` during a fast scroll.
    if (viewableItems.length > 0)
      setVisibleIndices(viewableItems.flatMap(token => token.index ?? []));
  }

  return {
    events,
    rows,
    activeDate: loadingDate ?? scrollDate ?? dateInView ?? today,
    isLoadingDate: loadingDate !== null,
    selectDate,
    listProps: {
      listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: storeVisibleIndices,
    },
  };
}
