import { useMemo, type ReactElement } from 'react';
import { EmptyView } from '../../../components/common';
import { OfflineBar } from '../../../components/data';
import {
  useAutoPaging,
  usePastSchedule,
  useScheduleSummary,
} from '../../../hooks/data/useSchedule';
import { useNow } from '../../../hooks/useNow';
import { formatCalendarDate, getMonthStart, toCalendarDate } from '../../../utils/calendarDates';
import { buildPastRows } from '../../../utils/scheduleRows';
import { ListHeading } from './ListHeading';
import { MonthSummary } from './MonthSummary';
import { PastItem } from './PastItem';
import { SectionedList } from './SectionedList';
import { useFindClassAction } from './useFindClassAction';

export function PastView(): ReactElement {
  const now = useNow();
  const query = usePastSchedule();
  const summaryQuery = useScheduleSummary();
  const findClassAction = useFindClassAction();
  const rows = useMemo(() => buildPastRows(query.data ?? []), [query.data]);
  const attended = summaryQuery.data?.attendedThisMonth;
  // The summary draws every event of this month, which can be more than one page.
  useAutoPaging(query, rows.at(-1)?.date === getMonthStart(toCalendarDate(now)));

  return (
    <>
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      <SectionedList
        query={query}
        data={rows}
        onRefresh={summaryQuery.refetch}
        renderHeading={date => <ListHeading title={formatCalendarDate(date, 'MMMM yyyy')} />}
        renderEvent={({ event }) => <PastItem event={event} now={now} />}
        ListHeaderComponent={
          attended?.eventCount ? (
            <MonthSummary totals={attended} pastEvents={query.data ?? []} now={now} />
          ) : null
        }
        empty={
          <EmptyView
            icon="history"
            title="No past events yet"
            message="After each one, you’ll find it here and can book with its teacher again."
            action={findClassAction}
          />
        }
      />
    </>
  );
}
