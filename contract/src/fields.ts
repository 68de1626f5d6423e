import * as yup from 'yup';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// With the `u` flag, the surrogate range matches only unpaired surrogates.
// eslint-disable-next-line no-control-regex
const INVALID_CHARACTER_PATTERN = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F\uD800-\uDFFF]/u;
// Zero-width characters, direction marks and blank fillers, which pasted text often carries.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u115F\u1160\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFEFF\uFFA0]/g;

interface TextOptions {
  /** The noun phrase that completes "Enter …", such as "a title". */
  noun: string;
  min?: number;
  max: number;
  /** Keeps line breaks. Otherwise each run of line breaks and tabs becomes one space. */
  multiline?: boolean;
}

/** Counts code points, as PostgreSQL's char_length does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

/** True for text without control characters or unpaired surrogates. */
export function isValidText(text: string): boolean {
  return !INVALID_CHARACTER_PATTERN.test(text);
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** True for a `YYYY-MM-DD` date that exists, in the years 2000 to 2199. */
export function isCalendarDate(text: string): boolean {
  const date = new Date(`${text}T00:00:00Z`);
  return (
    /^2[01]\d\d-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(date.getTime()) &&
    date.toISOString().startsWith(text)
  );
}

export function createTextField(options: TextOptions): yup.StringSchema {
  const { noun, min = 0, max, multiline = false } = options;
  const tooShortMessage = min > 1 ? `Enter ${noun} of at least ${min} characters` : `Enter ${noun}`;
  return yup
    .string()
    .typeError(`Enter ${noun} as text`)
    .transform((value: unknown) => {
      if (typeof value !== 'string') return value;
      // Emoji and several scripts need invisible characters, so visible text keeps them.
      if (removeInvisibleCharacters(value).trim() === '') return '';
      return (multiline ? value.replace(/\r\n?/g, '\n') : value.replace(/[\t\r\n]+/g, ' ')).trim();
    })
    .test('text', (value, { createError }) => {
      if (value == null) return true;
      if (!isValidText(value)) return createError({ message: 'Remove the unreadable characters' });
      const length = countCharacters(value);
      if (length < min) return createError({ message: tooShortMessage });
      if (length > max) return createError({ message: `Use at most ${max} characters` });
      return true;
    });
}

export function createNumberField(min: number, max: number): yup.NumberSchema {
  const message = `Enter a number from ${min} to ${max}`;
  return yup.number().typeError(message).min(min, message).max(max, message);
}

export function createIntegerField(min: number, max: number): yup.NumberSchema {
  return createNumberField(min, max).integer('Enter a whole number');
}

export function createBooleanField(): yup.BooleanSchema {
  return yup.boolean().typeError('Use true or false');
}

export function createEnumField<Value extends string>(
  values: readonly Value[],
): yup.StringSchema<Value | undefined> {
  const message = `Choose one of: ${values.join(', ')}`;
  return yup.string<Value>().typeError(message).oneOf(values, message);
}

export function createIdField(): yup.StringSchema {
  const message = 'This is not a valid id';
  return yup.string().typeError(message).lowercase().matches(UUID_PATTERN, message);
}

export function createDateField(): yup.StringSchema {
  const message = 'Enter a date such as 2027-03-16';
  return yup
    .string()
    .typeError(message)
    .test('date', message, value => value == null || isCalendarDate(value));
}

export const TIME_ZONE_MESSAGE = 'Choose a time zone such as Europe/Berlin';

/** Checks only the form of a zone name. The server checks that the zone exists. */
export function createTimeZoneField(): yup.StringSchema {
  return yup
    .string()
    .typeError(TIME_ZONE_MESSAGE)
    .matches(/^[A-Za-z][\w+\-/]{1,63}$/, TIME_ZONE_MESSAGE);
}

/** An array without duplicates. A single value counts as an array of one, as in a query string. */
export function createEnumListField<Value extends string>(
  values: readonly Value[],
): yup.ArraySchema<Value[] | undefined, yup.AnyObject> {
  const message = `Choose from: ${values.join(', ')}`;
  return yup
    .array<yup.AnyObject, Value>()
    .typeError(message)
    .transform((value: unknown) => (value == null ? value : [...new Set([value].flat())]))
    .test('values', message, list => list == null || list.every(item => values.includes(item)));
}
