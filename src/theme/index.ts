export { iconSizes, type IconName } from './icons';
export { radii, sizes, spacing, type SpacingName } from './metrics';
export type { ColorName, ColorPair, Tone } from './palette';
export type { Theme } from './themes';
export { MAX_FONT_SCALE, typeScale, type TextVariant } from './typeScale';
export { createThemedStyles, useTheme } from './useTheme';
export { yogaStyleIcons } from './yogaStyles';
