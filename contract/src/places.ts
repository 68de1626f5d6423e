import type { GeoPoint } from './geo.ts';

export type PlacePrecision = 'address' | 'street' | 'postcode' | 'town' | 'region' | 'country';

export interface Place extends GeoPoint {
  name: string;
  region: string | null;
  country: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  timezone: string;
  precision: PlacePrecision;
}
