import * as yup from 'yup';
import { createEnumField, createTextField } from './fields.ts';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;

/** The longest side of each stored variant, in pixels. */
export const PHOTO_SIZES = { small: 384, medium: 1024, large: 1920 } as const;

export type PhotoSize = keyof typeof PHOTO_SIZES;

export interface UploadedPhoto {
  url: string;
}

/** A `url` from `POST /photos`. The server checks that the caller uploaded it. */
export const photoUrlField = createTextField({ noun: 'a photo address', max: 500 }).nullable();

export const photoQuerySchema = yup.object({
  size: createEnumField(Object.keys(PHOTO_SIZES) as PhotoSize[]).default('large'),
});

export function getPhotoVariantUrl(url: string, size: PhotoSize): string {
  return `${url}?size=${size}`;
}
