import { computeDistanceKm } from '@unfurl/contract';
import { estimateRadiusKm, isSettlement, type PlaceRow } from '../placeRows.ts';
import { isOverlapping } from './tokens.ts';
import type { NameMatch } from './types.ts';

// Addresses use a town's name well beyond its built-up area.
const TOWN_RADIUS_FACTOR = 1.5;
const TOWN_MARGIN_KM = 5;
const MIN_QUALIFIER_POPULATION = 10_000;

/** True when a person could locate `inner` by naming `area`. */
export function isInArea(inner: PlaceRow, area: PlaceRow): boolean {
  if (inner.countryCode !== area.countryCode) return false;
  if (area.kind === 'country') return true;
  if (area.kind === 'region') return inner.regionCode === area.regionCode;
  const maxDistanceKm = TOWN_MARGIN_KM + TOWN_RADIUS_FACTOR * estimateRadiusKm(area);
  return computeDistanceKm(inner, area) <= maxDistanceKm;
}

/** A qualifier is a country, a region or a large town that says which place is meant. */
export function canBeQualifier({ row }: NameMatch): boolean {
  return !isSettlement(row) || row.population >= MIN_QUALIFIER_POPULATION;
}

export function isQualifierOf(qualifier: NameMatch, subject: NameMatch): boolean {
  const isLarger =
    !isSettlement(qualifier.row) ||
    (isSettlement(subject.row) && qualifier.row.population > subject.row.population);
  return isLarger && !isOverlapping(qualifier, subject) && isInArea(subject.row, qualifier.row);
}
