import type { NamedPoint } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, Chip, Rail } from '../../../../components/common';
import { PlaceSheet } from '../../../../components/places/PlaceSheet';
import { joinParts } from '../../../../utils/text';
import { DEFAULT_FILTERS, listActiveFilters, type FilterName } from '../../search/filters';
import { FILTER_TITLES, formatFilterValues } from '../../search/labels';
import type { DiscoverView, SearchPartProps } from '../discoverView';
import { FilterSheet } from './FilterSheet';

const CHIP_FILTERS = ['dates', 'styles', 'types'] as const;
const CHIP_FILTERS_WITH_PLACE = ['radiusKm', ...CHIP_FILTERS, 'sort'] as const;

interface FilterChipRailProps extends SearchPartProps {
  view: DiscoverView;
  onPlaceChange: (place: NamedPoint | null) => void;
}

/** Active filters come first, so that they are visible without scrolling. */
export function FilterChipRail({
  view,
  criteria,
  onChange,
  onPlaceChange,
}: FilterChipRailProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'place' | 'filters' | null>(null);
  // Separate from `openSheet`, so that the sheet keeps its content while it closes.
  const [editedFilter, setEditedFilter] = useState<FilterName | 'all'>('all');
  const activeFilters = listActiveFilters(criteria);
  const valueLabels = formatFilterValues(criteria);
  const chipFilters = criteria.place ? CHIP_FILTERS_WITH_PLACE : CHIP_FILTERS;
  const activeChipFilters = chipFilters.filter(name => activeFilters.includes(name));
  const placeName = criteria.place?.name ?? 'Anywhere';

  function editFilter(name: FilterName | 'all'): void {
    Keyboard.dismiss();
    setEditedFilter(name);
    setOpenSheet('filters');
  }

  function editPlace(): void {
    Keyboard.dismiss();
    setOpenSheet('place');
  }

  function renderChip(name: keyof typeof valueLabels): ReactElement {
    return (
      <Chip
        key={name}
        label={valueLabels[name]}
        aria-label={`${FILTER_TITLES[name]}: ${valueLabels[name]}`}
        trailingIcon="chevron-down"
        selected={activeFilters.includes(name)}
        onPress={() => editFilter(name)}
      />
    );
  }

  return (
    <>
      {/* A new key scrolls the rail back to its start when the chips change order. */}
      <Rail key={activeChipFilters.join()} gap="sm">
        <Chip
          icon="tune-variant"
          label={joinParts(['Filters', activeFilters.length > 0 && String(activeFilters.length)])}
          onPress={() => editFilter('all')}
        />
        {activeChipFilters.map(renderChip)}
        <Chip
          icon={criteria.place ? 'map-marker' : 'earth'}
          label={placeName}
          aria-label={`Place: ${placeName}`}
          trailingIcon="chevron-down"
          onPress={editPlace}
        />
        {chipFilters.filter(name => !activeFilters.includes(name)).map(renderChip)}
        <Chip
          role="checkbox"
          icon="video-off-outline"
          label={FILTER_TITLES.includeOnline}
          selected={criteria.includeOnline}
          onPress={() => onChange({ includeOnline: !criteria.includeOnline })}
        />
        {activeFilters.length > 0 && (
          <Button
            label="Clear all"
            variant="text"
            compact
            onPress={() => onChange(DEFAULT_FILTERS)}
          />
        )}
      </Rail>
      <PlaceSheet
        visible={openSheet === 'place'}
        title="Search near"
        clearLabel="Anywhere"
        value={criteria.place}
        onChange={onPlaceChange}
        onClose={() => setOpenSheet(null)}
      />
      <FilterSheet
        visible={openSheet === 'filters'}
        view={view}
        editedFilter={editedFilter}
        criteria={criteria}
        onChange={onChange}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
