import type { PagedList, PageQuery } from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';

// Keeps later pages on the corrected text, even if an exact match is published meanwhile.
const CORRECTED_CURSOR_PREFIX = '~';
const MAX_CORRECTED_WORD_COUNT = 8;
const SYMBOL_PATTERN = /^[\p{P}\p{S}]$/u;

/** Two equivalent conditions on the listing in scope. */
export interface TextQuery {
  /** For rows that another index has found. */
  filterCondition: Sql;
  /** For finding rows through the word index. */
  indexCondition: Sql;
}

type Search<Row> = (text: TextQuery | null) => Promise<Row[]>;

/** A listing matches when it has, for each position, a word that starts with one of its prefixes. */
type Phrase = string[][];

function formatTsQuery(phrases: Phrase[], suffix: string): string {
  const quotePrefix = (prefix: string): string => `'${prefix.replace(/['\\]/g, '\\$&')}'${suffix}`;
  const formatPosition = (prefixes: string[]): string => `(${prefixes.map(quotePrefix).join('|')})`;
  return phrases.map(phrase => phrase.map(formatPosition).join('&')).join('|');
}

function createTextQuery(phrases: Phrase[]): TextQuery {
  return {
    filterCondition: sql`words @@ ${formatTsQuery(phrases, ':*')}::tsquery`,
    indexCondition: sql`expand_word_prefixes(words) @@ ${formatTsQuery(phrases, '')}::tsquery`,
  };
}

async function splitWords(db: Queryable, text: string): Promise<string[]> {
  const row = await db.queryOne<{ words: string[] }>(
    sql`SELECT split_search_words(${text}) AS words`,
  );
  return [...new Set(row.words)];
}

/** Each phrase corrects one word, or omits one stray symbol, and keeps the other words as typed. */
async function listCorrectedPhrases(db: Queryable, typedPhrase: Phrase): Promise<Phrase[]> {
  if (typedPhrase.length > MAX_CORRECTED_WORD_COUNT) return [];
  const rows = await db.query<{ word: string; corrections: string[] }>(sql`
    SELECT word, list_word_corrections(word) AS corrections
    FROM unnest(${typedPhrase.flat()}::text[]) WITH ORDINALITY AS typed (word, index) ORDER BY index`);

  return rows.flatMap(({ word, corrections }, index) => {
    if (SYMBOL_PATTERN.test(word) && rows.length > 1) return [typedPhrase.toSpliced(index, 1)];
    return corrections.length > 0 ? [typedPhrase.with(index, corrections)] : [];
  });
}

/** Runs `search` for `text` as typed and, if that finds nothing, again with one typo corrected. */
export async function searchWithCorrection<Row>(
  db: Queryable,
  text: string | undefined,
  search: Search<Row>,
  { skipExactSearch = false } = {},
): Promise<{ rows: Row[]; isCorrected: boolean }> {
  if (!text) return { rows: await search(null), isCorrected: false };

  const typedPhrase = (await splitWords(db, text)).map(word => [word]);
  if (typedPhrase.length > 0 && !skipExactSearch) {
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
