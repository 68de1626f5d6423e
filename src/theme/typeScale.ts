import type { TextStyle } from 'react-native';

/** Each name is both the file name (Android's lookup key) and the PostScript name (iOS's). */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

/** The limit on the system's text size setting. */
export const MAX_FONT_SCALE = 2;

export const typeScale = {
  display: { fontFamily: bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  headline: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.45 },
  price: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  detailMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
