import { MAX_PHOTO_BYTES } from '@unfurl/contract';
import type { Request, Response } from 'express';
import multer from 'multer';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { createFieldError } from '../../http/httpError.ts';
import { createPhotoTooLargeError } from './encodePhoto.ts';

const MALFORMED_MESSAGE = 'Send one photo in the multipart field "photo"';

// Uploads go to disk, so many slow uploads at once use little memory.
const parseMultipart = promisify(
  multer({
    dest: tmpdir(),
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1000 },
  }).single('photo'),
);

function throwUploadError(error: NodeJS.ErrnoException): never {
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw createPhotoTooLargeError(`${MAX_PHOTO_BYTES / 1024 ** 2} MB`);
  }
  const isDiskError = error.syscall !== undefined;
  throw isDiskError ? error : createFieldError('photo', MALFORMED_MESSAGE);
}

/** Returns the path of a temporary file that holds the upload. The caller deletes it. */
export async function receiveUpload(request: Request, response: Response): Promise<string> {
  await parseMultipart(request, response).catch(throwUploadError);
  if (!request.file) throw createFieldError('photo', MALFORMED_MESSAGE);
  return request.file.path;
}
