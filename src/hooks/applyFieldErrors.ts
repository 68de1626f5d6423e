import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { RequestError } from '../services/requestError';

/**
 * Shows the `fields` of a 422 response beside the fields of `form`. `fieldNames` maps a server
 * field to a form field with another name. Returns false when no field matched, in which case the
 * caller must show `error` itself.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldNames: Record<string, Path<Values>> = {},
): boolean {
  if (!(error instanceof RequestError)) return false;
  const values = form.getValues();
  const fieldErrors = Object.entries(error.details.fields ?? {})
    .map(([field, message]) => ({ name: fieldNames[field] ?? (field as Path<Values>), message }))
    .filter(({ name }) => get(values, name) !== undefined);

  fieldErrors.forEach(({ name, message }, index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return fieldErrors.length > 0;
}
