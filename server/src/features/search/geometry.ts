import { EARTH_RADIUS_KM, toRadians, type GeoBounds, type GeoPoint } from '@unfurl/contract';
import sql, { raw, type Sql } from 'sql-template-tag';
import { createCursorError } from '../../db/paging.ts';

export interface Circle extends GeoPoint {
  radiusKm: number;
}

// The grid of compute_grid_cell in the migrations.
const CELLS_PER_DEGREE = 2;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
export const ONLINE_CELL = -1;

// One millimetre, so that rounding never excludes a point exactly on the circle.
const RADIUS_TOLERANCE_KM = 1e-6;

export function getCircle({
  lat,
  lng,
  radiusKm,
}: Partial<GeoPoint> & { radiusKm: number }): Circle | null {
  return lat === undefined || lng === undefined ? null : { lat, lng, radiusKm };
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

function computeAngularRadius(radiusKm: number): number {
  return (radiusKm + RADIUS_TOLERANCE_KM) / EARTH_RADIUS_KM;
}

function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

export function computeBoundingBox({ lat, lng, radiusKm }: Circle): GeoBounds {
  const angle = computeAngularRadius(radiusKm);
  const north = Math.min(lat + toDegrees(angle), 90);
  const south = Math.max(lat - toDegrees(angle), -90);
  if (north === 90 || south === -90) return { north, south, east: 180, west: -180 };

  const halfWidth = toDegrees(Math.asin(Math.min(Math.sin(angle) / Math.cos(toRadians(lat)), 1)));
  return {
    north,
    south,
    east: wrapLongitude(lng + halfWidth),
    west: wrapLongitude(lng - halfWidth),
  };
}

export function computeLongitudeSpan({ east, west }: GeoBounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function listGridCells({ north, south, east, west }: GeoBounds): number[] {
  const getRow = (lat: number): number => Math.floor((lat + 90) * CELLS_PER_DEGREE);
  const getColumn = (lng: number): number => Math.floor((lng + 180) * CELLS_PER_DEGREE);
  const lastColumn = getColumn(east) + (west <= east ? 0 : COLUMN_COUNT);

  // A box around a pole reaches its first column again.
  const cells = new Set<number>();
  for (let row = getRow(south); row <= getRow(north); row += 1) {
    for (let column = getColumn(west); column <= lastColumn; column += 1) {
      cells.add(row * COLUMN_COUNT + (column % COLUMN_COUNT));
    }
  }
  return [...cells];
}

/** The largest value of `selectSquaredChord` within `radiusKm`. */
export function computeSquaredChordLimit(radiusKm: number): number {
  return (2 * Math.sin(computeAngularRadius(radiusKm) / 2)) ** 2;
}

/** Grows with the haversine distance between `point` and the listing in scope. */
export function selectSquaredChord(point: GeoPoint): Sql {
  const lat = toRadians(point.lat);
  const lng = toRadians(point.lng);
  return sql`compute_squared_chord(x, y, z,
    ${Math.cos(lat) * Math.cos(lng)}, ${Math.cos(lat) * Math.sin(lng)}, ${Math.sin(lat)})`;
}

export function selectDistanceKm(squaredChord: Sql): Sql {
  const diameterKm = raw(String(2 * EARTH_RADIUS_KM));
  // The factor keeps rounding at the antipode within the domain of asin.
  return sql`round(1e6 * ${diameterKm} * asin(sqrt(${squaredChord}) * 0.499999999999999)) / 1e6`;
}

export function buildCircleCondition(circle: Circle): Sql {
  return sql`${selectSquaredChord(circle)} <= ${computeSquaredChordLimit(circle.radiusKm)}`;
}

export function buildBoundsCondition({ north, south, east, west }: GeoBounds): Sql {
  const operator = raw(west <= east ? 'AND' : 'OR');
  return sql`lat BETWEEN ${south} AND ${north} AND (lng >= ${west} ${operator} lng <= ${east})`;
}

/** Reads a squared chord from a cursor. */
export function parseSquaredChord(text: string): number {
  const squaredChord = Number(text);
  if (!Number.isFinite(squaredChord) || squaredChord < 0) throw createCursorError();
  return squaredChord;
}
