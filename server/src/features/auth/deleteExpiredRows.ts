import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';

export async function deleteExpiredRows({ db, clock }: Infrastructure): Promise<void> {
  const now = clock.now();
  await db.query(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
  await db.query(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
  await db.query(sql`DELETE FROM rate_limits WHERE expires_at <= ${now}`);
}
