import type { GeoPoint } from '@unfurl/contract';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import { PLACE_COLUMNS, selectIsNear, type PlaceRow } from '../placeRows.ts';
import { listNameKeys } from '../textKeys.ts';
import { getPrefixUpperBound, getSpanWords, listSpans } from './tokens.ts';
import type { NameMatch, Token } from './types.ts';

const NEARBY_RADIUS_KM = 50;

// A shorter prefix matches too many names to rank, so it searches only major and nearby places.
const MIN_FULL_SEARCH_BYTES = 4;
const MIN_QUALIFIER_PREFIX_BYTES = 3;

/** Looks up every span as a whole name, and each span that ends the query as a prefix too. */
export async function findNameMatches(
  db: Queryable,
  tokens: Token[],
  near: GeoPoint | null,
): Promise<NameMatch[]> {
  const lookups = listSpans(tokens).flatMap(span =>
    listNameKeys(getSpanWords(tokens, span)).map(key => {
      const byteCount = Buffer.byteLength(key);
      const isPrefix =
        span.end === tokens.length && (span.start === 0 || byteCount >= MIN_QUALIFIER_PREFIX_BYTES);
      return {
        ...span,
        key,
        upper_bound: isPrefix ? getPrefixUpperBound(key) : null,
        is_full_search: span.start === 0 && byteCount >= MIN_FULL_SEARCH_BYTES,
      };
    }),
  );
  const nearbyPrefixMatches = near
    ? sql`UNION ALL (
        SELECT place.id, true, true FROM places place
        WHERE lookup.start = 0 AND lookup.upper_bound IS NOT NULL
          AND ${selectIsNear(near, NEARBY_RADIUS_KM)}
          AND place.name_key > lookup.key AND place.name_key < lookup.upper_bound
        ORDER BY place.population DESC LIMIT 10)`
    : empty;

  const rows = await db.query<PlaceRow & Omit<NameMatch, 'row'>>(sql`
    SELECT lookup.start, lookup.end, name.is_primary AS "isPrimaryName",
      name.is_prefix AS "isPrefix", ${PLACE_COLUMNS}
    FROM json_to_recordset(${JSON.stringify(lookups)})
      AS lookup(start integer, "end" integer, key text, upper_bound text, is_full_search boolean)
    CROSS JOIN LATERAL (
      (SELECT place_id, is_primary, false AS is_prefix FROM place_names
        WHERE name_key = lookup.key ORDER BY population DESC LIMIT 300)
      UNION ALL (
        SELECT place_id, is_primary, true FROM place_names
        WHERE lookup.is_full_search AND name_key > lookup.key AND name_key < lookup.upper_bound
        ORDER BY population::bigint * CASE WHEN is_primary THEN 100 ELSE 1 END DESC LIMIT 60)
      UNION ALL (
        SELECT place_id, true, true FROM place_names
        WHERE NOT lookup.is_full_search AND name_key > lookup.key AND name_key < lookup.upper_bound
          AND is_primary AND population >= 15000
        ORDER BY population DESC LIMIT 60)
      ${nearbyPrefixMatches}
    ) name
    CROSS JOIN LATERAL (SELECT * FROM places WHERE id = name.place_id LIMIT 1) place`);

  return rows.map(({ start, end, isPrimaryName, isPrefix, ...row }) => ({
    start,
    end,
    isPrimaryName,
    isPrefix,
    row,
  }));
}
