import { isUuid } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createFieldError } from '../../http/httpError.ts';

/** Returns the id of the owner's upload at `url`. Any other address is a 422 on `field`. */
export async function resolvePhotoId(
  db: Queryable,
  ownerId: string,
  url: string | null,
  field: string,
): Promise<string | null> {
  if (!url) return null;
  const photoId = url.slice(url.lastIndexOf('/') + 1);
  if (isUuid(photoId)) {
    // The lock keeps the cleanup job from deleting the photo before the caller commits.
    const [photo] = await db.query<{ id: string }>(sql`
      SELECT id FROM photos
      WHERE id = ${photoId} AND owner_id = ${ownerId} AND format_photo_url(id) = ${url}
      FOR KEY SHARE`);
    if (photo) return photo.id;
  }
  throw createFieldError(field, 'Use a photo that you uploaded');
}
