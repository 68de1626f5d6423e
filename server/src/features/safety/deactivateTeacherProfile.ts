import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';

/** Hides the profile. From here to the end of `transaction`, the user can publish nothing. */
export async function deactivateTeacherProfile(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  // A plain UPDATE would not wait for the FOR KEY SHARE lock that `requireTeacher` takes.
  await transaction.query(sql`SELECT FROM teacher_profiles WHERE user_id = ${userId} FOR UPDATE`);
  await transaction.query(sql`
    UPDATE teacher_profiles SET is_active = false WHERE user_id = ${userId}`);
}
