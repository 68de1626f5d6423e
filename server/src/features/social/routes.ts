import {
  identityLinkRequestSchema,
  socialAttemptRequestSchema,
  socialSessionRequestSchema,
} from '@unfurl/contract';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { sendHtmlPage } from '../../http/htmlPage.ts';
import { parseInput } from '../../http/parseInput.ts';
import { definePublicRoute, type PublicCall } from '../../http/route.ts';
import { definePeriodicJob, EVERY_HOUR } from '../../jobs/job.ts';
import { consumeSignInRateLimit } from '../auth/signInRateLimit.ts';
import { renderCallbackPage } from './callbackPage.ts';
import { deleteExpiredAttempts } from './deleteExpiredAttempts.ts';
import { handleCallback } from './handleCallback.ts';
import { linkIdentity, redeemReturnCode } from './identities.ts';
import { startAttempt } from './startAttempt.ts';

/** Keeps the single-valued fields of a query or form. OAuth allows no repeated parameter. */
function toSearchParams(fields: object = {}): URLSearchParams {
  return new URLSearchParams(
    Object.entries(fields).filter(([, value]) => typeof value === 'string'),
  );
}

export function createSocialFeature(context: ServerContext): Feature {
  async function sendCallbackPage({ request, response }: PublicCall): Promise<void> {
    const parameters = toSearchParams(request.method === 'POST' ? request.body : request.query);
    const result = await handleCallback(context, String(request.params.providerId), parameters);
    response.status(result.status === 'verified' || result.status === 'declined' ? 200 : 400);
    sendHtmlPage(response, renderCallbackPage(result));
  }

  return {
    routes: [
      definePublicRoute('POST /auth/social/attempts', async ({ request }) => {
        const { providerId } = parseInput(socialAttemptRequestSchema, request.body);
        await consumeSignInRateLimit(context, request);
        return startAttempt(context, providerId);
      }),
      definePublicRoute('GET /auth/social/:providerId/callback', sendCallbackPage),
      definePublicRoute('POST /auth/social/:providerId/callback', sendCallbackPage, {
        bodyFormat: 'form',
      }),
      definePublicRoute('POST /auth/social/session', ({ request }) =>
        redeemReturnCode(context, parseInput(socialSessionRequestSchema, request.body)),
      ),
      definePublicRoute('POST /auth/social/identities', ({ request }) =>
        linkIdentity(context, parseInput(identityLinkRequestSchema, request.body)),
      ),
    ],
    jobs: [
      definePeriodicJob('delete_expired_social_attempts', EVERY_HOUR, () =>
        deleteExpiredAttempts(context),
      ),
    ],
  };
}
