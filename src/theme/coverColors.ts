import type { YogaStyle } from '@unfurl/contract';
import { darkPalette } from './palette';
import { darkYogaStyleColors, lightYogaStyleColors } from './yogaStyles';

/** Each time of day has a horizon glow, and a colour for its sun or moon. */
const LIGHTS = {
  dawn: { isDark: false, glow: '#FFE3DA', orb: '#FFFCF5' },
  noon: { isDark: false, glow: '#FFFBEF', orb: '#FFCF70' },
  sunset: { isDark: false, glow: '#FFE9C7', orb: '#FFAE85' },
  dusk: { isDark: true, glow: '#F5A57F', orb: '#FFE2B8' },
  night: { isDark: true, glow: '#6F82AD', orb: '#FBF5E4' },
};

const NIGHT_SKY = '#1D2447';

export type TimeOfDay = keyof typeof LIGHTS;

export interface CoverColors {
  skyTop: string;
  skyBottom: string;
  orb: string;
  /** Clouds, stars, foam and petals. */
  highlight: string;
  /** The four land or water layers, from the horizon forwards. */
  far: string;
  middle: string;
  near: string;
  front: string;
}

/** Blends two `#RRGGBB` colours. An `amount` of 0 gives `from`, and 1 gives `to`. */
function mixColors(from: string, to: string, amount: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * amount)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function createCoverColors(style: YogaStyle, timeOfDay: TimeOfDay): CoverColors {
  const { isDark, glow, orb } = LIGHTS[timeOfDay];
  const { wash: palest, solid: strong } = lightYogaStyleColors[style];
  const { solid: pale, wash: deep } = darkYogaStyleColors[style];

  if (isDark) {
    const skyBottom = mixColors(mixColors(pale, strong, 0.3), glow, 0.68);
    const near = mixColors(deep, strong, 0.22);
    const middle = mixColors(mixColors(deep, strong, 0.42), skyBottom, 0.16);
    return {
      skyTop: mixColors(mixColors(deep, strong, 0.15), NIGHT_SKY, 0.5),
      skyBottom,
      orb,
      highlight: palest,
      far: mixColors(middle, skyBottom, 0.36),
      middle,
      near,
      front: mixColors(deep, darkPalette.canvas, 0.3),
    };
  }

  const muted = mixColors(strong, deep, 0.25);
  return {
    skyTop: mixColors(palest, pale, 0.45),
    skyBottom: glow,
    orb,
    highlight: '#FFFFFF',
    far: mixColors(mixColors(pale, muted, 0.08), glow, 0.35),
    middle: mixColors(mixColors(pale, muted, 0.3), glow, 0.1),
    near: mixColors(pale, muted, 0.68),
    front: mixColors(strong, deep, 0.55),
  };
}
