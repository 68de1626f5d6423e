import {
  computeDistanceKm,
  RADIUS_OPTIONS_KM,
  type EventPin,
  type GeoBounds,
  type GeoPoint,
} from '@unfurl/contract';
import { createBounds, getBoundsCenter, getLongitudeSpan } from '../../../utils/geoBounds';

export const WORLD_BOUNDS: GeoBounds = { north: 85, south: -85, east: 180, west: -180 };

/** Keeps pins clear of the map's edges and of the controls over it. */
const PADDING_FACTOR = 2.4;

/** Even a wide cluster zooms in by this much. */
const MAX_CLUSTER_SCALE = 0.6;

/** About 500 m of latitude. */
const MIN_CLUSTER_SPAN_DEGREES = 0.005;

/** About the size of a city. */
const MIN_OVERVIEW_SPAN_DEGREES = 0.15;

/** Returns a viewport that shows all `pins`, or the world when there are none. */
export function computeOverviewBounds(pins: EventPin[]): GeoBounds {
  if (pins.length === 0) return WORLD_BOUNDS;
  const union = {
    north: Math.max(...pins.map(pin => pin.bounds.north)),
    south: Math.min(...pins.map(pin => pin.bounds.south)),
    east: Math.max(...pins.map(pin => pin.bounds.east)),
    west: Math.min(...pins.map(pin => pin.bounds.west)),
  };
  const padSpan = (span: number): number =>
    Math.max(span * PADDING_FACTOR, MIN_OVERVIEW_SPAN_DEGREES);
  return createBounds(
    getBoundsCenter(union),
    padSpan(union.north - union.south),
    padSpan(getLongitudeSpan(union)),
  );
}

/** Centres `viewport` on `pin`. A cluster of venues also zooms in far enough to separate them. */
export function computePinViewport({ bounds }: EventPin, viewport: GeoBounds): GeoBounds {
  const latitudeSpan = viewport.north - viewport.south;
  const longitudeSpan = getLongitudeSpan(viewport);
  const coveredFraction = Math.max(
    (bounds.north - bounds.south) / latitudeSpan,
    getLongitudeSpan(bounds) / longitudeSpan,
  );
  const clusterScale = Math.max(
    coveredFraction * PADDING_FACTOR,
    MIN_CLUSTER_SPAN_DEGREES / latitudeSpan,
  );
  const scale = coveredFraction === 0 ? 1 : Math.min(clusterScale, MAX_CLUSTER_SCALE);
  return createBounds(getBoundsCenter(bounds), latitudeSpan * scale, longitudeSpan * scale);
}

/** A pin's bounds never cross the antimeridian. */
export function isPinInside(pin: EventPin, { north, south, east, west }: GeoBounds): boolean {
  const { lat, lng } = getBoundsCenter(pin.bounds);
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Returns the smallest radius option that covers `viewport`, or null when none does. */
export function findCoveringCircle(
  viewport: GeoBounds,
): { center: GeoPoint; radiusKm: number } | null {
  const center = getBoundsCenter(viewport);
  const cornerDistanceKm = Math.max(
    computeDistanceKm(center, { lat: viewport.north, lng: viewport.east }),
    computeDistanceKm(center, { lat: viewport.south, lng: viewport.east }),
  );
  const radiusKm = RADIUS_OPTIONS_KM.find(optionKm => optionKm >= cornerDistanceKm);
  return radiusKm ? { center, radiusKm } : null;
}
