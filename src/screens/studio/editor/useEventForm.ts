import type { EventInput } from '@unfurl/contract';
import { useForm, useFormContext, type ResolverResult, type UseFormReturn } from 'react-hook-form';
import {
  parseEventForm,
  type EventFieldName,
  type EventFormValues,
} from '../../../utils/eventForm';

export type EventFormApi = UseFormReturn<EventFormValues, unknown, EventInput>;

function resolveEventForm(values: EventFormValues): ResolverResult<EventFormValues, EventInput> {
  const result = parseEventForm(values);
  if ('input' in result) return { values: result.input, errors: {} };
  const errorEntries = Object.entries(result.errors).map(
    ([name, message]) => [name, { type: 'validate', message }] as const,
  );
  return { values: {}, errors: Object.fromEntries(errorEntries) };
}

export function useEventForm(defaultValues: EventFormValues): EventFormApi {
  // Focus would skip the fields that are not text inputs, so the editor scrolls to errors itself.
  return useForm({ defaultValues, resolver: resolveEventForm, shouldFocusError: false });
}

export function useEventFormContext(): EventFormApi {
  return useFormContext<EventFormValues, unknown, EventInput>();
}

/** Sets several fields as one edit by the teacher. */
export function setFieldValues(form: EventFormApi, values: Partial<EventFormValues>): void {
  const names = Object.keys(values) as EventFieldName[];
  const nextValues = { ...form.getValues(), ...values };
  for (const name of names) form.setValue(name, nextValues[name], { shouldDirty: true });
  form.clearErrors(names);
}
