import type { SessionGrant } from '@unfurl/contract';
import { addDays } from 'date-fns/addDays';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { HttpError } from '../../http/httpError.ts';
import type { Session, SessionLookup } from '../../http/route.ts';
import { createBatcher } from '../../utils/batcher.ts';
import { generateToken, hashToken } from '../../utils/secrets.ts';
import { getUser } from '../accounts/getUser.ts';

const SESSION_DAYS = 180;
// Use extends a session, but at most once in this many days, so lookups stay read-only.
const RENEWAL_INTERVAL_DAYS = 30;

interface SessionRow extends Session {
  tokenHash: string;
  needsRenewal: boolean;
}

/** Returns the id of the account with this proven address, creating the account if needed. */
export async function findOrCreateUser(
  { db, clock }: Infrastructure,
  email: string,
): Promise<string> {
  const user = await db.queryOne<{ id: string }>(sql`
    INSERT INTO users (email, created_at) VALUES (${email}, ${clock.now()})
    ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
    RETURNING id`);
  return user.id;
}

export async function createSession(
  { db, clock }: Infrastructure,
  userId: string,
): Promise<SessionGrant> {
  const token = generateToken();
  const insertedRows = await db.query(sql`
    INSERT INTO sessions (token_hash, user_id, expires_at)
    SELECT ${hashToken(token)}, id, ${addDays(clock.now(), SESSION_DAYS)}
    FROM users WHERE id = ${userId} AND suspended_at IS NULL FOR SHARE
    RETURNING id`);
  if (insertedRows.length === 0) {
    throw new HttpError('account_suspended', 'This account is suspended.');
  }
  return { token, user: await getUser(db, userId) };
}

export async function revokeSession(
  { db, changes }: Infrastructure,
  session: Session,
): Promise<void> {
  await db.query(sql`DELETE FROM sessions WHERE id = ${session.sessionId}`);
  changes.publish({ type: 'sessions.revoked', userId: session.userId });
}

/** Every lookup reads the database, so a revoked token fails at once on every process. */
export function createSessionLookup({ db, clock }: Infrastructure): SessionLookup {
  const findSessionRow = createBatcher(async (tokenHashes: string[]) => {
    const now = clock.now();
    const rows = await db.query<SessionRow>(sql`
      SELECT token_hash AS "tokenHash", id AS "sessionId", user_id AS "userId",
        expires_at < ${addDays(now, SESSION_DAYS - RENEWAL_INTERVAL_DAYS)} AS "needsRenewal"
      FROM sessions WHERE token_hash = ANY (${tokenHashes}) AND expires_at > ${now}`);
    const rowsByHash = new Map(rows.map(row => [row.tokenHash, row]));
    return tokenHashes.map(tokenHash => rowsByHash.get(tokenHash));
  });

  return async token => {
    const session = await findSessionRow(hashToken(token));
    if (session?.needsRenewal) {
      await db.query(sql`
        UPDATE sessions SET expires_at = ${addDays(clock.now(), SESSION_DAYS)}
        WHERE id = ${session.sessionId}`);
    }
    return session ?? null;
  };
}
