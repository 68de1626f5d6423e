import { EVENT_SORTS, EVENT_TYPE_LABELS, EVENT_TYPES, RADIUS_OPTIONS_KM } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  ChipGroup,
  Divider,
  MultiChipGroup,
  Stack,
  SwitchRow,
  type Option,
} from '../../../../components/common';
import { StyleChips } from '../../../../components/styles/StyleChips';
import { formatDistance } from '../../../../utils/numbers';
import type { FilterName } from '../../search/filters';
import { FILTER_TITLES, SORT_LABELS } from '../../search/labels';
import type { SearchPartProps } from '../discoverView';
import { DateFilterControl } from './DateFilterControl';

const RADIUS_OPTIONS: Option<number>[] = RADIUS_OPTIONS_KM.map(value => ({
  value,
  label: formatDistance(value),
}));
const TYPE_OPTIONS = EVENT_TYPES.map(value => ({ value, label: EVENT_TYPE_LABELS[value] }));
const SORT_OPTIONS = EVENT_SORTS.map(value => ({ value, label: SORT_LABELS[value] }));

interface FilterControlProps extends SearchPartProps {
  name: FilterName;
}

export function FilterControl({ name, criteria, onChange }: FilterControlProps): ReactElement {
  const label = FILTER_TITLES[name];
  switch (name) {
    case 'dates':
      return (
        <DateFilterControl
          value={criteria.dates}
          today={criteria.today}
          onChange={dates => onChange({ dates })}
        />
      );
    case 'radiusKm':
      return (
        <ChipGroup
          label={label}
          options={RADIUS_OPTIONS}
          value={criteria.radiusKm}
          onChange={radiusKm => onChange({ radiusKm })}
        />
      );
    case 'styles':
      return <StyleChips values={criteria.styles} onChange={styles => onChange({ styles })} />;
    case 'types':
      return (
        <MultiChipGroup
          label={label}
          options={TYPE_OPTIONS}
          values={criteria.types}
          onChange={types => onChange({ types })}
        />
      );
    case 'sort':
      return (
        <ChipGroup
          label={label}
          options={SORT_OPTIONS}
          value={criteria.sort}
          onChange={sort => onChange({ sort })}
        />
      );
    case 'includeOnline':
      return (
        <Stack gap="none">
          <Divider />
          <SwitchRow
            icon="video-outline"
            label={label}
            value={criteria.includeOnline}
            onChange={includeOnline => onChange({ includeOnline })}
          />
          <Divider />
        </Stack>
      );
  }
}
