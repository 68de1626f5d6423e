import express from 'express';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import Stripe from 'stripe';
import { adaptStripeClient } from '../../../server/adapters/stripe/index.ts';
import type { StripeSettings } from '../../../server/adapters/stripe/settings.ts';
import type { Clock } from '../../../server/src/ports/clock.ts';
import { createAccountRouter, requireAccount, type FakeAccount } from './accounts.ts';
import { createPaymentRouter, type FakeState } from './payments.ts';
import { createIdempotencyMiddleware, requireCondition, sendRefusal } from './protocol.ts';

const SETTINGS: StripeSettings = {
  secretKey: 'sk_test_fake',
  webhookSecret: 'whsec_fake',
  countries: ['DE', 'JP'],
};

/** Signs an event by Stripe's documented scheme, without the library that verifies it. */
export function signWebhook(event: object, ageSeconds = 0) {
  const body = JSON.stringify({ object: 'event', livemode: false, ...event });
  const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
  const hmac = createHmac('sha256', SETTINGS.webhookSecret).update(`${timestamp}.${body}`);
  return { body, headers: { 'stripe-signature': `t=${timestamp},v1=${hmac.digest('hex')}` } };
}

/** Serves the part of Stripe's API that the adapter uses. `provider` is the adapter, aimed at it. */
export async function startStripeFake(clock: Clock) {
  const state: FakeState = { accounts: new Map(), sessions: [], refundStatus: 'succeeded' };
  const failingEndpoints = new Set<string>();

  const httpServer = express()
    .set('query parser', 'extended')
    .use('/v1', express.urlencoded({ extended: true }))
    .use('/v2', express.json())
    .use(createIdempotencyMiddleware(), (request, _response, next) => {
      const isAuthorized = request.get('authorization') === `Bearer ${SETTINGS.secretKey}`;
      requireCondition(isAuthorized, 'Invalid API key', { status: 401 });
      const isFailing = failingEndpoints.delete(`${request.method} ${request.path}`);
      requireCondition(!isFailing, 'Scheduled failure', { status: 500, type: 'api_error' });
      next();
    })
    .use(createAccountRouter(state.accounts), createPaymentRouter(state, clock), sendRefusal)
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const client = new Stripe(SETTINGS.secretKey, {
    protocol: 'http',
    host: '127.0.0.1',
    port: (httpServer.address() as AddressInfo).port,
    maxNetworkRetries: 1,
    telemetry: false,
  });

  return {
    state,
    provider: adaptStripeClient(client, SETTINGS),
    updateAccount(accountId: string, fields: Partial<FakeAccount>) {
      Object.assign(requireAccount(state.accounts, accountId), fields);
    },
    getSession(sessionId: string) {
      const session = state.sessions.find(candidate => candidate.id === sessionId);
      requireCondition(session, `No session has id ${sessionId}`);
      return session;
    },
    /** Makes the next request to an endpoint such as `POST /v1/refunds` answer 500. */
    failNextRequest: (endpoint: string) => failingEndpoints.add(endpoint),
    stop: () => httpServer.close().closeAllConnections(),
  };
}
