import type { PagedList, PageQuery } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { createTextQuery, type Phrase, type TextQuery } from './textQuery.ts';

// Keeps later pages on the corrected text, even if an exact match is published meanwhile.
const CORRECTED_CURSOR_PREFIX = '~';
const SYMBOL_PATTERN = /^[\p{P}\p{S}]$/u;

interface TypedWord {
  word: string;
  /** Whether any indexed word starts with `word`. */
  isKnown: boolean;
}

function splitWords(db: Queryable, text: string): Promise<TypedWord[]> {
  return db.query<TypedWord>(sql`
    SELECT DISTINCT typed AS word,
      ((SELECT min(word) FROM search_words WHERE word >= typed) ^@ typed) IS TRUE AS "isKnown"
    FROM unnest(split_search_words(${text})) typed`);
}

/** Each phrase corrects one word, or omits one stray symbol, and keeps the other words as typed. */
async function listCorrectedPhrases(db: Queryable, typedWords: TypedWord[]): Promise<Phrase[]> {
  const unknownWords = typedWords.filter(({ isKnown }) => !isKnown);
  if (unknownWords.length > 1) return [];
  const suspectWords = unknownWords.length === 1 ? unknownWords : typedWords;

  const rows = await db.query<{ word: string; corrections: string[] }>(sql`
    SELECT word, list_word_corrections(word) AS corrections
    FROM unnest(${suspectWords.map(({ word }) => word)}::text[]) word`);
  return rows.flatMap(({ word, corrections }) => {
    const otherWords = typedWords.map(typed => typed.word).filter(other => other !== word);
    if (SYMBOL_PATTERN.test(word) && otherWords.length > 0) return [otherWords];
    return corrections.map(correction => [correction, ...otherWords]);
  });
}

/** Runs `search` for `text` as typed and, if that finds nothing, again with one typo corrected. */
export async function searchWithCorrection<Row>(
  db: Queryable,
  text: string | undefined,
  search: (text: TextQuery | null) => Promise<Row[]>,
  { skipExactSearch = false } = {},
): Promise<{ rows: Row[]; isCorrected: boolean }> {
  if (!text) return { rows: await search(null), isCorrected: false };

  const typedWords = await splitWords(db, text);
  if (!skipExactSearch && typedWords.length > 0 && typedWords.every(({ isKnown }) => isKnown)) {
    const rows = await search(createTextQuery([typedWords.map(({ word }) => word)]));
    if (rows.length > 0) return { rows, isCorrected: false };
  }

  const phrases = await listCorrectedPhrases(db, typedWords);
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
