import type { GeoPoint } from '@unfurl/contract';
import type { Queryable } from '../../db/database.ts';
import { findNameMatches } from './search/findNameMatches.ts';
import { rankNames } from './search/rankNames.ts';
import { tokenizeQuery } from './search/tokens.ts';

/** True when `text` names a town and nothing smaller, as "München" and "Portland, ME" do. */
export async function isTownName(db: Queryable, text: string, near: GeoPoint): Promise<boolean> {
  const tokens = await tokenizeQuery(db, text);
  if (tokens.some(token => token.isNumeric)) return false;
  const names = rankNames(await findNameMatches(db, tokens, near), tokens, near);
  return names.some(name => name.row.kind === 'town' && name.isExact && name.unmatchedCount === 0);
}
