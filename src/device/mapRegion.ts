import type { GeoBounds, GeoPoint } from '@unfurl/contract';
import type { BoundingBox, LatLng, Region } from 'react-native-maps';
import { getBoundsCenter, getLongitudeSpan, wrapLongitude } from '../utils/geoBounds';

export function toRegion(bounds: GeoBounds): Region {
  const center = getBoundsCenter(bounds);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: getLongitudeSpan(bounds),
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
