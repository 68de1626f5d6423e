import type { GeoPoint } from '@unfurl/contract';
import type { TCountryCode } from 'countries-list';
import type { Queryable } from '../../../db/database.ts';
import { isCountryCode } from '../areaNames.ts';

const MAX_TEXT_LENGTH = 200;

/** A file that cannot be imported. The message tells the operator why. */
export class ImportError extends Error {}

/** A row that is left out. The message is the reason, by which skipped rows are counted. */
export class SkippedRowError extends Error {}

export interface FileFormat<Row> {
  name: string;
  hasHeader: boolean;
  /** Throws a SkippedRowError for a row that cannot be used. */
  parseRow(cells: string[]): Row;
  saveRows(db: Queryable, rows: Row[]): Promise<void>;
  /** Updates derived rows and planner statistics after the last batch. */
  finishImport(db: Queryable): Promise<unknown>;
}

function parseDegrees(text: string, label: string, limit: number): number {
  const decimal = text.replace(',', '.').replace('−', '-');
  const degrees = /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(decimal) ? Number(decimal) : NaN;
  if (Math.abs(degrees) <= limit) return degrees;
  throw new SkippedRowError(`${label} is not a number from -${limit} to ${limit}`);
}

/** Accepts a decimal point or a decimal comma. */
export function parsePoint(latitude = '', longitude = ''): GeoPoint {
  const lat = parseDegrees(latitude, 'latitude', 90);
  const lng = parseDegrees(longitude, 'longitude', 180);
  if (lat === 0 && lng === 0) throw new SkippedRowError('position is 0, 0');
  return { lat, lng };
}

export function parseOptionalText(label: string, text = ''): string {
  if (text.length <= MAX_TEXT_LENGTH) return text.replace(/\s+/g, ' ').normalize();
  throw new SkippedRowError(`${label} is longer than ${MAX_TEXT_LENGTH} characters`);
}

export function parseRequiredText(label: string, text = ''): string {
  if (text === '') throw new SkippedRowError(`${label} is empty`);
  return parseOptionalText(label, text);
}

/** Spreadsheets and data frames can write the integer 22 as 22.0. */
export function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)[.,]0{1,2}$/, '$1');
}

export function parseCountryCode(text = ''): TCountryCode {
  const code = text.toUpperCase();
  if (isCountryCode(code)) return code;
  throw new SkippedRowError('country is not an ISO 3166-1 alpha-2 code');
}
