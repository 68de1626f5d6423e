import type { UploadedPhoto } from '@unfurl/contract';
import type { PickedPhoto } from '../types/device';
import type { HttpClient, RequestOptions } from './httpClient';

export function uploadPhoto(
  api: HttpClient,
  photo: PickedPhoto,
  options: Pick<RequestOptions, 'idempotencyKey' | 'onUploadProgress'>,
): Promise<UploadedPhoto> {
  const form = new FormData();
  form.append('photo', photo.formPart);
  return api.post('/photos', form, options);
}
