import type { GeoPoint } from '@unfurl/contract';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../../db/database.ts';
import { STREET_TYPES } from '../abbreviations.ts';
import { selectSquaredDistance } from '../placeRows.ts';
import { toHouseNumberKey, toStreetKey } from '../textKeys.ts';
import { getPrefixUpperBound, getSpanWords, isSegmentBoundary, listSpans } from './tokens.ts';
import type { Span, Token } from './types.ts';

const MIN_PREFIX_LENGTH = 6;

/** A street that a span names, positioned at the typed house number or the closest one. */
export interface StreetRow extends Span, GeoPoint {
  name: string;
  city: string;
  postcode: string;
  areaWords: string[];
  /** Null when the query has no house number that exists on this street. */
  number: string | null;
  isPrefix: boolean;
  hasTypedPostcode: boolean;
  hasTypedCity: boolean;
}

function listNumericSpans(tokens: Token[]): Span[] {
  return listSpans(tokens).filter(({ start, end }) =>
    tokens.slice(start, end).every(token => token.isNumeric),
  );
}

/** Lists the numbers adjacent to `street`, most likely first: "22 a" precedes "22". */
function listHouseNumberKeys(tokens: Token[], numericSpans: Span[], street: Span): string[] {
  const before = numericSpans.filter(span => span.end === street.start);
  const after = numericSpans.filter(span => span.start === street.end).reverse();
  const inSameSegment = [
    ...(isSegmentBoundary(tokens, street.start) ? [] : before),
    ...(isSegmentBoundary(tokens, street.end) ? [] : after),
  ];
  const spans = inSameSegment.length > 0 ? inSameSegment : [...before, ...after];
  return spans.map(span => toHouseNumberKey(getSpanWords(tokens, span)));
}

function listLookups(tokens: Token[]): object[] {
  const numericSpans = listNumericSpans(tokens);
  return listSpans(tokens).flatMap(span => {
    const words = getSpanWords(tokens, span);
    const text = words.join('');
    if (STREET_TYPES.has(text) || /^\d*.$/.test(text)) return [];

    const key = toStreetKey(words);
    const isPrefix = span.end === tokens.length && key.length >= MIN_PREFIX_LENGTH;
    return {
      ...span,
      key,
      upper_bound: isPrefix ? getPrefixUpperBound(key) : key,
      number_keys: listHouseNumberKeys(tokens, numericSpans, span),
    };
  });
}

/** Finds streets for every span, preferring a typed postcode or city, then those near `centre`. */
export function findStreets(
  db: Queryable,
  tokens: Token[],
  centre: GeoPoint | null,
): Promise<StreetRow[]> {
  const postcodeKeys = listSpans(tokens)
    .filter(({ start }) => tokens[start]?.isNumeric)
    .map(span => getSpanWords(tokens, span).join(''));
  const words = tokens.map(token => token.word);
  const distanceOrder = centre ? sql`${selectSquaredDistance('streets', centre)},` : empty;

  return db.query<StreetRow>(sql`
    SELECT lookup.start, lookup.end, street.name, street.city, street.postcode,
      street.area_words AS "areaWords", street.name_key <> lookup.key AS "isPrefix",
      street.has_typed_postcode AS "hasTypedPostcode", street.has_typed_city AS "hasTypedCity",
      address.lat, address.lng,
      CASE WHEN address.number_key = ANY (lookup.number_keys) THEN address.number END AS number
    FROM json_to_recordset(${JSON.stringify(listLookups(tokens))})
      AS lookup(start integer, "end" integer, key text, upper_bound text, number_keys text[])
    CROSS JOIN LATERAL (
      SELECT *, postcode_key = ANY (${postcodeKeys}::text[]) AS has_typed_postcode,
        (area_words[1] = ANY (${words}::text[])) IS TRUE AS has_typed_city
      FROM streets
      WHERE name_key BETWEEN lookup.key AND lookup.upper_bound
      ORDER BY has_typed_postcode DESC, has_typed_city DESC, ${distanceOrder} id
      LIMIT 20
    ) street
    CROSS JOIN LATERAL (
      SELECT * FROM addresses WHERE street_id = street.id
      ORDER BY array_position(lookup.number_keys, number_key),
        abs(parse_house_number(number_key) - coalesce(
          parse_house_number(nullif(lookup.number_keys[1], street.postcode_key)),
          avg(parse_house_number(number_key)) OVER ())),
        number_key
      LIMIT 1
    ) address`);
}
