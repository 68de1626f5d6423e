import { computeDistanceKm, type GeoPoint } from '@unfurl/contract';
import { isSettlement, type PlaceRow } from '../placeRows.ts';
import { canBeQualifier, isInArea } from './areas.ts';
import { interpretName } from './interpretName.ts';
import { isSegmentBoundary } from './tokens.ts';
import type { Interpretation, NameMatch, Token } from './types.ts';

// Scores are in powers of ten of population: a bonus of 1 equals ten times as many people.
const WHOLE_NAME_BONUSES: Record<PlaceRow['kind'], number> = {
  neighbourhood: 2.5,
  town: 2.5,
  region: 2,
  country: 2.5,
};
const PREFIX_BONUSES: Record<PlaceRow['kind'], number> = {
  neighbourhood: 0,
  town: 0,
  region: -1,
  country: -1.5,
};
const PRIMARY_NAME_BONUS = 1.5;
const EXACT_MATCH_BONUS = 0.5;
const PART_OF_PHRASE_PENALTY = 2;
const MAX_PROXIMITY_BONUS = 2.5;
const PROXIMITY_HALF_DISTANCE_KM = 150;

// A town precedes its region or country of the same name (New York, Singapore) when it has this
// share of the population.
const MIN_NAMESAKE_SHARE = 0.25;
const MIN_REGIONAL_CAPITAL_SHARE = 0.03;

interface ScoredInterpretation extends Interpretation {
  score: number;
}

export function computeProximityBonus(point: GeoPoint, near: GeoPoint | null): number {
  if (!near) return 0;
  return MAX_PROXIMITY_BONUS / (1 + computeDistanceKm(point, near) / PROXIMITY_HALF_DISTANCE_KM);
}

function computeScore(match: Interpretation, near: GeoPoint | null): number {
  return (
    Math.log10(match.row.population + 100) +
    computeProximityBonus(match.row, near) +
    (match.isPrefix ? PREFIX_BONUSES : WHOLE_NAME_BONUSES)[match.row.kind] +
    (match.isPrimaryName ? PRIMARY_NAME_BONUS : 0) +
    (match.isExact ? EXACT_MATCH_BONUS : 0) -
    (match.isPartOfPhrase ? PART_OF_PHRASE_PENALTY : 0)
  );
}

function isNamesake(town: Interpretation, area: Interpretation): boolean {
  if (town.row.kind !== 'town' || town.isPrefix || !isInArea(town.row, area.row)) return false;
  const isRegionalCapital = area.row.kind === 'region' && town.isPrimaryName;
  const minShare = isRegionalCapital ? MIN_REGIONAL_CAPITAL_SHARE : MIN_NAMESAKE_SHARE;
  return town.row.population >= area.row.population * minShare;
}

function promoteNamesakes(matches: ScoredInterpretation[]): ScoredInterpretation[] {
  const areas = matches.filter(match => !match.isPrefix && !isSettlement(match.row));
  return matches.map(match => {
    const areaScores = areas.filter(area => isNamesake(match, area)).map(area => area.score + 0.01);
    return { ...match, score: Math.max(match.score, ...areaScores) };
  });
}

/** Keeps the interpretations that account for the most words. */
function selectMostComplete(interpretations: Interpretation[]): Interpretation[] {
  // In "Oakland Yoga Loft, San Francisco", Oakland is the start of another name.
  const hasExactTown = interpretations.some(match => match.isExact && isSettlement(match.row));
  const candidates = interpretations.filter(match => !(hasExactTown && match.isPartOfPhrase));
  const minUnmatchedCount = Math.min(...candidates.map(match => match.unmatchedCount));
  return candidates.filter(match => match.unmatchedCount === minUnmatchedCount);
}

/**
 * The gazetteer has no counties, so Kent in "Canterbury, Kent" matches a town abroad. Such a match
 * is not exact when a town that fills an earlier segment outranks it.
 */
function demoteForeignMatches(ranked: Interpretation[], tokens: Token[]): Interpretation[] {
  const [best] = ranked;
  if (!best || !isSettlement(best.row)) return ranked;
  if (!isSegmentBoundary(tokens, best.start) || !isSegmentBoundary(tokens, best.end)) return ranked;
  return ranked.map(match => {
    const isForeign = match.start >= best.end && match.row.countryCode !== best.row.countryCode;
    return isForeign ? { ...match, isExact: false } : match;
  });
}

/** Returns the places that the query may name, best first. */
export function rankNames(
  matches: NameMatch[],
  tokens: Token[],
  near: GeoPoint | null,
): Interpretation[] {
  const qualifierCandidates = matches.filter(canBeQualifier);
  const interpretations = matches.flatMap(
    match => interpretName(match, qualifierCandidates, tokens) ?? [],
  );
  const scoredMatches = selectMostComplete(interpretations).map(match => ({
    ...match,
    score: computeScore(match, near),
  }));
  const ranked = promoteNamesakes(scoredMatches).sort(
    (first, second) => second.score - first.score || first.row.id.localeCompare(second.row.id),
  );
  return demoteForeignMatches(ranked, tokens);
}
