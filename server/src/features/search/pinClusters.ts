import {
  toRadians,
  YOGA_STYLES,
  type EventPin,
  type GeoBounds,
  type GeoPoint,
  type YogaStyle,
} from '@unfurl/contract';
import { computeLongitudeSpan } from './geometry.ts';

const TILES_PER_VIEWPORT_WIDTH = 5;
const MIN_VIEWPORT_DEGREES = 1e-4;
// Pins closer than this fraction of a tile would overlap on a phone.
const MIN_PIN_SEPARATION = 0.65;

/** The height and width of a tile, in degrees. */
export type TileSize = GeoPoint;

/** The events of one style in one tile, with their mean position and their bounds. */
export interface EventGroup extends GeoPoint, GeoBounds {
  tileKey: string;
  style: YogaStyle;
  count: number;
}

/** Tiles look square on the map. Their size changes in steps, so panning keeps the same clusters. */
export function computeTileSize(viewport: GeoBounds): TileSize {
  const centreLat = Math.round((viewport.north + viewport.south) / 10) * 5;
  const latPerLng = Math.max(Math.cos(toRadians(centreLat)), 0.1);
  const span = Math.max(
    computeLongitudeSpan(viewport),
    (viewport.north - viewport.south) / latPerLng / 2,
    MIN_VIEWPORT_DEGREES,
  );
  const lng = 2 ** Math.round(Math.log2(span / TILES_PER_VIEWPORT_WIDTH));
  return { lat: lng * latPerLng, lng };
}

function sumOverEvents(groups: EventGroup[], getValue: (group: EventGroup) => number): number {
  return groups.reduce((sum, group) => sum + group.count * getValue(group), 0);
}

function createPin(groups: EventGroup[]): EventPin {
  const count = sumOverEvents(groups, () => 1);
  const styleCounts = YOGA_STYLES.map(style =>
    sumOverEvents(groups, group => Number(group.style === style)),
  );
  return {
    lat: sumOverEvents(groups, group => group.lat) / count,
    lng: sumOverEvents(groups, group => group.lng) / count,
    count,
    style: YOGA_STYLES[styleCounts.indexOf(Math.max(...styleCounts))] as YogaStyle,
    bounds: {
      north: Math.max(...groups.map(group => group.north)),
      south: Math.min(...groups.map(group => group.south)),
      east: Math.max(...groups.map(group => group.east)),
      west: Math.min(...groups.map(group => group.west)),
    },
  };
}

function areIntersecting(first: GeoBounds, second: GeoBounds): boolean {
  return (
    first.south <= second.north &&
    second.south <= first.north &&
    first.west <= second.east &&
    second.west <= first.east
  );
}

function areOverlapping(first: GeoPoint, second: GeoPoint, tileSize: TileSize): boolean {
  const separation = Math.hypot(
    (first.lat - second.lat) / tileSize.lat,
    (first.lng - second.lng) / tileSize.lng,
  );
  return separation < MIN_PIN_SEPARATION;
}

/**
 * Makes a pin of each tile, and joins pins that overlap across a tile border. A join must leave the
 * pins' bounds disjoint, because the app lists a pin's events by its bounds.
 */
export function clusterEventGroups(groups: EventGroup[], tileSize: TileSize): EventPin[] {
  const groupsByPin = new Map<EventPin, EventGroup[]>();

  function joinOverlappingPin(tilePin: EventPin, tileGroups: EventGroup[]): boolean {
    for (const [pin, pinGroups] of groupsByPin) {
      if (!areOverlapping(pin, tilePin, tileSize)) continue;
      const joinedGroups = [...pinGroups, ...tileGroups];
      const joinedPin = createPin(joinedGroups);
      const coversOtherPin = [...groupsByPin.keys()].some(
        other => other !== pin && areIntersecting(other.bounds, joinedPin.bounds),
      );
      if (coversOtherPin) continue;
      groupsByPin.delete(pin);
      groupsByPin.set(joinedPin, joinedGroups);
      return true;
    }
    return false;
  }

  for (const tileKey of new Set(groups.map(group => group.tileKey))) {
    const tileGroups = groups.filter(group => group.tileKey === tileKey);
    groupsByPin.set(createPin(tileGroups), tileGroups);
  }
  for (const [pin, pinGroups] of [...groupsByPin]) {
    // A pin is absent when an earlier one has joined it.
    const isPresent = groupsByPin.delete(pin);
    if (isPresent && !joinOverlappingPin(pin, pinGroups)) groupsByPin.set(pin, pinGroups);
  }
  return [...groupsByPin.keys()];
}
