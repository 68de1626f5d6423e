import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { createThemedStyles, spacing, type SpacingName } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'aria-label'> {
  variant?: 'elevated' | 'outlined' | 'tinted';
  padding?: SpacingName;
  gap?: SpacingName;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'elevated',
  padding = 'lg',
  gap = 'md',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    { padding: spacing[padding], gap: spacing[gap] },
    style,
  ];
  if (onPress)
    return <Touchable {...viewProps} feedback="card" onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ palette, radii, shadows }) => ({
  card: { borderRadius: radii.card, backgroundColor: palette.surface },
  elevated: shadows.card,
  outlined: { borderWidth: 1, borderColor: palette.hairline },
  tinted: { backgroundColor: palette.brandWash },
}));
