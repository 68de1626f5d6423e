import type { PhotoSize, UploadedPhoto } from '@unfurl/contract';
import { subHours } from 'date-fns/subHours';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import { encodePhoto, type ImageSource } from './encodePhoto.ts';

const UNUSED_PHOTO_HOURS = 24;

export async function storePhoto(
  { db, clock }: Infrastructure,
  ownerId: string,
  source: ImageSource,
  idempotencyKey: string | null,
): Promise<UploadedPhoto> {
  const variants = await encodePhoto(source);
  return db.runTransaction(async transaction => {
    const { id, url } = await transaction.queryOne<{ id: string; url: string }>(sql`
      INSERT INTO photos (owner_id, idempotency_key, created_at)
      VALUES (${ownerId}, ${idempotencyKey}, ${clock.now()})
      ON CONFLICT (owner_id, idempotency_key) DO UPDATE SET created_at = excluded.created_at
      RETURNING id, format_photo_url(id) AS url`);
    for (const [size, jpeg] of Object.entries(variants)) {
      await transaction.query(sql`
        INSERT INTO photo_variants (photo_id, size, jpeg) VALUES (${id}, ${size}, ${jpeg})
        ON CONFLICT DO NOTHING`);
    }
    return { url };
  });
}

export async function getPhotoJpeg(
  db: Queryable,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const [variant] = await db.query<{ jpeg: Buffer }>(sql`
    SELECT jpeg FROM photo_variants WHERE photo_id = ${photoId} AND size = ${size}`);
  if (!variant) throw createNotFoundError('photo');
  return variant.jpeg;
}

export async function deleteUnusedPhotos({ db, clock }: Infrastructure): Promise<void> {
  await db.query(sql`
    DELETE FROM photos WHERE id IN (
      SELECT id FROM photos photo
      WHERE created_at < ${subHours(clock.now(), UNUSED_PHOTO_HOURS)}
        AND NOT EXISTS (SELECT FROM users WHERE photo_id = photo.id)
        AND NOT EXISTS (SELECT FROM events WHERE photo_id = photo.id)
        AND NOT EXISTS (SELECT FROM messages WHERE photo_id = photo.id)
      LIMIT 2000 FOR UPDATE SKIP LOCKED
    )`);
}
