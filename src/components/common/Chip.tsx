import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, type ColorName, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A checkbox or radio chip shows a tick when selected. A button chip opens or runs something. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isCheckable = role !== 'button';
  const leadingIcon = isCheckable && selected ? 'check' : icon;
  const color: ColorName = selected ? 'onFill' : 'ink';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={isCheckable ? selected : undefined}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size="fact" color={color} />}
        <Text variant="detailMedium" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size="fact" color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ palette, radii, sizes, spacing }) => ({
  target: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brand },
}));
