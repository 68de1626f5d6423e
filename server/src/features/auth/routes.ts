import { codeRequestSchema, sessionRequestSchema } from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { parseInput } from '../../http/parseInput.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { definePeriodicJob, EVERY_HOUR } from '../../jobs/job.ts';
import { deleteExpiredRows } from './deleteExpiredRows.ts';
import { createSession, findOrCreateUser, revokeSession } from './sessions.ts';
import { redeemSignInCode, sendSignInCode } from './signInCodes.ts';
import { consumeSignInRateLimit } from './signInRateLimit.ts';

export function createAuthFeature(context: ServerContext): Feature {
  return {
    routes: [
      definePublicRoute('POST /auth/codes', async ({ request }) => {
        const { email } = parseInput(codeRequestSchema, request.body);
        await consumeSignInRateLimit(context, request);
        return sendSignInCode(context, email);
      }),
      definePublicRoute('POST /auth/session', async ({ request }) => {
        const email = await redeemSignInCode(
          context,
          parseInput(sessionRequestSchema, request.body),
        );
        return createSession(context, await findOrCreateUser(context, email));
      }),
      defineRoute('DELETE /auth/session', ({ sessionId, userId }) =>
        revokeSession(context, { sessionId, userId }),
      ),
    ],
    jobs: [
      definePeriodicJob('delete_expired_auth_rows', EVERY_HOUR, () => deleteExpiredRows(context)),
    ],
  };
}
