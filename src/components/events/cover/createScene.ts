import type { YogaStyle } from '@unfurl/contract';
import { createCoverColors, type CoverColors, type TimeOfDay } from '../../../theme/coverColors';
import { LANDSCAPE_PAINTERS, type Landscape } from './landscapes';
import { SeededRandom } from './random';
import type { Shape } from './sceneTypes';
import { paintSky } from './sky';

const STYLE_LANDSCAPES: Record<YogaStyle, [Landscape, ...Landscape[]]> = {
  hatha: ['hills', 'ferns', 'mountains', 'summit'],
  vinyasa: ['waves', 'shore', 'pond', 'mountains', 'waves'],
  yin: ['pond', 'hills', 'mountains', 'summit'],
  ashtanga: ['summit', 'mountains', 'hills', 'shore'],
  kundalini: ['summit', 'pond', 'mountains', 'waves'],
  restorative: ['pond', 'ferns', 'shore', 'waves'],
  power: ['mountains', 'summit', 'waves', 'hills'],
  iyengar: ['shore', 'hills', 'mountains', 'ferns'],
  prenatal: ['pond', 'ferns', 'hills', 'waves'],
  other: ['ferns', 'shore', 'mountains', 'summit'],
};

interface Scene {
  colors: CoverColors;
  shapes: Shape[];
  isMirrored: boolean;
}

/** Composes a landscape in the colours of `style`. The same `seed` always gives the same scene. */
export function createScene(style: YogaStyle, seed: string, isDark: boolean): Scene {
  const random = new SeededRandom(seed);
  const isMirrored = random.pickItem([false, true]);
  const paintLandscape = LANDSCAPE_PAINTERS[random.pickItem(STYLE_LANDSCAPES[style])];
  const timeOfDay = random.pickItem<TimeOfDay>(
    isDark || style === 'yin' ? ['dusk', 'night'] : ['dawn', 'noon', 'sunset'],
  );
  const isOrbHigh = timeOfDay === 'noon' || timeOfDay === 'night';
  const context = {
    colors: createCoverColors(style, timeOfDay),
    random,
    orb: { x: random.nextNumber(196, 232), y: random.nextNumber(0, 12) + (isOrbHigh ? 54 : 76) },
  };
  return {
    colors: context.colors,
    shapes: [...paintSky(context, timeOfDay), ...paintLandscape(context)],
    isMirrored,
  };
}
