import type { IconName } from '../../theme';

export type OptionValue = string | number | null;

/** One choice of a SelectField, ChipGroup or SegmentedControl. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** Describes a button that a shared component renders. */
export interface Action {
  label: string;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}
