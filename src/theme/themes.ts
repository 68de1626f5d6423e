import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { YogaStyle } from '@unfurl/contract';
import type { ViewStyle } from 'react-native';
import { radii, sizes, spacing } from './metrics';
import {
  createTones,
  darkPalette,
  lightPalette,
  type ColorPair,
  type Palette,
  type Tone,
} from './palette';
import { fontFamilies, typeScale } from './typeScale';
import { darkYogaStyleColors, lightYogaStyleColors } from './yogaStyles';

export interface Theme {
  isDark: boolean;
  palette: Palette;
  tones: Record<Tone, ColorPair>;
  yogaStyleColors: Record<YogaStyle, ColorPair>;
  /** Style fragments to spread. In dark mode a line replaces the shadow. */
  shadows: Record<'card' | 'raised' | 'glow', Pick<ViewStyle, 'boxShadow'>>;
  navigation: NavigationTheme;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typeScale: typeof typeScale;
}

function createNavigationTheme(palette: Palette, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: palette.brand,
      background: palette.canvas,
      card: palette.surface,
      text: palette.ink,
      border: palette.hairline,
      notification: palette.danger,
    },
    // The family carries the weight. A bold fontWeight would make Android use the system font.
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

const metrics = { spacing, radii, sizes, typeScale };

export const lightTheme: Theme = {
  ...metrics,
  isDark: false,
  palette: lightPalette,
  tones: createTones(lightPalette),
  yogaStyleColors: lightYogaStyleColors,
  navigation: createNavigationTheme(lightPalette, false),
  shadows: {
    card: { boxShadow: '0 2px 8px rgba(26, 32, 44, 0.08)' },
    raised: { boxShadow: '0 10px 20px rgba(26, 32, 44, 0.1), 0 0 4px rgba(26, 32, 44, 0.06)' },
    glow: { boxShadow: '0 4px 8px rgba(39, 124, 95, 0.3)' },
  },
};

const darkOutline = { boxShadow: `0 0 0 1px ${darkPalette.hairline}` };

export const darkTheme: Theme = {
  ...metrics,
  isDark: true,
  palette: darkPalette,
  tones: createTones(darkPalette),
  yogaStyleColors: darkYogaStyleColors,
  navigation: createNavigationTheme(darkPalette, true),
  shadows: { card: darkOutline, raised: darkOutline, glow: darkOutline },
};
