import { YOGA_STYLE_LABELS, YOGA_STYLES, type YogaStyle } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { yogaStyleIcons } from '../../theme';
import { MultiChipGroup } from '../common';

const STYLE_OPTIONS = YOGA_STYLES.map(value => ({
  value,
  label: YOGA_STYLE_LABELS[value],
  icon: yogaStyleIcons[value],
}));

interface StyleChipsProps {
  /** The group's accessible name. */
  label?: string;
  values: readonly YogaStyle[];
  onChange: (values: YogaStyle[]) => void;
}

export function StyleChips({ label = 'Styles', ...props }: StyleChipsProps): ReactElement {
  return <MultiChipGroup label={label} options={STYLE_OPTIONS} {...props} />;
}
