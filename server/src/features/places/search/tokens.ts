import type { Queryable } from '../../../db/database.ts';
import { foldTexts } from '../textKeys.ts';
import type { Span, Token } from './types.ts';

// A longer query loses its first words, because an address ends with its town.
const MAX_TOKEN_COUNT = 20;
const MAX_SPAN_LENGTH = 8;

const DIGIT_PATTERN = /\d/;
const NUMBER_LABEL_PATTERN = /^(no|nr)$/;
const NUMBER_SUFFIX_PATTERN = /^([a-z]|bis)$/;

// An Indonesian address labels its district (kecamatan) and adds its regency (kabupaten), which is
// named after another town.
const INDONESIAN_DIVISION_PATTERN = /(?<=,)\s*(kec(\.|amatan\b)|kab(\.|upaten\b)[^,]*(?=,))/gi;

export async function tokenizeQuery(db: Queryable, text: string): Promise<Token[]> {
  const segments = text.replace(INDONESIAN_DIVISION_PATTERN, '').split(/[,;()，、·|]| [-–] /);
  const getWords = await foldTexts(db, segments);
  const hasDigit = (word = ''): boolean => DIGIT_PATTERN.test(word);

  const tokens = segments.flatMap((segment, segmentIndex) =>
    getWords(segment)
      .filter(
        (word, index, words) => !(NUMBER_LABEL_PATTERN.test(word) && hasDigit(words[index + 1])),
      )
      .map((word, index, words) => {
        const isNumberSuffix = NUMBER_SUFFIX_PATTERN.test(word) && hasDigit(words[index - 1]);
        return { word, segmentIndex, isNumeric: hasDigit(word) || isNumberSuffix };
      }),
  );
  return tokens.slice(-MAX_TOKEN_COUNT);
}

/** True when a comma or an end of the query lies before the token at `index`. */
export function isSegmentBoundary(tokens: Token[], index: number): boolean {
  return tokens[index - 1]?.segmentIndex !== tokens[index]?.segmentIndex;
}

export function listSpans(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  for (let start = 0; start < tokens.length; start++) {
    for (let end = start + 1; end <= start + MAX_SPAN_LENGTH; end++) {
      spans.push({ start, end });
      if (isSegmentBoundary(tokens, end)) break;
    }
  }
  return spans;
}

export function getSpanWords(tokens: Token[], { start, end }: Span): string[] {
  return tokens.slice(start, end).map(token => token.word);
}

export function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns a key that sorts after every key that begins with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\u{10FFFF}`;
}
