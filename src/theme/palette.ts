// Text pairs pass WCAG AA with little margin, so text never takes an opacity.
export const lightPalette = {
  canvas: '#F7F8FA',
  surface: '#FFFFFF',
  surfaceAlt: '#F1F3F4',
  ink: '#1A202C',
  inkMuted: '#616F85',
  hairline: '#E2E8F0',
  outline: '#8491A3',
  brand: '#277C5F',
  brandWash: '#E8F5E8',
  onFill: '#FFFFFF',
  danger: '#D51828',
  dangerWash: '#FFE8E8',
  caution: '#9B6300',
  cautionWash: '#FFF3DC',
  notice: '#00788A',
  noticeWash: '#E3F2FD',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

export const darkPalette: Palette = {
  canvas: '#10151D',
  surface: '#1A202C',
  surfaceAlt: '#252D3B',
  ink: '#EDF1F7',
  inkMuted: '#A0AEC0',
  hairline: '#2F394A',
  outline: '#718096',
  brand: '#62C49E',
  brandWash: '#17362C',
  onFill: '#10151D',
  danger: '#FF8F8A',
  dangerWash: '#42201F',
  caution: '#F5B94F',
  cautionWash: '#3A2C12',
  notice: '#6CCBDD',
  noticeWash: '#14333D',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A text or fill colour, and the pale background that it is legible on. */
export interface ColorPair {
  solid: string;
  wash: string;
}

export type Tone = 'brand' | 'danger' | 'caution' | 'notice' | 'neutral';

export function createTones(palette: Palette): Record<Tone, ColorPair> {
  return {
    brand: { solid: palette.brand, wash: palette.brandWash },
    danger: { solid: palette.danger, wash: palette.dangerWash },
    caution: { solid: palette.caution, wash: palette.cautionWash },
    notice: { solid: palette.notice, wash: palette.noticeWash },
    neutral: { solid: palette.inkMuted, wash: palette.surfaceAlt },
  };
}
