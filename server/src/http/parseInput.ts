import * as yup from 'yup';
import { createFieldError, createInputError } from './httpError.ts';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/**
 * Validates a body or query string and throws a 422 that names each invalid field. Unknown fields
 * are dropped. Every field is a primitive or an array of primitives.
 */
export function parseInput<Schema extends yup.AnyObjectSchema>(
  schema: Schema,
  input: unknown = {},
): yup.InferType<Schema> {
  if (!isObject(input) || Array.isArray(input))
    throw createFieldError('body', 'Send a JSON object');

  const knownValues: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(input)) {
    if (!Object.hasOwn(schema.fields, field)) continue;
    // yup's casts throw a TypeError on some objects, such as {"toString": 1} or an array for text.
    const isList = Array.isArray(value) && schema.fields[field] instanceof yup.ArraySchema;
    if (isList ? value.some(isObject) : isObject(value)) {
      throw createFieldError(field, 'This value has the wrong type');
    }
    knownValues[field] = value;
  }

  try {
    return schema.validateSync(knownValues, { abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner) fields[path || 'body'] ??= message;
    throw createInputError(fields);
  }
}
