import type { MultiPolygon } from 'geojson';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { computeOutcode, projectPoint, type WorldBox, type WorldPoint } from './projection.ts';

const LAND_PATH = createRequire(import.meta.url).resolve('world-atlas/land-10m.json');

export type Ring = WorldPoint[];

/** A ring that crosses the antimeridian stays continuous, and is repeated on both sides. */
function projectRing(positions: number[][]): Ring[] {
  const ring: Ring = [];
  for (const [lng = 0, lat = 0] of positions) {
    const { x, y } = projectPoint({ lat, lng });
    const previousX = ring.at(-1)?.x ?? x;
    ring.push({ x: x + Math.round(previousX - x), y });
  }

  const [firstX = 0, lastX = 0] = [ring[0]?.x, ring.at(-1)?.x];
  const enclosesSouthPole = Math.abs(lastX - firstX) > 0.5;
  if (enclosesSouthPole) ring.push({ x: lastX, y: 2 }, { x: firstX, y: 2 });

  if (ring.every(({ x }) => x >= 0 && x <= 1)) return [ring];
  return [-1, 0, 1].map(offset => ring.map(({ x, y }) => ({ x: x + offset, y })));
}

/** Reads Natural Earth's coastlines. */
export async function loadLandRings(): Promise<Ring[]> {
  const topology: Topology<{ land: GeometryCollection }> = JSON.parse(
    await readFile(LAND_PATH, 'utf8'),
  );
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) => (geometry as MultiPolygon).coordinates.flat())
    .flatMap(projectRing);
}

/** Removes the vertices that cannot affect how `ring` is drawn within `margin` of `box`. */
export function cullRing(ring: Ring, box: WorldBox, margin: number): Ring {
  const keptPoints: Ring = [];
  let keptOutcode = 0;
  ring.forEach((point, index) => {
    const nextPoint = ring[index + 1];
    const outcode = computeOutcode(point, box, margin);
    // Skipping `point` is safe when it and both of its neighbours are beyond the same edge.
    if (nextPoint && keptOutcode & outcode & computeOutcode(nextPoint, box, margin)) return;
    keptPoints.push(point);
    keptOutcode = outcode;
  });
  return keptPoints;
}
