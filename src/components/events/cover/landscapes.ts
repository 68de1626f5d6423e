import { drawCapsule, drawLeaf, drawRidge, drawSkyline, type Contour } from './paths';
import type { SeededRandom } from './random';
import type { SceneContext, Shape } from './sceneTypes';
import { drawFrond, drawPine, paintCairn, paintLotus, paintMeditator } from './subjects';

const WATERLINE = 124;

/** Two sine waves of different lengths, so that the ridge does not visibly repeat. */
function createContour(random: SeededRandom, baseY: number, amplitude: number): Contour {
  const frequency = (2 * Math.PI) / random.nextNumber(240, 380);
  const phase = random.nextNumber(0, 2 * Math.PI);
  return x =>
    baseY +
    amplitude * (Math.sin(x * frequency + phase) + 0.3 * Math.sin(x * frequency * 2.1 + phase * 3));
}

function drawPeaks(random: SeededRandom, valleyY: number, height: number, spacing: number): string {
  const startX = -random.nextNumber(10, spacing * 2);
  const points = Array.from({ length: 15 }, (_, index) => ({
    x: startX + index * spacing + random.nextNumber(-9, 9),
    y: valleyY - height * (index % 2 ? random.nextNumber(0.55, 1) : random.nextNumber(0, 0.25)),
  }));
  return drawSkyline(points, 0.16);
}

function paintDistantHills({ colors, random }: SceneContext): Shape[] {
  return [
    { d: drawRidge(createContour(random, 116, 11)), fill: colors.far },
    { d: drawRidge(createContour(random, 140, 10)), fill: colors.middle },
  ];
}

function paintWater({ colors, random, orb }: SceneContext): Shape[] {
  const reflection = [54, 36, 44, 20, 8].map((length, index) =>
    drawCapsule({ x: orb.x + random.nextNumber(-7, 7), y: WATERLINE + 7 + index * 9 }, length, 1.5),
  );
  return [
    { d: drawRidge(() => WATERLINE), fill: colors.middle },
    { d: drawRidge(createContour(random, 148, 2)), fill: colors.near, fillOpacity: 0.4 },
    { d: drawRidge(createContour(random, 174, 3)), fill: colors.near, fillOpacity: 0.6 },
    { d: reflection.join(''), fill: colors.orb, fillOpacity: 0.8 },
  ];
}

/** A low mound whose top is at (`summitX`, `summitY`). */
function drawMound(summitX: number, summitY: number): string {
  return drawRidge(x => summitY + ((x - summitX) / 26) ** 2);
}

function paintHills(context: SceneContext): Shape[] {
  const { colors, random } = context;
  const slope = createContour(random, 160, 8);
  const groveX = random.nextNumber(104, 134);
  const cypresses = [46, 64, 38].map((height, index) => {
    const x = groveX + index * 16;
    return drawLeaf({ x, y: slope(x) + 8 }, 0, height, height * 0.26);
  });
  return [
    ...paintDistantHills(context),
    { d: cypresses.join(''), fill: colors.front },
    { d: drawRidge(slope), fill: colors.near },
    { d: drawRidge(createContour(random, 186, 8)), fill: colors.front },
  ];
}

function paintMountains({ colors, random }: SceneContext): Shape[] {
  const ground = createContour(random, 182, 6);
  const pines = [22, 46, 98, 120, 141, 306, 330].map(x =>
    drawPine({ x, y: ground(x) + 3 }, random.nextNumber(30, 58)),
  );
  return [
    { d: drawPeaks(random, 132, 58, 50), fill: colors.far },
    { d: drawPeaks(random, 154, 44, 38), fill: colors.middle },
    { d: drawRidge(createContour(random, 164, 8)), fill: colors.near },
    { d: drawRidge(ground) + pines.join(''), fill: colors.front },
  ];
}

function paintWaves({ colors, random }: SceneContext): Shape[] {
  return [colors.far, colors.middle, colors.near, colors.front].flatMap((fill, index) => {
    const phase = random.nextNumber(0, 2 * Math.PI);
    const contour: Contour = x =>
      114 + index * 22 + (3 + index * 2) * Math.sin(x / (14 + index * 4) + phase);
    return [
      { d: drawRidge(x => contour(x + 5) - 1.5), fill: colors.highlight, fillOpacity: 0.45 },
      { d: drawRidge(contour), fill },
    ];
  });
}

function paintPond(context: SceneContext): Shape[] {
  const { colors, random } = context;
  return [
    { d: drawRidge(createContour(random, 110, 9)), fill: colors.far },
    ...paintWater(context),
    ...paintLotus({ x: random.nextNumber(130, 148), y: 164 }, colors),
  ];
}

function paintShore(context: SceneContext): Shape[] {
  const { colors, random } = context;
  const base = { x: random.nextNumber(128, 148), y: 164 };
  return [
    { d: drawPeaks(random, 128, 36, 46), fill: colors.far },
    ...paintWater(context),
    { d: drawMound(base.x - 20, base.y), fill: colors.front },
    paintCairn(base, colors),
  ];
}

function paintFerns(context: SceneContext): Shape[] {
  const { colors, random } = context;
  const base = { x: random.nextNumber(100, 120), y: 190 };
  const fronds = [
    drawFrond(base, random.nextNumber(100, 116), -6, 7),
    drawFrond({ x: base.x - 24, y: 192 }, 78, -18, -7),
    drawFrond({ x: 322, y: 194 }, 74, 2, -7),
  ];
  return [
    ...paintDistantHills(context),
    { d: drawRidge(createContour(random, 168, 7)), fill: colors.near },
    { d: drawRidge(createContour(random, 186, 3)) + fronds.join(''), fill: colors.front },
  ];
}

function paintSummit({ colors, random }: SceneContext): Shape[] {
  const seat = { x: random.nextNumber(140, 156), y: 162 };
  return [
    { d: drawPeaks(random, 138, 40, 56), fill: colors.far },
    { d: drawRidge(createContour(random, 148, 8)), fill: colors.middle },
    { d: drawRidge(createContour(random, 174, 6)), fill: colors.near },
    { d: drawMound(seat.x, seat.y), fill: colors.front },
    paintMeditator(seat, colors),
  ];
}

export const LANDSCAPE_PAINTERS = {
  hills: paintHills,
  mountains: paintMountains,
  waves: paintWaves,
  pond: paintPond,
  shore: paintShore,
  ferns: paintFerns,
  summit: paintSummit,
};

export type Landscape = keyof typeof LANDSCAPE_PAINTERS;
