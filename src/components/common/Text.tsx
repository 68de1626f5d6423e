import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, typeScale, useTheme, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { palette } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      // flexShrink makes text wrap inside a row instead of pushing its siblings out.
      style={[
        typeScale[variant],
        { color: palette[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
