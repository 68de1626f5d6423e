import type { GeoPoint, PayoutStatus } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { HttpError } from '../../http/httpError.ts';

export interface ActiveTeacher {
  id: string;
  primaryPoint: GeoPoint;
  payoutAccountId: string | null;
  payoutStatus: PayoutStatus;
}

/**
 * Throws a 403 unless the user has teacher mode on. In a transaction, the row lock delays turning
 * teacher mode off and deleting the account until the commit.
 */
export async function requireTeacher(db: Queryable, userId: string): Promise<ActiveTeacher> {
  const [teacher] = await db.query<ActiveTeacher>(sql`
    SELECT user_id AS id, json_build_object('lat', primary_lat, 'lng', primary_lng) AS "primaryPoint",
      payout_account_id AS "payoutAccountId", payout_status AS "payoutStatus"
    FROM teacher_profiles WHERE user_id = ${userId} AND is_active FOR KEY SHARE`);
  if (!teacher) throw new HttpError('teacher_mode_required', 'Turn on teacher mode to do this.');
  return teacher;
}
