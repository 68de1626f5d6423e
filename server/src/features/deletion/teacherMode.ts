import type { TeacherProfileInput, User } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Database, Queryable } from '../../db/database.ts';
import { createNotFoundError, HttpError } from '../../http/httpError.ts';
import type { Viewer } from '../../views/viewer.ts';
import { getUser } from '../accounts/getUser.ts';
import { deactivateTeacherProfile } from '../safety/deactivateTeacherProfile.ts';
import { listTeacherModeBlockers } from './blockers.ts';

/** Hides the profile, and keeps it with its followers, drafts and payout account. */
export function disableTeacherMode(db: Database, viewer: Viewer): Promise<User> {
  return db.runTransaction(async transaction => {
    await deactivateTeacherProfile(transaction, viewer.userId);
    const blockers = await listTeacherModeBlockers(transaction, viewer);
    if (blockers.length > 0) {
      const message = 'Teacher mode stays on while you have published events or open refunds.';
      throw new HttpError('teacher_mode_blocked', message, { blockers });
    }
    return getUser(transaction, viewer.userId);
  });
}

/** Returns the last saved profile, also while teacher mode is off. */
export async function getSavedTeacherProfile(
  db: Queryable,
  userId: string,
): Promise<TeacherProfileInput> {
  const [profile] = await db.query<TeacherProfileInput>(sql`
    SELECT bio, styles, primary_city AS "primaryCity", primary_lat AS "primaryLat",
      primary_lng AS "primaryLng"
    FROM teacher_profiles WHERE user_id = ${userId}`);
  if (!profile) throw createNotFoundError('teacher profile');
  return profile;
}
