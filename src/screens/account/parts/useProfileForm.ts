import { yupResolver } from '@hookform/resolvers/yup';
import { teacherProfileSchema, userPatchSchema } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';
import { showToast, type Action } from '../../../components/common';
import { showErrorToast } from '../../../components/data';
import { useDiscardConfirmation } from '../../../components/forms/useDiscardConfirmation';
import { useSaveProfile, type ProfileChanges } from '../../../hooks/data/useAccount';
import { useIsOffline } from '../../../hooks/useIsOffline';

const profileFormSchema = yup.object({
  details: userPatchSchema,
  teacherProfile: teacherProfileSchema.nullable(),
});

export type ProfileForm = UseFormReturn<ProfileChanges>;

interface ProfileFormState {
  form: ProfileForm;
  saveAction: Omit<Action, 'label'>;
  setIsUploading: (isUploading: boolean) => void;
  discardDialog: ReactElement;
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

  const submitForm = form.handleSubmit(
    changes => saveProfile.mutate(changes, { onSuccess: handleSaved, onError: showErrorToast }),
    // The invalid field may be scrolled out of view.
    () => showToast('Check the marked fields', { tone: 'danger' }),
  );

  const saveAction = {
    onPress: submitForm,
    busy: saveProfile.isPending,
    disabled: isUploading || isOffline,
  };
  return { form, saveAction, setIsUploading, discardDialog };
}
