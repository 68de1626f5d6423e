import type { ReactElement } from 'react';
import { createThemedStyles, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'ink', tinted: 'brand', raised: 'ink' } as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `raised` is for a button over a picture or a map. */
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} size="bar" color={disabled ? 'outline' : ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ palette, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tinted: { backgroundColor: palette.brandWash },
  raised: { ...shadows.card, backgroundColor: palette.surface },
}));
