import { MAX_PHOTO_PIXELS, PHOTO_SIZES, type PhotoSize } from '@unfurl/contract';
import sharp from 'sharp';
import { createFieldError, HttpError } from '../../http/httpError.ts';

/** A file's path or its content. */
export type ImageSource = string | Buffer;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

// Each upload is read once, so libvips's operation cache would only hold memory.
sharp.cache(false);

function throwUnreadableError(): never {
  throw createFieldError('photo', 'This is not a photo that we can read. Use JPEG, PNG or WebP.');
}

export function createPhotoTooLargeError(limit: string): HttpError {
  const message = `This photo is too large. Use one of at most ${limit}.`;
  return new HttpError('too_large', message, { fields: { photo: message } });
}

// sharp writes no metadata unless asked to.
function resizeToJpeg(source: ImageSource, size: PhotoSize): Promise<Buffer> {
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_SIZES[size], PHOTO_SIZES[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Re-encodes the file upright, without metadata, at each stored size. */
export async function encodePhoto(source: ImageSource): Promise<Record<PhotoSize, Buffer>> {
  const { format, width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableError();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw createPhotoTooLargeError(`${MAX_PHOTO_PIXELS / 1e6} megapixels`);
  }

  const large = await resizeToJpeg(source, 'large').catch(throwUnreadableError);
  return {
    large,
    medium: await resizeToJpeg(large, 'medium'),
    small: await resizeToJpeg(large, 'small'),
  };
}
