import type { NamedPoint, TeacherProfileInput, User } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createFieldError } from '../../http/httpError.ts';
import { getUser } from '../accounts/getUser.ts';
import { findNearestTown } from '../places/findNearestTown.ts';
import { isTownName } from '../places/isTownName.ts';

/**
 * Moves the point to its town's centre, and replaces a name that may be an address with the town's.
 * Where there is no town, the point moves to an 11 km grid and a name with a number is refused.
 */
async function snapToCityLevel(db: Queryable, { name, ...point }: NamedPoint): Promise<NamedPoint> {
  const town = await findNearestTown(db, point);
  if (town) return (await isTownName(db, name, point)) ? { ...town, name } : town;

  if (/\p{Nd}/u.test(name)) throw createFieldError('primaryCity', 'Enter only your town or city');
  return { name, lat: Math.round(point.lat * 10) / 10, lng: Math.round(point.lng * 10) / 10 };
}

/** Turns teacher mode on, or edits the profile when it is already on. */
export async function saveTeacherProfile(
  db: Queryable,
  userId: string,
  input: TeacherProfileInput,
): Promise<User> {
  const city = await snapToCityLevel(db, {
    name: input.primaryCity,
    lat: input.primaryLat,
    lng: input.primaryLng,
  });
  // The lock keeps a request that overlaps a suspension from showing the profile again.
  await db.query(sql`
    INSERT INTO teacher_profiles (user_id, bio, styles, primary_city, primary_lat, primary_lng)
    SELECT id, ${input.bio}, ${input.styles}, ${city.name}, ${city.lat}, ${city.lng}
    FROM users WHERE id = ${userId} AND suspended_at IS NULL FOR SHARE
    ON CONFLICT (user_id) DO UPDATE SET is_active = true, bio = excluded.bio,
      styles = excluded.styles, primary_city = excluded.primary_city,
      primary_lat = excluded.primary_lat, primary_lng = excluded.primary_lng`);
  return getUser(db, userId);
}
