import type { CoverColors } from '../../../theme/coverColors';
import type { Point } from './paths';
import type { SeededRandom } from './random';

/** The props of one SVG path. Shapes are listed from back to front. */
export interface Shape {
  d: string;
  fill: string;
  fillOpacity?: number;
}

export interface SceneContext {
  colors: CoverColors;
  random: SeededRandom;
  /** The centre of the sun or moon. It is right of the middle, so subjects stand on the left. */
  orb: Point;
}
