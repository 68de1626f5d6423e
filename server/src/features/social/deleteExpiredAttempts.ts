import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';

export async function deleteExpiredAttempts({ db, clock }: Infrastructure): Promise<void> {
  const now = clock.now();
  await db.query(sql`DELETE FROM social_attempts WHERE expires_at <= ${now}`);
  await db.query(sql`DELETE FROM unlinked_identities WHERE expires_at <= ${now}`);
}
