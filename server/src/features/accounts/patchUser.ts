import type { User, UserPatch } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { resolvePhotoId } from '../photos/photoUrls.ts';
import { getUser } from './getUser.ts';

export function patchUser({ db }: Infrastructure, userId: string, patch: UserPatch): Promise<User> {
  return db.runTransaction(async transaction => {
    await transaction.query(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
    const user = { ...(await getUser(transaction, userId)), ...patch };
    const photoId = await resolvePhotoId(transaction, userId, user.photoUrl, 'photoUrl');
    // A new home position without a name must not keep the previous position's name.
    const homeName = patch.homeLat === undefined ? user.homeName : patch.homeName;

    await transaction.query(sql`
      UPDATE users SET display_name = ${user.displayName}, styles = ${user.styles},
        photo_id = ${photoId}, home_lat = ${user.homeLat}, home_lng = ${user.homeLng},
        home_name = ${user.homeLat === null ? null : homeName}
      WHERE id = ${userId}`);
    return getUser(transaction, userId);
  });
}
