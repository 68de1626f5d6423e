import { isValidText } from '@unfurl/contract';
import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';
import type { ServerContext } from '../../context.ts';
import type { AuthorizationChecks, IdentityClaims } from '../../ports/identityProvider.ts';
import { generateToken, hashToken } from '../../utils/secrets.ts';
import { findProvider, getCallbackUrl } from './providers.ts';

const RETURN_CODE_MINUTES = 5;

export type CallbackResult =
  { status: 'verified'; returnCode: string } | { status: 'expired' | 'declined' | 'failed' };

interface Attempt extends AuthorizationChecks {
  secretHash: string;
}

async function consumeState(
  { db, clock }: ServerContext,
  providerId: string,
  state: string | null,
): Promise<Attempt | undefined> {
  if (!state || !isValidText(state)) return undefined;
  const [attempt] = await db.query<Omit<Attempt, 'state'>>(sql`
    UPDATE social_attempts SET state = NULL
    WHERE state = ${state} AND provider_id = ${providerId} AND expires_at > ${clock.now()}
    RETURNING secret_hash AS "secretHash", nonce, code_verifier AS "codeVerifier"`);
  return attempt && { ...attempt, state };
}

async function issueReturnCode(
  { db, clock }: ServerContext,
  attempt: Attempt,
  { issuer, subject, email }: IdentityClaims,
): Promise<string> {
  const returnCode = generateToken();
  await db.query(sql`
    UPDATE social_attempts SET return_code_hash = ${hashToken(returnCode)},
      issuer = ${issuer}, subject = ${subject}, suggested_email = lower(${email}),
      expires_at = ${addMinutes(clock.now(), RETURN_CODE_MINUTES)}
    WHERE secret_hash = ${attempt.secretHash}`);
  return returnCode;
}

/** Verifies the provider's response, whose query or form fields are `parameters`. */
export async function handleCallback(
  context: ServerContext,
  providerId: string,
  parameters: URLSearchParams,
): Promise<CallbackResult> {
  const provider = findProvider(context, providerId);
  const attempt = provider && (await consumeState(context, providerId, parameters.get('state')));
  if (!attempt) return { status: 'expired' };

  const responseUrl = new URL(`${getCallbackUrl(context, provider)}?${parameters}`);
  let claims: IdentityClaims | null;
  try {
    claims = await provider.verifyResponse(responseUrl, attempt);
  } catch (error) {
    // The error's `cause` can hold tokens and claims, so only its description is logged.
    const { message, error: oauthError } = error as Error & { error?: string };
    context.logger.warn({ providerId, reason: message, oauthError }, 'social sign-in failed');
    return { status: 'failed' };
  }
  if (!claims) return { status: 'declined' };
  return { status: 'verified', returnCode: await issueReturnCode(context, attempt, claims) };
}
