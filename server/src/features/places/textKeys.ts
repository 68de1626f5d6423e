import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { NAME_ABBREVIATIONS, STREET_ABBREVIATIONS } from './abbreviations.ts';

/** Returns the folded words of one of the texts that were passed to `foldTexts`. */
export type WordLookup = (text: string) => string[];

function splitWords(foldedText: string): string[] {
  const spacedText = foldedText.replaceAll("'", '').replace(/(?<=\p{L}{3})(?=\d)/gu, ' ');
  return spacedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Folds case, accents and punctuation. Imports and queries both go through this function. */
export async function foldTexts(db: Queryable, texts: string[]): Promise<WordLookup> {
  const distinctTexts = [...new Set(texts)];
  const { foldedTexts } = await db.queryOne<{ foldedTexts: string[] }>(sql`
    SELECT coalesce(json_agg(fold_search_text(text) ORDER BY index), '[]') AS "foldedTexts"
    FROM unnest(${distinctTexts}::text[]) WITH ORDINALITY AS input(text, index)`);
  const foldedByText = new Map(distinctTexts.map((text, index) => [text, foldedTexts[index]]));
  return text => splitWords(foldedByText.get(text) ?? '');
}

/** Returns the name's key and, where it differs, its abbreviated key: `saintpaul` and `stpaul`. */
export function listNameKeys(words: string[]): string[] {
  const key = words.join('');
  const abbreviatedKey = words.map(word => NAME_ABBREVIATIONS.get(word) ?? word).join('');
  return key === abbreviatedKey ? [key] : [key, abbreviatedKey];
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
