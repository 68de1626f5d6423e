import { computeDistanceKm, type GeoPoint } from '@unfurl/contract';
import { STREET_TYPES } from '../abbreviations.ts';
import { estimateRadiusKm, isSettlement, type PlaceRow } from '../placeRows.ts';
import { getSpanWords, isOverlapping, isSegmentBoundary } from './tokens.ts';
import type { NameMatch, RankedName, Token } from './types.ts';

// Scores are in powers of ten of population: a bonus of 1 equals ten times as many people.
const WHOLE_NAME_BONUS = 2.5;
const PRIMARY_NAME_BONUS = 1.5;
const EXACT_MATCH_BONUS = 0.5;
const MAX_PROXIMITY_BONUS = 2.5;
const REGION_PENALTY = 0.5;
const PROXIMITY_HALF_DISTANCE_KM = 150;

// A region or a country ranks below its town of the same name (New York, Singapore) when the town
// has this share of its population.
const NAMESAKE_POPULATION_SHARES = { region: 0.03, country: 0.4 };

const TOWN_MARGIN_KM = 5;
const MAX_CODE_LENGTH = 3;

/** True when a person could locate `inner` by naming `area`. */
export function isInArea(
  inner: Pick<PlaceRow, 'lat' | 'lng' | 'countryCode' | 'regionCode'>,
  area: PlaceRow,
): boolean {
  if (inner.countryCode !== area.countryCode) return false;
  if (area.kind === 'country') return true;
  if (area.kind === 'region') return inner.regionCode === area.regionCode;
  return computeDistanceKm(inner, area) <= TOWN_MARGIN_KM + 1.5 * estimateRadiusKm(area);
}

export function computeProximityBonus(point: GeoPoint, near: GeoPoint | null): number {
  if (!near) return 0;
  return MAX_PROXIMITY_BONUS / (1 + computeDistanceKm(point, near) / PROXIMITY_HALF_DISTANCE_KM);
}

function isQualifier(qualifier: NameMatch, subject: NameMatch): boolean {
  if (isOverlapping(qualifier, subject)) return false;
  const isLarger =
    !isSettlement(qualifier.row) || qualifier.row.population > subject.row.population;
  const isRegionInTown = isSettlement(qualifier.row) && !isSettlement(subject.row);
  return isLarger && !isRegionInTown && isInArea(subject.row, qualifier.row);
}

/** Rejects Glasgow in "Glasgow Street", and the town of Street or the airport code STR in it. */
function isPlausibleSubject(match: NameMatch, tokens: Token[], unmatched: number[]): boolean {
  const nextWord = isSegmentBoundary(tokens, match.end) ? '' : (tokens[match.end]?.word ?? '');
  if (unmatched.includes(match.end) && STREET_TYPES.has(nextWord)) return false;
  if (tokens.slice(match.start, match.end).every(token => token.isNumeric)) return false;
  if (unmatched.length === 0) return true;

  const text = getSpanWords(tokens, match).join('');
  const isCode =
    Buffer.byteLength(text) <= MAX_CODE_LENGTH && (match.isPrefix || !match.isPrimaryName);
  const isWholeSegment =
    isSegmentBoundary(tokens, match.start) && isSegmentBoundary(tokens, match.end);
  return isWholeSegment || !(isCode || STREET_TYPES.has(text));
}

/** True for the last word of "Glasgow St" or "Torstraße 1". */
function isStreetLineEnd(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || isSegmentBoundary(tokens, index) || /^\d+$/.test(tokens[index - 1]?.word ?? ''))
    return false;
  return token.isNumeric || STREET_TYPES.has(token.word);
}

/** False for Rivoli in "5 Rue de Rivoli", where the name may be the end of a street's name. */
function hasClearStart({ start }: NameMatch, tokens: Token[], unmatched: number[]): boolean {
  if (isSegmentBoundary(tokens, start) || !unmatched.includes(start - 1)) return true;
  return tokens.some(
    (token, index) =>
      index < start &&
      token.segmentIndex === tokens[start]?.segmentIndex &&
      isStreetLineEnd(tokens, index),
  );
}

function rankName(
  match: NameMatch,
  sameCountryMatches: NameMatch[],
  tokens: Token[],
  near: GeoPoint | null,
): RankedName | null {
  const qualifiers = sameCountryMatches.filter(other => isQualifier(other, match));
  const listUnmatched = (spans: NameMatch[]): number[] =>
    [...tokens.keys()].filter(
      index =>
        !tokens[index]?.isNumeric && !spans.some(({ start, end }) => start <= index && index < end),
    );
  const unmatched = listUnmatched([match, ...qualifiers]);
  if (!isPlausibleSubject(match, tokens, unmatched)) return null;

  const wholeQualifiers = qualifiers.filter(qualifier => !qualifier.isPrefix);
  const unconfirmed = listUnmatched([match, ...wholeQualifiers]);
  const hasClearEnd =
    unconfirmed.every(index => index < match.start) ||
    (isSegmentBoundary(tokens, match.end) &&
      wholeQualifiers.some(({ start }) => start > match.start));
  const isExact = !match.isPrefix && hasClearStart(match, tokens, unconfirmed) && hasClearEnd;

  const score =
    Math.log10(match.row.population + 100) +
    computeProximityBonus(match.row, near) +
    (match.isPrefix ? 0 : WHOLE_NAME_BONUS) +
    (match.isPrimaryName ? PRIMARY_NAME_BONUS : 0) +
    (isExact ? EXACT_MATCH_BONUS : 0) -
    (match.row.kind === 'region' ? REGION_PENALTY : 0);
  const isPartOfPhrase = !isSegmentBoundary(tokens, match.end) && unmatched.includes(match.end);
  return { ...match, unmatchedCount: unmatched.length, isPartOfPhrase, isExact, score };
}

function demoteBelowNamesake(area: RankedName, candidates: RankedName[]): RankedName {
  const { kind, population } = area.row;
  if (kind !== 'region' && kind !== 'country') return area;
  const namesake = candidates.find(
    ({ row, isPrefix }) =>
      row.kind === 'town' &&
      isPrefix === area.isPrefix &&
      row.population >= population * NAMESAKE_POPULATION_SHARES[kind] &&
      isInArea(row, area.row),
  );
  return namesake ? { ...area, score: Math.min(area.score, namesake.score - 0.01) } : area;
}

function compareScores(first: RankedName, second: RankedName): number {
  return second.score - first.score || first.row.id.localeCompare(second.row.id);
}

/** Returns the readings of the query that account for the most words, best first. */
export function rankNames(
  matches: NameMatch[],
  tokens: Token[],
  near: GeoPoint | null,
): RankedName[] {
  const matchesByCountry = new Map<string, NameMatch[]>();
  for (const match of matches) {
    const group = matchesByCountry.get(match.row.countryCode) ?? [];
    matchesByCountry.set(match.row.countryCode, group);
    group.push(match);
  }

  const ranked = [...matchesByCountry.values()].flatMap(group =>
    group.flatMap(match => rankName(match, group, tokens, near) ?? []),
  );
  // In "Oakland Yoga Loft, San Francisco", Oakland is the start of another name.
  const delimited = ranked.filter(match => !match.isPartOfPhrase);
  const eligible = delimited.some(match => match.isExact && isSettlement(match.row))
    ? delimited
    : ranked;
  const minUnmatchedCount = Math.min(...eligible.map(match => match.unmatchedCount));
  const candidates = eligible
    .filter(match => match.unmatchedCount === minUnmatchedCount)
    .sort(compareScores);
  return candidates.map(match => demoteBelowNamesake(match, candidates)).sort(compareScores);
}
