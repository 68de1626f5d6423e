import type { CoverColors } from '../../../theme/coverColors';
import { drawEllipse, drawLeaf, formatPoint, movePoint, type Point } from './paths';
import type { Shape } from './sceneTypes';

const FROND_NODE_COUNT = 9;

// The outline runs clockwise and the gaps anticlockwise, which makes the gaps holes.
const BODY_OUTLINE =
  'q-.5 6 4 7q7 1 8.5 7l4 12q5 7 12 10q3 2 0 3.5q4 9 -9 13h-51q-13 -4 -9 -13q-3 -1.5 0 -3.5q7 -3 12 -10l4 -12q1.5 -6 8.5 -7q4.5 -1 4 -7Z';
const RIGHT_ARM_GAP = 'q-3.5 12 1 20l13 -.5q-7 -4 -9.5 -9Z';
const LEFT_ARM_GAP = 'l-4.5 10.5q-2.5 5 -9.5 9l13 .5q4.5 -8 1 -20Z';

export function drawPine({ x, y }: Point, height: number): string {
  return [0, 1, 2]
    .map(tier => {
      const top = y - height * (1 - tier * 0.22);
      const bottom = top + height * (0.4 + tier * 0.08);
      const halfWidth = height * (0.14 + tier * 0.055);
      const corners = [
        { x, y: top },
        { x: x + halfWidth, y: bottom },
        { x: x - halfWidth, y: bottom },
      ];
      return `M${corners.map(formatPoint).join('L')}Z`;
    })
    .join('');
}

/** A fern frond that starts at `angle` and turns by `curl` degrees at each pair of leaflets. */
export function drawFrond(base: Point, length: number, angle: number, curl: number): string {
  const step = length / FROND_NODE_COUNT;
  const leaves: string[] = [];
  let node = base;
  for (let index = 0; index < FROND_NODE_COUNT; index++) {
    const direction = angle + curl * index;
    const leafletLength = length * 0.27 * (1 - index / (FROND_NODE_COUNT + 2));
    leaves.push(drawLeaf(node, direction, step * 2, 2));
    node = movePoint(node, direction, step);
    for (const side of [-58, 58])
      leaves.push(drawLeaf(node, direction + side, leafletLength, leafletLength * 0.28));
  }
  return leaves.join('');
}

export function paintLotus(base: Point, colors: CoverColors): Shape[] {
  function drawPetals(angles: number[], length: number): string {
    return angles.map(angle => drawLeaf(base, angle, length, length * 0.45)).join('');
  }
  const pads =
    drawEllipse({ x: base.x, y: base.y + 1 }, 38, 6) +
    drawEllipse({ x: base.x - 72, y: base.y - 12 }, 20, 3.5) +
    drawEllipse({ x: base.x + 170, y: base.y + 4 }, 24, 4);
  return [
    { d: pads, fill: colors.front },
    { d: drawPetals([-76, 76], 33), fill: colors.highlight, fillOpacity: 0.6 },
    { d: drawPetals([-40, 40], 36), fill: colors.highlight, fillOpacity: 0.8 },
    { d: drawPetals([0], 41), fill: colors.highlight },
  ];
}

export function paintCairn({ x, y }: Point, colors: CoverColors): Shape {
  const stones = [
    drawEllipse({ x, y: y - 7 }, 27, 10),
    drawEllipse({ x: x + 2, y: y - 25 }, 20, 8.5),
    drawEllipse({ x: x - 1, y: y - 40 }, 14, 7),
    drawEllipse({ x: x + 1, y: y - 51.5 }, 8, 5),
  ];
  return { d: stones.join(''), fill: colors.front };
}

/** A person sitting cross-legged with their hands on their knees, seen from behind. */
export function paintMeditator({ x, y }: Point, colors: CoverColors): Shape {
  const parts = [
    drawEllipse({ x, y: y - 65 }, 3.5),
    drawEllipse({ x, y: y - 55 }, 6.5, 8),
    `M${formatPoint({ x: x + 3, y: y - 50 })}${BODY_OUTLINE}`,
    `M${formatPoint({ x: x + 10.5, y: y - 33 })}${RIGHT_ARM_GAP}`,
    `M${formatPoint({ x: x - 10.5, y: y - 33 })}${LEFT_ARM_GAP}`,
  ];
  return { d: parts.join(''), fill: colors.front };
}
