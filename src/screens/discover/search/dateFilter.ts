import {
  addCalendarDays,
  formatCalendarDate,
  getMonthStart,
  listWeekDates,
  type DateSelection,
} from '../../../utils/calendarDates';

export const DATE_PRESET_LABELS = {
  any: 'Any date',
  today: 'Today',
  tomorrow: 'Tomorrow',
  weekend: 'This weekend',
  nextSevenDays: 'Next 7 days',
} as const;

export type DatePreset = keyof typeof DATE_PRESET_LABELS;

/** A preset is resolved for each request, so "Today" stays correct after midnight. */
export type DateFilter = DatePreset | DateSelection;

/** Both dates are inclusive. */
interface DateRange {
  from?: string;
  to?: string;
}

export function resolveDateRange(filter: DateFilter, today: string): DateRange {
  switch (filter) {
    case 'any':
      return {};
    case 'today':
      return { from: today, to: today };
    case 'tomorrow':
      return { from: addCalendarDays(today, 1), to: addCalendarDays(today, 1) };
    case 'weekend': {
      const remainingDates = listWeekDates(today)
        .slice(-2)
        .filter(date => date >= today);
      return { from: remainingDates[0], to: remainingDates.at(-1) };
    }
    case 'nextSevenDays':
      return { from: today, to: addCalendarDays(today, 6) };
    default:
      return { from: filter.start, to: filter.end ?? filter.start };
  }
}

/** "This weekend", "Sat 6 Mar", "6–12 Mar" or "27 Mar – 2 Apr". */
export function formatDateFilter(filter: DateFilter): string {
  if (typeof filter === 'string') return DATE_PRESET_LABELS[filter];
  const { start, end = start } = filter;
  if (start === end) return formatCalendarDate(start, 'EEE d MMM');
  const endLabel = formatCalendarDate(end, 'd MMM');
  return getMonthStart(start) === getMonthStart(end)
    ? `${formatCalendarDate(start, 'd')}–${endLabel}`
    : `${formatCalendarDate(start, 'd MMM')} – ${endLabel}`;
}
