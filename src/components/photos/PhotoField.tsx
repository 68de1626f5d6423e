import type { ReactElement } from 'react';
import { usePhotoUpload } from '../../hooks/data/usePhotoUpload';
import { useDevice } from '../../hooks/useDevice';
import { getErrorMessage, hasErrorCode } from '../../services/requestError';
import type { PickedPhoto } from '../../types/device';
import { Button, Field, ProgressBar, Row, showToast, Stack, Text } from '../common';
import { AddPhotoTile, AvatarPreview, WidePreview } from './PhotoPreview';

interface PhotoFieldProps {
  variant: 'avatar' | 'wide';
  /** The URL of an upload. */
  value: string | null | undefined;
  onChange: (photoUrl: string | null) => void;
  /** A form must not be submitted during an upload: `value` is still the previous photo. */
  onUploadingChange: (isUploading: boolean) => void;
  /** Supplies the initials of an avatar without a photo. */
  personName?: string;
  label?: string;
  hint?: string;
  error?: string;
}

function UploadProgress({ progress }: { progress: number }): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="detail" color="inkMuted">
        Uploading…
      </Text>
      <ProgressBar label="Photo upload" value={progress} />
    </Stack>
  );
}

export function PhotoField({
  variant,
  value = null,
  onChange,
  onUploadingChange,
  personName = '',
  label = 'Photo',
  hint,
  error,
}: PhotoFieldProps): ReactElement {
  const { photoPicker } = useDevice();
  const { upload, progress } = usePhotoUpload();
  const isPickedPhotoShown = upload.isPending || upload.data?.url === value;
  const localUri = isPickedPhotoShown ? (upload.variables?.previewUri ?? null) : null;
  const canRetry = upload.isError && !hasErrorCode(upload.error, 'invalid_input', 'too_large');

  function startUpload(photo: PickedPhoto): void {
    onUploadingChange(true);
    upload.mutate(photo, {
      onSuccess: ({ url }) => onChange(url),
      onSettled: () => onUploadingChange(false),
    });
  }

  async function choosePhoto(): Promise<void> {
    try {
      const photo = await photoPicker.pickPhoto({ cropSquare: variant === 'avatar' });
      if (photo) startUpload(photo);
    } catch {
      showToast('We couldn’t open that photo. Try another one.', { tone: 'danger' });
    }
  }

  function removePhoto(): void {
    upload.reset();
    onChange(null);
  }

  const controls = upload.isPending ? (
    <UploadProgress progress={progress} />
  ) : (
    <Row wrap>
      {canRetry && (
        <Button label="Retry upload" compact onPress={() => startUpload(upload.variables)} />
      )}
      <Button
        label={value ? 'Change photo' : 'Add photo'}
        variant="secondary"
        compact
        onPress={choosePhoto}
      />
      {value ? (
        <Button
          label="Remove"
          aria-label="Remove photo"
          variant="dangerText"
          compact
          onPress={removePhoto}
        />
      ) : null}
    </Row>
  );

  function renderContent(): ReactElement {
    if (variant === 'avatar') {
      return (
        <Row gap="lg">
          <AvatarPreview personName={personName} photoUrl={value} localUri={localUri} />
          <Stack fill>{controls}</Stack>
        </Row>
      );
    }
    if (!value && !localUri) return canRetry ? controls : <AddPhotoTile onPress={choosePhoto} />;
    return (
      <Stack gap="sm">
        <WidePreview photoUrl={value} localUri={localUri} />
        {controls}
      </Stack>
    );
  }

  return (
    <Field label={label} hint={hint} error={upload.error ? getErrorMessage(upload.error) : error}>
      {renderContent()}
    </Field>
  );
}
