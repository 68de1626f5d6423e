import type { SocialAttempt } from '@unfurl/contract';
import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';
import type { ServerContext } from '../../context.ts';
import { createFieldError, HttpError } from '../../http/httpError.ts';
import { generateToken, hashToken } from '../../utils/secrets.ts';
import { findProvider, getCallbackUrl } from './providers.ts';

const ATTEMPT_MINUTES = 15;

export async function startAttempt(
  context: ServerContext,
  providerId: string,
): Promise<SocialAttempt> {
  const provider = findProvider(context, providerId);
  if (!provider) throw createFieldError('providerId', 'This way to sign in is not available');

  const checks = { state: generateToken(), nonce: generateToken(), codeVerifier: generateToken() };
  const authorizationUrl = await provider
    .buildAuthorizationUrl(getCallbackUrl(context, provider), checks)
    .catch((err: unknown) => {
      context.logger.warn({ err, providerId }, 'OpenID Connect discovery failed');
      throw new HttpError(
        'provider_unavailable',
        `We can’t reach ${provider.name} right now. Try again, or use your e-mail.`,
      );
    });

  const secret = generateToken();
  await context.db.query(sql`
    INSERT INTO social_attempts (secret_hash, provider_id, state, nonce, code_verifier, expires_at)
    VALUES (${hashToken(secret)}, ${providerId}, ${checks.state}, ${checks.nonce},
      ${checks.codeVerifier}, ${addMinutes(context.clock.now(), ATTEMPT_MINUTES)})`);
  return { authorizationUrl, secret };
}
