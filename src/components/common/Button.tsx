import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useTheme, type ColorName, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'danger' | 'dangerText';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onFill', background: 'brand' },
  secondary: { foreground: 'brand', background: 'brandWash' },
  outline: { foreground: 'ink', background: 'surface' },
  text: { foreground: 'brand' },
  danger: { foreground: 'onFill', background: 'danger' },
  dangerText: { foreground: 'danger' },
};

function getButtonColors(variant: ButtonVariant, disabled: boolean): ButtonColors {
  const enabledColors = VARIANT_COLORS[variant];
  if (!disabled) return enabledColors;
  return { foreground: 'inkMuted', background: enabledColors.background && 'surfaceAlt' };
}

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  /** Shares a row's width equally with the other `fill` buttons. */
  fill?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A longer accessible name, such as "Follow Mira Shah". */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  fill,
  busy = false,
  disabled = false,
  'aria-label': accessibleName,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { palette } = useTheme();
  const { foreground, background } = getButtonColors(variant, disabled);
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        variant === 'outline' && !disabled && styles.outline,
        background ? { backgroundColor: palette[background] } : styles.transparent,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {!busy && icon && <Icon name={icon} color={foreground} />}
      <Text variant={compact ? 'detailStrong' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ palette, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { gap: spacing.xs, minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  outline: { borderWidth: 1, borderColor: palette.outline },
  transparent: { paddingHorizontal: spacing.sm },
}));
