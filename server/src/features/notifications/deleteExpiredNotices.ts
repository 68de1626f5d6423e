import { subDays } from 'date-fns/subDays';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';

const PUSH_RETENTION_DAYS = 7;
// Outlasts the longest weekly series, whose later dates must not be announced again.
const KEY_RETENTION_DAYS = 400;

export async function deleteExpiredNotices({ db, clock }: Infrastructure): Promise<void> {
  const now = clock.now();
  await db.query(sql`DELETE FROM pushes WHERE created_at < ${subDays(now, PUSH_RETENTION_DAYS)}`);
  await db.query(sql`
    DELETE FROM enqueued_notices WHERE created_at < ${subDays(now, KEY_RETENTION_DAYS)}`);
}
