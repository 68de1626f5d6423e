export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, control: 12, card: 16, sheet: 20, panel: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 52,
  listRow: 56,
  tabBar: 60,
  thumbnail: 88,
} as const;
