import type { UploadedPhoto } from '@unfurl/contract';
import type { PickedPhoto } from '../types/device';
import type { HttpClient, RequestOptions } from './httpClient';

export function uploadPhoto(
  api: HttpClient,
  photo: PickedPhoto,
  options: Pick<RequestOptions, 'idempotencyKey' | 'onUploadProgress'>,
): Promise<UploadedPhoto> {
  const form = new FormData();
  // React Native's FormData also takes a file reference, which the DOM's types do not declare.
  form.append('photo', photo.formPart as Blob);
  return api.post('/photos', form, options);
}
