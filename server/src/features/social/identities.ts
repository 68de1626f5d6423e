import type {
  IdentityLinkRequest,
  SessionGrant,
  SocialSessionRequest,
  SocialSessionResult,
} from '@unfurl/contract';
import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { createFieldError } from '../../http/httpError.ts';
import type { Identity } from '../../ports/identityProvider.ts';
import { generateToken, hashToken } from '../../utils/secrets.ts';
import { createSession, findOrCreateUser } from '../auth/sessions.ts';
import { redeemSignInCode } from '../auth/signInCodes.ts';

const LINK_TOKEN_MINUTES = 30;
const EXPIRED_MESSAGE = 'This sign-in has expired. Please start again.';

interface VerifiedAttempt extends Identity {
  suggestedEmail: string | null;
  userId: string | null;
}

/** Consumes the return code. A known identity gets a session, and a new one a link token. */
export async function redeemReturnCode(
  context: Infrastructure,
  { secret, code }: SocialSessionRequest,
): Promise<SocialSessionResult> {
  const now = context.clock.now();
  const [attempt] = await context.db.query<VerifiedAttempt>(sql`
    WITH attempt AS (
      DELETE FROM social_attempts
      WHERE secret_hash = ${hashToken(secret)} AND return_code_hash = ${hashToken(code)}
        AND expires_at > ${now}
      RETURNING issuer, subject, suggested_email
    )
    SELECT issuer, subject, suggested_email AS "suggestedEmail", user_id AS "userId"
    FROM attempt LEFT JOIN identities USING (issuer, subject)`);
  if (!attempt) throw createFieldError('code', EXPIRED_MESSAGE);
  if (attempt.userId) return createSession(context, attempt.userId);

  const linkToken = generateToken();
  await context.db.query(sql`
    INSERT INTO unlinked_identities (link_token_hash, issuer, subject, expires_at)
    VALUES (${hashToken(linkToken)}, ${attempt.issuer}, ${attempt.subject},
      ${addMinutes(now, LINK_TOKEN_MINUTES)})`);
  return { linkToken, suggestedEmail: attempt.suggestedEmail };
}

/** Links a new identity to the account whose address the e-mail code proves, and signs in. */
export async function linkIdentity(
  context: Infrastructure,
  { linkToken, ...sessionRequest }: IdentityLinkRequest,
): Promise<SessionGrant> {
  const { db, clock } = context;
  const matchesToken = sql`link_token_hash = ${hashToken(linkToken)} AND expires_at > ${clock.now()}`;
  // The token is checked first and consumed last, so that neither failure wastes the other proof.
  const [identity] = await db.query(sql`SELECT FROM unlinked_identities WHERE ${matchesToken}`);
  if (!identity) throw createFieldError('linkToken', EXPIRED_MESSAGE);

  const userId = await findOrCreateUser(context, await redeemSignInCode(context, sessionRequest));
  await db.query(sql`
    WITH consumed AS (DELETE FROM unlinked_identities WHERE ${matchesToken} RETURNING issuer, subject)
    INSERT INTO identities (issuer, subject, user_id) SELECT issuer, subject, ${userId} FROM consumed
    ON CONFLICT DO NOTHING`);
  return createSession(context, userId);
}
