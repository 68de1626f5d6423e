import { toRadians, type GeoPoint, type Place } from '@unfurl/contract';
import type { TCountryCode } from 'countries-list';
import sql, { raw, type Sql } from 'sql-template-tag';
import { getCountryName, getRegionName } from './areaNames.ts';

const KM_PER_DEGREE = 111.2;

export interface PlaceRow extends GeoPoint {
  id: string;
  kind: 'neighbourhood' | 'town' | 'region' | 'country';
  name: string;
  countryCode: TCountryCode;
  regionCode: string | null;
  /** Zero when unknown. */
  population: number;
  timezone: string;
}

/** Selects a PlaceRow from a table aliased `place`. */
export const PLACE_COLUMNS = sql`
  place.id, place.kind, place.name, place.country_code AS "countryCode",
  place.region_code AS "regionCode", place.lat, place.lng, place.population, place.timezone`;

export function toPlace(row: PlaceRow): Place {
  return {
    name: row.name,
    region: row.kind === 'region' ? null : getRegionName(row.regionCode),
    country: getCountryName(row.countryCode),
    countryCode: row.countryCode,
    lat: row.lat,
    lng: row.lng,
    timezone: row.timezone,
    precision: row.kind === 'neighbourhood' ? 'town' : row.kind,
  };
}

export function isSettlement({ kind }: PlaceRow): boolean {
  return kind === 'town' || kind === 'neighbourhood';
}

/** Assumes about 3,000 people per km², which gives 9 km for San Francisco and 19 km for Berlin. */
export function estimateRadiusKm({ population }: Pick<PlaceRow, 'population'>): number {
  return Math.sqrt(Math.max(population, 100)) / 100;
}

/** An equirectangular approximation, for ordering the rows of the table aliased `alias`. */
export function selectSquaredDistance(alias: string, point: GeoPoint): Sql {
  return sql`(${raw(alias)}.lat - ${point.lat}) ^ 2
    + ((${raw(alias)}.lng - ${point.lng}) * ${Math.cos(toRadians(point.lat))}) ^ 2`;
}

/** Returns the degrees of latitude and longitude that span `distanceKm` at `point`. */
function toDegreeOffsets(point: GeoPoint, distanceKm: number): GeoPoint {
  const lat = distanceKm / KM_PER_DEGREE;
  return { lat, lng: lat / Math.max(Math.cos(toRadians(point.lat)), 0.01) };
}

/** Tests whether `place` is in the box that encloses a circle. The box ends at the antimeridian. */
export function selectIsNear(point: GeoPoint, radiusKm: number): Sql {
  const offsets = toDegreeOffsets(point, radiusKm);
  return sql`place.lat BETWEEN ${point.lat - offsets.lat} AND ${point.lat + offsets.lat}
    AND place.lng BETWEEN ${point.lng - offsets.lng} AND ${point.lng + offsets.lng}`;
}
