import { computeDistanceKm, type GeoPoint } from '@unfurl/contract';
import type { Queryable } from '../../../db/database.ts';
import { findNearestSettlement } from '../findNearestTown.ts';
import { estimateRadiusKm, isSettlement, toPlace, type PlaceRow } from '../placeRows.ts';
import { formatPostalTown, formatStreetLine } from './addressLabels.ts';
import { findStreets, type StreetRow } from './findStreets.ts';
import { isInArea } from './areas.ts';
import { isOverlapping, isSegmentBoundary } from './tokens.ts';
import type { PlaceMatch, Interpretation, Token } from './types.ts';

const MAX_CANDIDATE_COUNT = 20;

// A street may continue into the next postcode. Beyond this distance it is another street.
const MAX_POSTCODE_DISTANCE_KM = 3;

export interface StreetContext {
  areas: Interpretation[];
  postcodeCentre: GeoPoint | null;
  near: GeoPoint | null;
}

function sortStreets(streets: StreetRow[], centre: GeoPoint | null): StreetRow[] {
  const getDistanceKm = (street: StreetRow): number =>
    centre ? computeDistanceKm(street, centre) : 0;
  return streets.toSorted(
    (first, second) =>
      Number(first.isPrefix) - Number(second.isPrefix) ||
      second.end - second.start - (first.end - first.start) ||
      Number(second.hasTypedPostcode) - Number(first.hasTypedPostcode) ||
      Number(second.hasTypedCity) - Number(first.hasTypedCity) ||
      Number(first.number === null) - Number(second.number === null) ||
      getDistanceKm(first) - getDistanceKm(second),
  );
}

/** True when the rest of the query agrees with the street's location, which is `row`. */
function isInTypedArea(
  street: StreetRow,
  row: PlaceRow,
  tokens: Token[],
  context: StreetContext,
): boolean {
  if (street.hasTypedPostcode) return true;

  const { postcodeCentre } = context;
  const hasOtherPostcode = street.postcode !== '';
  if (
    hasOtherPostcode &&
    postcodeCentre &&
    computeDistanceKm(street, postcodeCentre) > MAX_POSTCODE_DISTANCE_KM
  ) {
    return false;
  }

  const areas = context.areas.filter(area => !isOverlapping(area, street));
  if (areas.some(area => isInArea(row, area.row))) return true;

  const laterTokens = tokens.slice(street.end).filter(token => !token.isNumeric);
  if (laterTokens.length === 0) return areas.length === 0;
  return laterTokens.every(({ word }) =>
    street.areaWords.some(areaWord => areaWord.startsWith(word)),
  );
}

/** False for Grünstraße in "Neue Grünstraße", where the adjacent word may belong to the name. */
function hasClearBounds(street: StreetRow, tokens: Token[], areas: Interpretation[]): boolean {
  function isExplained(index: number): boolean {
    const token = tokens[index];
    if (!token || token.isNumeric || street.areaWords.includes(token.word)) return true;
    return areas.some(area => isOverlapping(area, { start: index, end: index + 1 }));
  }
  return (
    (isSegmentBoundary(tokens, street.start) || isExplained(street.start - 1)) &&
    (isSegmentBoundary(tokens, street.end) || isExplained(street.end))
  );
}

/** True for a street outside the typed town's built-up area that is filed under another town. */
function isInAdjacentTown(street: StreetRow, tokens: Token[], areas: Interpretation[]): boolean {
  if (street.city === '' || street.hasTypedPostcode) return false;
  if (tokens.some(({ word }) => street.areaWords.includes(word))) return false;
  const towns = areas.filter(area => isSettlement(area.row) && !isOverlapping(area, street));
  return (
    towns.length > 0 &&
    towns.every(({ row }) => computeDistanceKm(street, row) > estimateRadiusKm(row))
  );
}

/** Matches imported streets and addresses, best first. */
export async function matchStreets(
  db: Queryable,
  tokens: Token[],
  context: StreetContext,
): Promise<PlaceMatch[]> {
  const { areas, postcodeCentre, near } = context;
  const centre = postcodeCentre ?? areas[0]?.row ?? near;
  const streets = sortStreets(await findStreets(db, tokens, centre), centre);

  const matches: PlaceMatch[] = [];
  for (const street of streets.slice(0, MAX_CANDIDATE_COUNT)) {
    // "Torstraße 1, Berlin" names a town, not the beginning of Berliner Straße.
    const isTownName = areas.some(area => area.start <= street.start && street.end <= area.end);
    if (isTownName && street.start > 0 && (street.isPrefix || street.number === null)) continue;

    const settlement = await findNearestSettlement(db, street);
    if (!settlement) continue;
    const row = { ...settlement, lat: street.lat, lng: street.lng };
    if (!isInTypedArea(street, row, tokens, context)) continue;

    const streetLine = formatStreetLine(row.countryCode, street.number ?? '', street.name);
    const town = formatPostalTown(row.countryCode, street.postcode, street.city || settlement.name);
    const kind = street.number === null ? 'street' : 'address';
    matches.push({
      place: { ...toPlace(row), name: `${streetLine}, ${town}`, precision: kind },
      kind,
      isExact:
        !street.isPrefix &&
        hasClearBounds(street, tokens, areas) &&
        !isInAdjacentTown(street, tokens, areas),
    });
  }
  return matches;
}
