import sql, { type Sql } from 'sql-template-tag';

/** A folded word beginning. */
export interface Term {
  prefix: string;
  /** How many vocabulary rows, one per teacher and word, start with it. At most `COMMON_FREQUENCY`. */
  frequency: number;
}

/** A listing matches a phrase when it has a word for each term. */
export type Phrase = Term[];

export const COMMON_FREQUENCY = 40;

const STEM_PATTERN = /^[a-z]{3}/;

/** Conditions on the listing in scope. */
export interface TextQuery {
  /** The exact test. */
  filterCondition: Sql;
  /** Finds every match, and a few other rows, through the word index. */
  indexCondition: Sql;
  /** True when so few teachers use the words that the word index is the fastest way to them. */
  isRare: boolean;
}

function listPrefixes(phrase: Phrase): string[] {
  return phrase.map(term => term.prefix);
}

/** Chooses among the keys of list_word_keys. A pair's list is shorter than those of its words. */
function listIndexKeys(phrase: Phrase): string[] {
  const prefixes = listPrefixes(phrase);
  const stems = [...new Set(prefixes.flatMap(prefix => prefix.match(STEM_PATTERN) ?? []))].sort();
  if (stems.length < 2) return prefixes;
  const pairs = stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`);
  return [...pairs, ...prefixes.filter(prefix => !STEM_PATTERN.test(prefix))];
}

function formatTsQuery(keyLists: string[][], suffix: string): string {
  const quoteKey = (key: string): string => `'${key.replace(/['\\]/g, '\\$&')}'${suffix}`;
  return keyLists.map(keys => keys.map(quoteKey).join('&')).join('|');
}

/** Matches the listings that match any of `phrases`. */
export function createTextQuery(phrases: Phrase[]): TextQuery {
  const frequencies = phrases.map(phrase => Math.min(...phrase.map(term => term.frequency)));
  return {
    isRare: frequencies.reduce((sum, frequency) => sum + frequency) < COMMON_FREQUENCY,
    filterCondition: sql`words @@ ${formatTsQuery(phrases.map(listPrefixes), ':*')}::tsquery`,
    indexCondition: sql`list_word_keys(words) @@ ${formatTsQuery(phrases.map(listIndexKeys), '')}::tsquery`,
  };
}
