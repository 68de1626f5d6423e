import type { EventInput, SeriesScope } from '@unfurl/contract';
import { useState } from 'react';
import { showToast } from '../../../components/common';
import { applyFieldErrors } from '../../../hooks/applyFieldErrors';
import { usePublishEvent, useSaveEvent } from '../../../hooks/data/useEventMutations';
import { FORM_FIELD_NAMES } from '../../../utils/eventForm';
import type { EventFormApi } from './useEventForm';

const SUCCESS_MESSAGES = {
  saveDraft: 'Draft saved',
  publish: 'Published. Students can book now.',
  saveChanges: 'Changes saved',
};

// After a publish request that succeeded although its response was lost.
const ALREADY_PUBLISHED_MESSAGE =
  'Already published. Your edits are saved, apart from any change to the weekly repeat.';

export type EditorAction = keyof typeof SUCCESS_MESSAGES;

interface SubmissionOptions {
  form: EventFormApi;
  eventId: string | null;
  onFieldErrors: () => void;
  onSuccess: (eventId: string) => void;
}

export interface EventSubmission {
  pendingAction: EditorAction | null;
  /** The last failure that belongs to no field. */
  error: unknown;
  clearError: () => void;
  /** A draft is always saved together with its later dates, which is the default `scope`. */
  submitEvent: (action: EditorAction, input: EventInput, scope?: SeriesScope) => Promise<void>;
}

export function useEventSubmission({
  form,
  eventId,
  onFieldErrors,
  onSuccess,
}: SubmissionOptions): EventSubmission {
  const saving = useSaveEvent(eventId);
  const publishing = usePublishEvent();
  const [pendingAction, setPendingAction] = useState<EditorAction | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function submitEvent(
    action: EditorAction,
    input: EventInput,
    scope: SeriesScope = 'following',
  ): Promise<void> {
    const submittedValues = form.getValues();
    setError(null);
    setPendingAction(action);
    try {
      const { id, status } = await saving.mutateAsync({ input, scope });
      // The draft is stored even if publishing fails, so closing the editor no longer loses it.
      form.reset(submittedValues, { keepValues: true, keepIsSubmitted: true });
      if (action === 'publish') await publishing.mutateAsync(id);
      const wasAlreadyPublished = status === 'published' && action !== 'saveChanges';
      showToast(wasAlreadyPublished ? ALREADY_PUBLISHED_MESSAGE : SUCCESS_MESSAGES[action]);
      onSuccess(id);
    } catch (requestError) {
      if (applyFieldErrors(requestError, form, FORM_FIELD_NAMES)) onFieldErrors();
      else setError(requestError);
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, error, clearError: () => setError(null), submitEvent };
}
