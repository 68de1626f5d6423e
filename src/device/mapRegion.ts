import type { GeoBounds, GeoPoint } from '@unfurl/contract';
import type { BoundingBox, LatLng, Region } from 'react-native-maps';

function wrapLongitude(longitude: number): number {
  if (longitude > 180) return longitude - 360;
  if (longitude < -180) return longitude + 360;
  return longitude;
}

export function toRegion({ north, south, east, west }: GeoBounds): Region {
  const longitudeDelta = east >= west ? east - west : east - west + 360;
  return {
    latitude: (north + south) / 2,
    longitude: wrapLongitude(west + longitudeDelta / 2),
    latitudeDelta: north - south,
    longitudeDelta,
  };
}

export function toGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function toGeoBounds({ northEast, southWest }: BoundingBox): GeoBounds {
  return {
    north: northEast.latitude,
    south: southWest.latitude,
    east: wrapLongitude(northEast.longitude),
    west: wrapLongitude(southWest.longitude),
  };
}
