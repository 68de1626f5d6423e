import type { Place } from '@unfurl/contract';
import type { PlaceRow } from '../placeRows.ts';

/** One folded word of a query. */
export interface Token {
  word: string;
  /** The index of the comma-separated part that the word is in. */
  segmentIndex: number;
  /** Part of a house number or a postcode. */
  isNumeric: boolean;
}

/** Consecutive tokens of one segment. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A gazetteer place whose name equals, or begins with, a span of the query. */
export interface NameMatch extends Span {
  row: PlaceRow;
  isPrefix: boolean;
  isPrimaryName: boolean;
}

/** A NameMatch read as the subject of the query, with the other words as its qualifiers. */
export interface Interpretation extends NameMatch {
  /** Words that are neither the name, a qualifier nor a number. */
  unmatchedCount: number;
  /** An unmatched word follows the name with no comma between them. */
  isPartOfPhrase: boolean;
  isExact: boolean;
}

export interface PlaceMatch {
  place: Place;
  kind: PlaceRow['kind'] | 'postcode' | 'street' | 'address';
  /** False for a match that a person has to confirm, such as an incomplete name. */
  isExact: boolean;
}
