import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button, EmptyView, Stack } from '../../../components/common';
import { OfflineBar } from '../../../components/data';
import { useUpcomingSchedule } from '../../../hooks/data/useSchedule';
import { useNow } from '../../../hooks/useNow';
import { toCalendarDate } from '../../../utils/calendarDates';
import { DateNavigator } from './DateNavigator';
import { DayHeading } from './ListHeading';
import { SectionedList } from './SectionedList';
import { UpcomingItem } from './UpcomingItem';
import { useAgenda } from './useAgenda';
import { useBookedDates } from './useBookedDates';
import { useFindClassAction } from './useFindClassAction';

interface UpcomingViewProps {
  /** A day to scroll to. The caller clears it in `onRequestHandled`. */
  requestedDate?: string;
  onRequestHandled: () => void;
  onShowPast: () => void;
}

export function UpcomingView({
  requestedDate,
  onRequestHandled,
  onShowPast,
}: UpcomingViewProps): ReactElement {
  const now = useNow();
  const query = useUpcomingSchedule();
  const { events, rows, activeDate, isLoadingDate, selectDate, listProps } = useAgenda(query, now);
  const bookedDates = useBookedDates(events, query.hasNextPage);
  const findClassAction = useFindClassAction();
  const hasRows = rows.length > 0;

  // The list cannot scroll to a row before it has measured its first rows.
  const [isListMeasured, setIsListMeasured] = useState(false);
  const handleRequest = useEffectEvent((date: string) => {
    selectDate(date);
    onRequestHandled();
  });
  useEffect(() => {
    if (requestedDate && isListMeasured) handleRequest(requestedDate);
  }, [requestedDate, isListMeasured]);

  return (
    <>
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      {hasRows && (
        <DateNavigator
          today={toCalendarDate(now)}
          activeDate={activeDate}
          bookedDates={bookedDates}
          isLoading={isLoadingDate}
          onSelectDate={selectDate}
        />
      )}
      <SectionedList
        hasStickyHeadings
        {...listProps}
        query={query}
        data={rows}
        onLoad={() => setIsListMeasured(true)}
        renderHeading={date => <DayHeading date={date} now={now} />}
        renderEvent={({ kind, date, event, overlap }) => (
          <UpcomingItem kind={kind} date={date} event={event} overlap={overlap} now={now} />
        )}
        footer={
          hasRows && (
            <Stack align="center">
              <Button label="See past events" variant="text" compact onPress={onShowPast} />
            </Stack>
          )
        }
        empty={
          <EmptyView
            icon="calendar-heart-outline"
            title="Nothing coming up"
            message="Whatever you book appears here, ready even when you have no signal."
            action={findClassAction}
          />
        }
      />
    </>
  );
}
