import type { GeoPoint } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import { findNearestSettlement, findNearestTown } from '../findNearestTown.ts';
import { toPlace } from '../placeRows.ts';
import { formatPostalTown } from './addressLabels.ts';
import { isInArea } from './areas.ts';
import { computeProximityBonus } from './rankNames.ts';
import { getSpanWords, listSpans } from './tokens.ts';
import type { PlaceMatch, Interpretation, Token } from './types.ts';

interface PostcodeRow extends GeoPoint {
  code: string;
  countryCode: string;
  /** Null when the code covers several places. */
  placeName: string | null;
  endsQuery: boolean;
}

function findPostcodes(db: Queryable, tokens: Token[]): Promise<PostcodeRow[]> {
  const lookups = listSpans(tokens)
    .filter(({ start, end }) => end - start <= 2 && tokens[start]?.isNumeric)
    .map(span => ({
      key: getSpanWords(tokens, span).join(''),
      ends_query: tokens.slice(span.end).every(token => token.isNumeric),
    }));
  return db.query<PostcodeRow>(sql`
    SELECT postcode.*, lookup.ends_query AS "endsQuery"
    FROM json_to_recordset(${JSON.stringify(lookups)}) AS lookup(key text, ends_query boolean)
    CROSS JOIN LATERAL (
      SELECT min(code) AS code, country_code AS "countryCode", avg(lat) AS lat, avg(lng) AS lng,
        CASE WHEN count(*) = 1 THEN min(place_name) END AS "placeName"
      FROM postcodes WHERE code_key = lookup.key GROUP BY country_code
    ) postcode
    ORDER BY length(postcode.code) DESC, postcode."countryCode" LIMIT 30`);
}

/**
 * A number counts as a postcode when it lies in one of `areas` or, if the query names no area,
 * when it ends the query. Any other number may be a house number.
 */
export async function matchPostcodes(
  db: Queryable,
  tokens: Token[],
  areas: Interpretation[],
  near: GeoPoint | null,
): Promise<PlaceMatch[]> {
  if (!tokens.some(token => token.isNumeric)) return [];

  const matches: PlaceMatch[] = [];
  for (const { code, countryCode, placeName, endsQuery, ...point } of await findPostcodes(
    db,
    tokens,
  )) {
    const settlement = await findNearestSettlement(db, point, countryCode);
    if (!settlement) continue;
    const row = { ...settlement, ...point };
    const isPostcode = areas.length > 0 ? areas.some(area => isInArea(row, area.row)) : endsQuery;
    if (!isPostcode) continue;

    const townName = placeName ?? ((await findNearestTown(db, point)) ?? settlement).name;
    const name = formatPostalTown(countryCode, code, townName);
    const place = { ...toPlace(row), name, precision: 'postcode' } as const;
    matches.push({ place, kind: 'postcode', isExact: true });
  }
  return matches.sort(
    (first, second) =>
      computeProximityBonus(second.place, near) - computeProximityBonus(first.place, near),
  );
}
