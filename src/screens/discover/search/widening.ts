import { RADIUS_OPTIONS_KM } from '@unfurl/contract';
import { formatDistance } from '../../../utils/numbers';
import { DEFAULT_FILTERS, listActiveFilters, type FilterChanges } from './filters';
import type { SearchCriteria } from './queries';
import { findTextFilter } from './textFilter';

export type SearchChanges = FilterChanges & { text?: string };

/** A change that can only add results, with the label of its button. */
export interface WideningOption {
  label: string;
  changes: SearchChanges;
}

const ANYWHERE_OPTION: WideningOption = { label: 'Search anywhere', changes: { place: null } };
const NO_TEXT_OPTION: WideningOption = {
  label: 'Search without these words',
  changes: { text: '' },
};

const RESET_LABELS = [
  ['dates', 'Search any date'],
  ['types', 'Search all event types'],
  ['styles', 'Search all styles'],
  ['includeOnline', 'Include online events'],
] as const;

function listRadiusOptions({ place, radiusKm }: SearchCriteria): WideningOption[] {
  if (!place) return [];
  return RADIUS_OPTIONS_KM.filter(optionKm => optionKm > radiusKm).map(optionKm => ({
    label: `Search within ${formatDistance(optionKm)}`,
    changes: { radiusKm: optionKm },
  }));
}

function listResetOptions(criteria: SearchCriteria): WideningOption[] {
  const activeFilters = listActiveFilters(criteria);
  return RESET_LABELS.filter(([name]) => activeFilters.includes(name)).map(([name, label]) => ({
    label,
    changes: { [name]: DEFAULT_FILTERS[name] },
  }));
}

/** Lists the ways to widen a search, smallest change first. The last one matches every event. */
export function listWideningOptions(criteria: SearchCriteria): WideningOption[] {
  const { place, text } = criteria;
  const resetOptions = listResetOptions(criteria);
  const options = [...listRadiusOptions(criteria), ...resetOptions];

  const textFilter = findTextFilter(text);
  if (textFilter) options.unshift(textFilter);
  if (resetOptions.length > 1) {
    options.push({
      label: 'Clear filters',
      changes: { ...DEFAULT_FILTERS, radiusKm: criteria.radiusKm },
    });
  }
  if (place) options.push(ANYWHERE_OPTION);
  if (text) options.push(NO_TEXT_OPTION);

  const restrictionCount = [resetOptions.length, place, text].filter(Boolean).length;
  if (restrictionCount > 1) {
    options.push({
      label: 'Show all events',
      changes: { ...DEFAULT_FILTERS, place: null, text: '' },
    });
  }
  return options;
}

/** The place limits teachers only when there is no text. Dates and event types never do. */
export function findTeacherWideningOption(criteria: SearchCriteria): WideningOption | undefined {
  if (criteria.place && !criteria.text) return ANYWHERE_OPTION;
  const stylesOption = listResetOptions(criteria).find(option => 'styles' in option.changes);
  return (
    findTextFilter(criteria.text) ?? stylesOption ?? (criteria.text ? NO_TEXT_OPTION : undefined)
  );
}
