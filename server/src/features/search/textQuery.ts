import sql, { type Sql } from 'sql-template-tag';

/** Folded word beginnings. A listing matches when it has a word for each of them. */
export type Phrase = string[];

/** Two equivalent conditions on the listing in scope. */
export interface TextQuery {
  /** For rows that another index has found. */
  filterCondition: Sql;
  /** For finding rows through the word index. */
  indexCondition: Sql;
}

/** Mirrors list_word_keys in the migrations. */
function listIndexKeys(phrase: Phrase): string[] {
  const stems = [...new Set(phrase.flatMap(word => word.match(/^[a-z]{3}/) ?? []))].sort();
  return [...phrase, ...stems.slice(1).map((stem, index) => `${stems[index]} ${stem}`)];
}

function formatTsQuery(keyLists: string[][], suffix: string): string {
  const quoteKey = (key: string): string => `'${key.replace(/['\\]/g, '\\$&')}'${suffix}`;
  return keyLists.map(keys => keys.map(quoteKey).join('&')).join('|');
}

/** Matches the listings that match any of `phrases`. */
export function createTextQuery(phrases: Phrase[]): TextQuery {
  return {
    filterCondition: sql`words @@ ${formatTsQuery(phrases, ':*')}::tsquery`,
    indexCondition: sql`list_word_keys(words) @@ ${formatTsQuery(phrases.map(listIndexKeys), '')}::tsquery`,
  };
}
