export { iconSizes, type IconName } from './icons';
export { radii, sizes, spacing, type SpacingName } from './metrics';
export type { ColorName, ColorPair, Tone } from './palette';
export type { Theme } from './themes';
export { fontFamilies, typeScale, type TextVariant } from './typeScale';
export { createThemedStyles, useTheme } from './useTheme';
export { yogaStyleIcons } from './yogaStyles';
