import { EARTH_RADIUS_KM, toRadians, type GeoBounds, type GeoPoint } from '@unfurl/contract';

const KM_PER_DEGREE = EARTH_RADIUS_KM * toRadians(1);

/** The Web Mercator projection ends here. */
const MAX_LATITUDE = 85;

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function getLongitudeSpan({ east, west }: GeoBounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: GeoBounds): GeoPoint {
  return {
    lat: (bounds.north + bounds.south) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

export function createBounds(
  center: GeoPoint,
  latitudeSpan: number,
  longitudeSpan: number,
): GeoBounds {
  const clampLatitude = (lat: number): number =>
    Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const coversAllLongitudes = longitudeSpan >= 360;
  return {
    north: clampLatitude(center.lat + latitudeSpan / 2),
    south: clampLatitude(center.lat - latitudeSpan / 2),
    east: coversAllLongitudes ? 180 : wrapLongitude(center.lng + longitudeSpan / 2),
    west: coversAllLongitudes ? -180 : wrapLongitude(center.lng - longitudeSpan / 2),
  };
}

/** Returns the box that a map must show to fit a circle of `radiusKm` around `center`. */
export function createBoundsAround(center: GeoPoint, radiusKm: number): GeoBounds {
  const latitudeSpan = (2 * radiusKm) / KM_PER_DEGREE;
  return createBounds(center, latitudeSpan, latitudeSpan / Math.cos(toRadians(center.lat)));
}
