import { STREET_TYPES } from '../abbreviations.ts';
import { isSettlement } from '../placeRows.ts';
import { isQualifierOf } from './areas.ts';
import { getSpanWords, isSegmentBoundary } from './tokens.ts';
import type { Interpretation, NameMatch, Span, Token } from './types.ts';

const MAX_CODE_BYTES = 3;

function listUnmatchedIndexes(tokens: Token[], spans: Span[]): number[] {
  const isInSpan = (index: number): boolean =>
    spans.some(({ start, end }) => start <= index && index < end);
  return [...tokens.keys()].filter(index => !tokens[index]?.isNumeric && !isInSpan(index));
}

/** True for a match by a short alias, such as a state code or an airport code. */
function isCodeMatch(match: NameMatch, tokens: Token[]): boolean {
  const byteCount = Buffer.byteLength(getSpanWords(tokens, match).join(''));
  return byteCount <= MAX_CODE_BYTES && !match.isPrimaryName;
}

/** True for Glasgow and the town of Street in "Glasgow Street", and for the code STR in "Tor Str". */
function isPartOfStreetName(match: NameMatch, tokens: Token[], isPartOfPhrase: boolean): boolean {
  if (isSegmentBoundary(tokens, match.start) && isSegmentBoundary(tokens, match.end)) return false;
  return (
    (isPartOfPhrase && STREET_TYPES.has(tokens[match.end]?.word ?? '')) ||
    STREET_TYPES.has(getSpanWords(tokens, match).join('')) ||
    isCodeMatch(match, tokens)
  );
}

/** True for the last word of "Glasgow St" or "Torstraße 1", but not of "5 Avenue". */
function isStreetLineEnd(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const followsHouseNumber = /^\d+$/.test(tokens[index - 1]?.word ?? '');
  if (!token || followsHouseNumber || isSegmentBoundary(tokens, index)) return false;
  return token.isNumeric || STREET_TYPES.has(token.word);
}

/** True for Amsterdam in "1016 HR Amsterdam". */
function followsDutchPostcode({ row, start }: NameMatch, tokens: Token[]): boolean {
  const precedingText = `${tokens[start - 2]?.word} ${tokens[start - 1]?.word}`;
  return row.countryCode === 'NL' && /^\d{4} [a-z]{2}$/.test(precedingText);
}

/** False for Rivoli in "5 Rue de Rivoli", where the name may be the end of a street's name. */
function hasClearStart(match: NameMatch, tokens: Token[], unmatchedIndexes: number[]): boolean {
  const { start } = match;
  if (isSegmentBoundary(tokens, start) || !unmatchedIndexes.includes(start - 1)) return true;
  if (followsDutchPostcode(match, tokens)) return true;
  const segmentIndex = tokens[start]?.segmentIndex;
  return tokens
    .slice(0, start)
    .some((token, index) => token.segmentIndex === segmentIndex && isStreetLineEnd(tokens, index));
}

/** True for Wa, Ghana in "Rollingbay, WA", where the same word is a region's code. */
function isAlsoAreaCode(match: NameMatch, candidates: NameMatch[], tokens: Token[]): boolean {
  return (
    isSettlement(match.row) &&
    candidates.some(
      other =>
        other.start === match.start &&
        other.end === match.end &&
        !isSettlement(other.row) &&
        isCodeMatch(other, tokens),
    )
  );
}

/** An exact name is complete, and a qualifier confirms it if unknown words follow it. */
function isExactName(match: NameMatch, qualifiers: NameMatch[], tokens: Token[]): boolean {
  const wholeQualifiers = qualifiers.filter(qualifier => !qualifier.isPrefix);
  const unmatchedIndexes = listUnmatchedIndexes(tokens, [match, ...wholeQualifiers]);
  if (match.isPrefix || !hasClearStart(match, tokens, unmatchedIndexes)) return false;
  if (unmatchedIndexes.every(index => index < match.start)) return true;
  return (
    isSegmentBoundary(tokens, match.end) && wholeQualifiers.some(({ start }) => start > match.start)
  );
}

/** Treats `match` as the subject of the query. Returns null when it cannot be. */
export function interpretName(
  match: NameMatch,
  qualifierCandidates: NameMatch[],
  tokens: Token[],
): Interpretation | null {
  if (tokens.slice(match.start, match.end).every(token => token.isNumeric)) return null;

  const qualifiers = qualifierCandidates.filter(other => isQualifierOf(other, match));
  const unmatchedIndexes = listUnmatchedIndexes(tokens, [match, ...qualifiers]);
  const unmatchedCount = unmatchedIndexes.length;
  const isPartOfPhrase =
    !isSegmentBoundary(tokens, match.end) && unmatchedIndexes.includes(match.end);
  if (unmatchedCount > 0 && isPartOfStreetName(match, tokens, isPartOfPhrase)) return null;

  const isAmbiguous =
    unmatchedCount > 0 &&
    qualifiers.length === 0 &&
    isAlsoAreaCode(match, qualifierCandidates, tokens);
  const isExact = !isAmbiguous && isExactName(match, qualifiers, tokens);
  return { ...match, unmatchedCount, isPartOfPhrase, isExact };
}
