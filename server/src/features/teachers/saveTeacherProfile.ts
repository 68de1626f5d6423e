import type { GeoPoint, TeacherProfileInput, User } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { getUser } from '../accounts/getUser.ts';
import { findNearestTown } from '../places/findNearestTown.ts';

/** Returns the centre of the point's town or, where there is none, a point on an 11 km grid. */
async function snapToCityLevel(db: Queryable, point: GeoPoint): Promise<GeoPoint> {
  const town = await findNearestTown(db, point);
  return town ?? { lat: Math.round(point.lat * 10) / 10, lng: Math.round(point.lng * 10) / 10 };
}

/** Turns teacher mode on, or edits the profile when it is already on. */
export async function saveTeacherProfile(
  db: Queryable,
  userId: string,
  input: TeacherProfileInput,
): Promise<User> {
  const { lat, lng } = await snapToCityLevel(db, { lat: input.primaryLat, lng: input.primaryLng });
  await db.query(sql`
    INSERT INTO teacher_profiles (user_id, bio, styles, primary_city, primary_lat, primary_lng)
    VALUES (${userId}, ${input.bio}, ${input.styles}, ${input.primaryCity}, ${lat}, ${lng})
    ON CONFLICT (user_id) DO UPDATE SET is_active = true, bio = excluded.bio,
      styles = excluded.styles, primary_city = excluded.primary_city,
      primary_lat = excluded.primary_lat, primary_lng = excluded.primary_lng`);
  return getUser(db, userId);
}
