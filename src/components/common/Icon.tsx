import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { iconSizes, useTheme, type ColorName, type IconName } from '../../theme';

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes | number;
  color?: ColorName;
  /** A colour value from the theme, such as a tone's. Overrides `color`. */
  tint?: string;
}

/** Icons are decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 'control', color = 'ink', tint }: IconProps): ReactElement {
  const { palette } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={typeof size === 'number' ? size : iconSizes[size]}
      color={tint ?? palette[color]}
    />
  );
}
