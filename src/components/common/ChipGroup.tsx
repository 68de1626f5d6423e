import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/lists';
import { Chip } from './Chip';
import type { Option, OptionValue } from './options';

interface GroupProps<Value extends OptionValue> {
  /** The group's accessible name. Wrap the group in a Field or Section for a visible one. */
  label: string;
  options: readonly Option<Value>[];
}

interface ChipGroupProps<Value extends OptionValue> extends GroupProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface MultiChipGroupProps<Value extends OptionValue> extends GroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Wrapping chips, of which one is selected. */
export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value: selectedValue,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={String(value)}
          {...chipProps}
          role="radio"
          selected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

/** Wrapping chips, of which any number are selected. */
export function MultiChipGroup<Value extends OptionValue>({
  label,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={String(value)}
          {...chipProps}
          role="checkbox"
          selected={values.includes(value)}
          onPress={() => onChange(toggleItem(values, value))}
        />
      ))}
    </View>
  );
}

// Each chip's touch target already provides the gap between rows.
const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
