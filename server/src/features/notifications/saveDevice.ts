import type { DeviceRegistration } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Database } from '../../db/database.ts';

/** Moves the token to this session. Pushes that waited for its previous session are dropped. */
export function saveDevice(
  db: Database,
  sessionId: string,
  { token, platform, enabled }: DeviceRegistration,
): Promise<void> {
  return db.runTransaction(async transaction => {
    // The upsert can resolve a conflict on only one of the two unique columns.
    await transaction.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${token}, 0))`);
    await transaction.query(sql`
      DELETE FROM devices WHERE token = ${token} AND session_id <> ${sessionId}`);
    await transaction.query(sql`
      INSERT INTO devices (session_id, token, platform, enabled)
      SELECT id, ${token}, ${platform}, ${enabled} FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
      ON CONFLICT (session_id) DO UPDATE
        SET token = excluded.token, platform = excluded.platform, enabled = excluded.enabled`);
  });
}
