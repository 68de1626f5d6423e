import { photoQuerySchema, type UploadedPhoto } from '@unfurl/contract';
import { rm } from 'node:fs/promises';
import type { ServerContext } from '../../context.ts';
import { consumeRateLimit, type RateLimit } from '../../db/rateLimits.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import {
  definePublicRoute,
  defineRoute,
  getIdempotencyKey,
  getIdParam,
  type PublicCall,
  type UserCall,
} from '../../http/route.ts';
import { definePeriodicJob, EVERY_HOUR } from '../../jobs/job.ts';
import { deleteUnusedPhotos, getPhotoJpeg, storePhoto } from './photoStore.ts';
import { receiveUpload } from './receiveUpload.ts';

const UPLOAD_LIMIT: RateLimit = { name: 'photo uploads', maxHits: 60, windowMinutes: 60 };

export function createPhotosFeature(context: ServerContext): Feature {
  async function uploadPhoto({ request, response, userId }: UserCall): Promise<UploadedPhoto> {
    await consumeRateLimit(context, UPLOAD_LIMIT, userId);
    const filePath = await receiveUpload(request, response);
    try {
      return await storePhoto(context, userId, filePath, getIdempotencyKey(request));
    } finally {
      await rm(filePath);
    }
  }

  async function sendPhoto({ request, response }: PublicCall): Promise<void> {
    const { size } = parseInput(photoQuerySchema, request.query);
    const jpeg = await getPhotoJpeg(context.db, getIdParam(request), size);
    response.set('cache-control', 'public, max-age=31536000, immutable').type('jpeg').send(jpeg);
  }

  return {
    routes: [
      defineRoute('POST /photos', uploadPhoto, { status: 201, bodyFormat: 'unparsed' }),
      definePublicRoute('GET /photos/:id', sendPhoto),
    ],
    jobs: [
      definePeriodicJob('delete_unused_photos', EVERY_HOUR, () => deleteUnusedPhotos(context)),
    ],
  };
}
