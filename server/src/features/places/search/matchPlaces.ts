import type { GeoPoint } from '@unfurl/contract';
import type { Queryable } from '../../../db/database.ts';
import { toPlace } from '../placeRows.ts';
import { findNameMatches } from './findNameMatches.ts';
import { matchPostcodes } from './matchPostcodes.ts';
import { matchStreets } from './matchStreets.ts';
import { rankNames } from './rankNames.ts';
import { tokenizeQuery } from './tokens.ts';
import type { PlaceMatch } from './types.ts';

/** Returns everything that `text` may name, best first. A place can appear more than once. */
export async function matchPlaces(
  db: Queryable,
  text: string,
  near: GeoPoint | null,
): Promise<PlaceMatch[]> {
  const tokens = await tokenizeQuery(db, text);
  const names = rankNames(await findNameMatches(db, tokens, near), tokens, near);
  const areas = names.filter(name => name.isExact);
  const postcodes = await matchPostcodes(db, tokens, areas, near);
  const postcodeCentre = postcodes[0]?.place ?? null;
  const streets = await matchStreets(db, tokens, { areas, postcodeCentre, near });

  const places = names.map(({ row, isExact }) => ({
    place: toPlace(row),
    kind: row.kind,
    isExact,
  }));
  const isPlaceName = names[0]?.unmatchedCount === 0 && streets[0]?.kind !== 'address';
  return isPlaceName
    ? [...postcodes, ...places, ...streets]
    : [...streets, ...postcodes, ...places];
}
