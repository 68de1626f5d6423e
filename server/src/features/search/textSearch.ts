import type { PagedList, PageQuery } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import {
  COMMON_FREQUENCY,
  createTextQuery,
  type Phrase,
  type Term,
  type TextQuery,
} from './textQuery.ts';

// Keeps later pages on the corrected text, even if an exact match is published meanwhile.
const CORRECTED_CURSOR_PREFIX = '~';
const SYMBOL_PATTERN = /^[\p{P}\p{S}]$/u;

const FREQUENCY = sql`(
  SELECT count(*)::int FROM (
    SELECT FROM search_words WHERE word BETWEEN prefix AND prefix || U&'\\+10FFFF'
    ORDER BY word LIMIT ${COMMON_FREQUENCY}
  ) matching_words
)`;

function splitTerms(db: Queryable, text: string): Promise<Phrase> {
  return db.query<Term>(sql`
    SELECT DISTINCT prefix, ${FREQUENCY} AS frequency FROM unnest(split_search_words(${text})) prefix`);
}

/** Each phrase corrects one term, or omits one stray symbol, and keeps the other terms as typed. */
async function listCorrectedPhrases(db: Queryable, typedPhrase: Phrase): Promise<Phrase[]> {
  // If a term is not in the vocabulary, the typo must be in that term.
  const unknownTerms = typedPhrase.filter(term => term.frequency === 0);
  if (unknownTerms.length > 1) return [];
  const typedPrefixes = (unknownTerms.length === 1 ? unknownTerms : typedPhrase).map(
    term => term.prefix,
  );

  const corrections = await db.query<Term & { typed: string }>(sql`
    SELECT typed, prefix, ${FREQUENCY} AS frequency
    FROM unnest(${typedPrefixes}::text[]) typed, unnest(list_word_corrections(typed)) prefix`);
  const omitTerm = (prefix: string): Phrase => typedPhrase.filter(term => term.prefix !== prefix);
  return [
    ...corrections.map(({ typed, ...term }) => [term, ...omitTerm(typed)]),
    ...typedPrefixes.filter(prefix => SYMBOL_PATTERN.test(prefix)).map(omitTerm),
  ].filter(phrase => phrase.length > 0);
}

/** Runs `search` for `text` as typed and, if that finds nothing, again with one typo corrected. */
export async function searchWithCorrection<Row>(
  db: Queryable,
  text: string | undefined,
  search: (text: TextQuery | null) => Promise<Row[]>,
  { skipExactSearch = false } = {},
): Promise<{ rows: Row[]; isCorrected: boolean }> {
  if (!text) return { rows: await search(null), isCorrected: false };

  const typedPhrase = await splitTerms(db, text);
  if (!skipExactSearch && typedPhrase.length > 0 && typedPhrase.every(term => term.frequency > 0)) {
    const rows = await search(createTextQuery([typedPhrase]));
    if (rows.length > 0) return { rows, isCorrected: false };
  }

  const phrases = await listCorrectedPhrases(db, typedPhrase);
  const rows = phrases.length > 0 ? await search(createTextQuery(phrases)) : [];
  return { rows, isCorrected: true };
}

/** `searchWithCorrection` for a paged list. `search` returns up to `limit + 1` rows. */
export async function searchPage<Item>(
  db: Queryable,
  { q, cursor, limit }: PageQuery & { q?: string },
  search: (text: TextQuery | null, cursor: string | undefined) => Promise<PageRow[]>,
): Promise<JsonText<PagedList<Item>>> {
  const skipExactSearch = cursor?.startsWith(CORRECTED_CURSOR_PREFIX);
  const keysetCursor = skipExactSearch ? cursor?.slice(CORRECTED_CURSOR_PREFIX.length) : cursor;
  const { rows, isCorrected } = await searchWithCorrection(
    db,
    q,
    text => search(text, keysetCursor),
    { skipExactSearch },
  );
  if (!isCorrected) return buildPage(rows, limit);
  return buildPage(
    rows.map(row => ({ ...row, cursor: CORRECTED_CURSOR_PREFIX + row.cursor })),
    limit,
  );
}
