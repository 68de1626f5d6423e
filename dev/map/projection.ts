import { EARTH_RADIUS_KM, toRadians, type GeoPoint } from '@unfurl/contract';

const MAX_LATITUDE = 86;

/** Web Mercator coordinates, in which the world is a unit square with its origin at the top left. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function projectPoint({ lat, lng }: GeoPoint): WorldPoint {
  const latitude = toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

/** Converts `distanceKm` to world units at the vertical position `y`. */
export function projectDistance(distanceKm: number, y: number): number {
  return (distanceKm * Math.cosh(2 * Math.PI * (y - 0.5))) / (2 * Math.PI * EARTH_RADIUS_KM);
}

/** Returns one bit for each edge of `box` that `point` is more than `margin` beyond. */
export function computeOutcode({ x, y }: WorldPoint, box: WorldBox, margin: number): number {
  return (
    (x < box.left - margin ? 1 : 0) |
    (x > box.right + margin ? 2 : 0) |
    (y < box.top - margin ? 4 : 0) |
    (y > box.bottom + margin ? 8 : 0)
  );
}
