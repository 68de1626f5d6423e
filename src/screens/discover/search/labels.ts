import {
  EVENT_TYPE_LABELS,
  YOGA_STYLE_LABELS,
  type EventCount,
  type EventSort,
} from '@unfurl/contract';
import { formatCount, formatDistance } from '../../../utils/numbers';
import { formatDateFilter } from './dateFilter';
import type { DiscoverFilters, FilterName } from './filters';

export const FILTER_TITLES: Record<FilterName, string> = {
  dates: 'Dates',
  radiusKm: 'Distance',
  styles: 'Style',
  types: 'Event type',
  sort: 'Sort by',
  includeOnline: 'Include online',
};

export const SORT_LABELS: Record<EventSort, string> = { soonest: 'Soonest', nearest: 'Nearest' };

function formatSelection([firstLabel, ...otherLabels]: string[], emptyLabel: string): string {
  if (!firstLabel) return emptyLabel;
  return otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
}

/** Returns the text of each filter's chip, such as "This weekend" or "Yin +2". */
export function formatFilterValues(
  filters: DiscoverFilters,
): Record<Exclude<FilterName, 'includeOnline'>, string> {
  const styleLabels = filters.styles.map(style => YOGA_STYLE_LABELS[style]);
  const typeLabels = filters.types.map(type => EVENT_TYPE_LABELS[type]);
  return {
    dates: formatDateFilter(filters.dates),
    radiusKm: formatDistance(filters.radiusKm),
    styles: formatSelection(styleLabels, 'Any style'),
    types: formatSelection(typeLabels, 'Any type'),
    sort: SORT_LABELS[filters.sort],
  };
}

/** "1 event" or "200+ events". */
export function formatEventCount({ count, capped }: EventCount): string {
  return capped ? `${count}+ events` : formatCount(count, 'event');
}
