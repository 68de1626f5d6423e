import { yupResolver } from '@hookform/resolvers/yup';
import { teacherProfileSchema, userPatchSchema } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';
import { showToast, type Action } from '../../../components/common';
import { showErrorToast } from '../../../components/data';
import { useDiscardConfirmation } from '../../../components/forms/useDiscardConfirmation';
import { applyFieldErrors } from '../../../hooks/applyFieldErrors';
import { useSaveProfile, type ProfileChanges } from '../../../hooks/data/useAccount';
import { useIsOffline } from '../../../hooks/useIsOffline';

const profileFormSchema = yup.object({
  details: userPatchSchema,
  teacherProfile: teacherProfileSchema.nullable(),
});

/** Maps each server field to the form field that can show its error. */
const FORM_FIELD_NAMES = {
  displayName: 'details.displayName',
  photoUrl: 'details.photoUrl',
  bio: 'teacherProfile.bio',
  primaryCity: 'teacherProfile.primaryCity',
} as const;

export type ProfileForm = UseFormReturn<ProfileChanges>;

interface ProfileFormState {
  form: ProfileForm;
  saveAction: Omit<Action, 'label'>;
  setIsUploading: (isUploading: boolean) => void;
  discardDialog: ReactElement;
}

/** An invalid field may be scrolled out of view. */
function showInvalidFieldsToast(): void {
  showToast('Check the marked fields', { tone: 'danger' });
}

/** The form that Edit profile and teacher set-up share. */
export function useProfileForm(
  defaultValues: DefaultValues<ProfileChanges>,
  onSaved: () => void,
): ProfileFormState {
  const form = useForm<ProfileChanges>({ resolver: yupResolver(profileFormSchema), defaultValues });
  const saveProfile = useSaveProfile();
  const isOffline = useIsOffline();
  const [isUploading, setIsUploading] = useState(false);
  const { discardDialog, skipConfirmation } = useDiscardConfirmation(
    form.formState.isDirty || isUploading,
  );

  function handleSaved(): void {
    skipConfirmation();
    onSaved();
  }

  function handleError(error: Error): void {
    if (applyFieldErrors(error, form, FORM_FIELD_NAMES)) showInvalidFieldsToast();
    else showErrorToast(error);
  }

  const submitForm = form.handleSubmit(
    changes => saveProfile.mutate(changes, { onSuccess: handleSaved, onError: handleError }),
    showInvalidFieldsToast,
  );

  const saveAction = {
    onPress: submitForm,
    busy: saveProfile.isPending,
    disabled: isUploading || isOffline,
  };
  return { form, saveAction, setIsUploading, discardDialog };
}
