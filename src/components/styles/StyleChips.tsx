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
  values: readonly YogaStyle[];
  onChange: (values: YogaStyle[]) => void;
}

export function StyleChips(props: StyleChipsProps): ReactElement {
  return <MultiChipGroup label="Styles" options={STYLE_OPTIONS} {...props} />;
}
