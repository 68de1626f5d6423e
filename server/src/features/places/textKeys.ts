import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { NAME_ABBREVIATIONS, STREET_ABBREVIATIONS } from './abbreviations.ts';

/** Returns the folded words of one of the texts that were passed to `foldTexts`. */
export type WordLookup = (text: string) => string[];

// A word ends before a digit that follows three letters, which splits "torstr5" but not "sw1a".
const WORD_PATTERN = /[a-z]{3,}(?=\d)|[\p{L}\p{M}\p{N}]+/gu;

function splitWords(foldedText: string): string[] {
  return foldedText.replaceAll("'", '').match(WORD_PATTERN) ?? [];
}

/** Folds case, accents and punctuation. Imports and queries both go through this function. */
export async function foldTexts(db: Queryable, texts: string[]): Promise<WordLookup> {
  const indexes = new Map<string, number>();
  for (const text of texts) {
    if (!indexes.has(text)) indexes.set(text, indexes.size);
  }
  const { foldedTexts } = await db.queryOne<{ foldedTexts: string[] }>(sql`
    SELECT to_json(ARRAY(
      SELECT fold_search_text(text)
      FROM json_array_elements_text(${JSON.stringify([...indexes.keys()])})
        WITH ORDINALITY AS input(text, index)
      ORDER BY index
    )) AS "foldedTexts"`);
  return text => splitWords(foldedTexts[indexes.get(text) ?? -1] ?? '');
}

/** Returns the name's key and, where it differs, its abbreviated key: `saintpaul` and `stpaul`. */
export function listNameKeys(words: string[]): string[] {
  const key = words.join('');
  if (!words.some(word => NAME_ABBREVIATIONS.has(word))) return [key];
  return [...new Set([key, words.map(word => NAME_ABBREVIATIONS.get(word) ?? word).join('')])];
}

/** Returns one key for "Müllerstraße", "Mueller Str." and "mullerstr". */
export function toStreetKey(words: string[]): string {
  return words
    .map(word => STREET_ABBREVIATIONS.get(word) ?? word)
    .join('')
    .replace(/stra(?:sse|at)/g, 'str')
    .replaceAll('platz', 'pl')
    .replace(/(?<=[aou])e/g, '');
}

/** Returns `22a` for "22 A" and `22-24` for "22/24". */
export function toHouseNumberKey(words: string[]): string {
  return words.join('-').replace(/-(?=\D)/g, '');
}
