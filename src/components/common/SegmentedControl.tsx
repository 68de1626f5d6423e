import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import type { Option, OptionValue } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends OptionValue> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={label} align="stretch">
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'brand';
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} color={color} />}
            <Text variant="detailStrong" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ palette, radii, sizes, spacing }) => ({
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radii.card,
    backgroundColor: palette.brandWash,
  },
  selected: { backgroundColor: palette.brand },
}));
