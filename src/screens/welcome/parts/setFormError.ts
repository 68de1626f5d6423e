import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { applyFieldErrors } from '../../../hooks/applyFieldErrors';
import { getErrorMessage } from '../../../services/requestError';

/** Sets `error` on the fields that it names, or else as the `root` error of `form`. */
export function setFormError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  if (!applyFieldErrors(error, form)) form.setError('root', { message: getErrorMessage(error) });
}
