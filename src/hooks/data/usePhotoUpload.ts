import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UploadedPhoto } from '@unfurl/contract';
import { useState } from 'react';
import { uploadPhoto } from '../../services/photos';
import type { PickedPhoto } from '../../types/device';
import { useApi } from '../useApi';
import { useIdempotencyKey } from '../useIdempotencyKey';

interface PhotoUpload {
  upload: UseMutationResult<UploadedPhoto, Error, PickedPhoto>;
  /** The uploaded fraction, from 0 to 1. */
  progress: number;
}

export function usePhotoUpload(): PhotoUpload {
  const api = useApi();
  const { getKey, resetKey } = useIdempotencyKey();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: (photo: PickedPhoto) =>
      uploadPhoto(api, photo, {
        idempotencyKey: getKey(photo.previewUri),
        onUploadProgress: setProgress,
      }),
    onMutate: () => setProgress(0),
    onSuccess: resetKey,
  });
  return { upload, progress };
}
