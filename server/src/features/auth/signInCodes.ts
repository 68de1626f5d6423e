import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  type CodeChallenge,
  type SessionRequest,
} from '@unfurl/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { randomInt, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Infrastructure, ServerContext } from '../../context.ts';
import { consumeRateLimit, restoreRateLimit, type RateLimit } from '../../db/rateLimits.ts';
import { createFieldError, HttpError } from '../../http/httpError.ts';
import { composeMail } from '../../mail/composeMail.ts';
import { RecipientRejectedError, type Mail } from '../../ports/mailer.ts';
import { computeKeyedHash } from '../../utils/secrets.ts';

const MAX_ATTEMPTS_PER_CODE = 5;
const SEND_LIMIT: RateLimit = { name: 'codes sent', maxHits: 5, windowMinutes: 15 };
const FAILURE_LIMIT: RateLimit = { name: 'wrong codes', maxHits: 15, windowMinutes: 60 };
const EXPIRED_MESSAGE = 'This code no longer works. Ask for a new one.';

function hashCode({ settings }: Infrastructure, challengeId: string, code: string): Buffer {
  return computeKeyedHash(settings.secretKey, `code:${challengeId}:${code}`);
}

function composeCodeMail(to: string, code: string): Mail {
  return composeMail({
    to,
    subject: `${code} is your Unfurl code`,
    heading: 'Your sign-in code',
    blocks: [
      { code },
      `It works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
    ],
  });
}

/** Never reads `users`, so known and unknown addresses get the same response. */
export async function sendSignInCode(
  context: ServerContext,
  email: string,
): Promise<CodeChallenge> {
  await consumeRateLimit(context, SEND_LIMIT, email);

  const challengeId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = addMinutes(context.clock.now(), SIGN_IN_CODE_MINUTES);
  await context.db.query(sql`
    INSERT INTO sign_in_codes (id, email, code_hash, expires_at)
    VALUES (${challengeId}, ${email}, ${hashCode(context, challengeId, code)}, ${expiresAt})`);

  try {
    await context.mailer.send(composeCodeMail(email, code));
  } catch (err) {
    if (err instanceof RecipientRejectedError) {
      throw createFieldError('email', 'We cannot send mail to this address. Check its spelling.');
    }
    context.logger.error({ err }, 'sending a sign-in code failed');
    await restoreRateLimit(context, SEND_LIMIT, email);
    throw new HttpError('unavailable', 'We could not send your code. Try again in a moment.');
  }
  return { challengeId };
}

/** Uses up the code and returns the e-mail address that it proves. */
export async function redeemSignInCode(
  context: Infrastructure,
  { challengeId, code }: SessionRequest,
): Promise<string> {
  const { db, clock } = context;
  // Both counters rise before the comparison, so parallel guesses cannot exceed either limit.
  const [challenge] = await db.query<{ email: string }>(sql`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE id = ${challengeId} AND expires_at > ${clock.now()}
      AND attempt_count < ${MAX_ATTEMPTS_PER_CODE}
    RETURNING email`);
  if (!challenge) throw createFieldError('code', EXPIRED_MESSAGE);
  await consumeRateLimit(context, FAILURE_LIMIT, challenge.email);

  const deletedRows = await db.query(sql`
    DELETE FROM sign_in_codes
    WHERE id = ${challengeId} AND code_hash = ${hashCode(context, challengeId, code)}
    RETURNING id`);
  if (deletedRows.length === 0) {
    throw createFieldError('code', 'That code is not right. Check it and try again.');
  }
  await restoreRateLimit(context, FAILURE_LIMIT, challenge.email);
  return challenge.email;
}
