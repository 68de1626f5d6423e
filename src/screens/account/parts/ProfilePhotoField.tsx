import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { PhotoField } from '../../../components/photos/PhotoField';
import { useCurrentUser } from '../../../hooks/useSession';
import type { ProfileForm } from './useProfileForm';

interface ProfilePhotoFieldProps {
  form: ProfileForm;
  onUploadingChange: (isUploading: boolean) => void;
}

export function ProfilePhotoField({
  form,
  onUploadingChange,
}: ProfilePhotoFieldProps): ReactElement {
  const { displayName } = useCurrentUser();
  const { field, fieldState } = useController({ control: form.control, name: 'details.photoUrl' });
  return (
    <PhotoField
      variant="avatar"
      personName={displayName}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onUploadingChange={onUploadingChange}
    />
  );
}
