// Builders of SVG path data. A square thumbnail shows only the middle 200 units of the width.
export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 200;

export interface Point {
  x: number;
  y: number;
}

/** Gives the y of a ridge at each x. */
export type Contour = (x: number) => number;

const CONTOUR_STEP = 15;

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** `angle` is in degrees, clockwise from straight up. */
export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: x + Math.sin(radians) * distance, y: y - Math.cos(radians) * distance };
}

function interpolatePoints(from: Point, to: Point, amount: number): Point {
  return { x: from.x + (to.x - from.x) * amount, y: from.y + (to.y - from.y) * amount };
}

export function drawEllipse({ x, y }: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1 `;
  return `M${formatPoint({ x: x - radiusX, y })}${arc}${2 * radiusX} 0${arc}${-2 * radiusX} 0Z`;
}

/** A horizontal bar with round ends. */
export function drawCapsule({ x, y }: Point, length: number, radius: number): string {
  const run = Math.round(length);
  const arc = `a${radius} ${radius} 0 0 1 0 `;
  return `M${formatPoint({ x: x - run / 2, y: y - radius })}h${run}${arc}${2 * radius}h${-run}${arc}${-2 * radius}Z`;
}

/** A pointed oval that grows from `base` in the direction of `angle`. */
export function drawLeaf(base: Point, angle: number, length: number, width: number): string {
  const middle = movePoint(base, angle, length / 2);
  const tip = formatPoint(movePoint(base, angle, length));
  const left = formatPoint(movePoint(middle, angle - 90, width));
  const right = formatPoint(movePoint(middle, angle + 90, width));
  return `M${formatPoint(base)}Q${left} ${tip}Q${right} ${formatPoint(base)}Z`;
}

/** Fills the scene below `points`. `rounding` runs from 0 (sharp corners) to 0.5 (one curve). */
export function drawSkyline(points: Point[], rounding: number): string {
  const corners = points.map((point, index) => {
    const entry = interpolatePoints(point, points[index - 1] ?? point, rounding);
    const exit = interpolatePoints(point, points[index + 1] ?? point, rounding);
    return `L${formatPoint(entry)}Q${formatPoint(point)} ${formatPoint(exit)}`;
  });
  return `M0 ${SCENE_HEIGHT}${corners.join('')}V${SCENE_HEIGHT}Z`;
}

export function drawRidge(contour: Contour): string {
  const points = Array.from({ length: SCENE_WIDTH / CONTOUR_STEP + 1 }, (_, index) => {
    const x = index * CONTOUR_STEP;
    return { x, y: contour(x) };
  });
  return drawSkyline(points, 0.5);
}
