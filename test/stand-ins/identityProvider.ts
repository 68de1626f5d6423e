import express from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import Provider from 'oidc-provider';

const CLIENT_SECRET = 'test-client-secret';
const TEAM_ID = 'TEAM123456';

const LOGIN_PAGE = `<!doctype html><title>Test provider</title><link rel="icon" href="data:,">
<form method="post">
  <label>Subject <input name="subject"></label>
  <label>Claimed e-mail <input name="email"></label>
  <button>Sign in</button>
  <button name="decline" value="true">Decline</button>
</form>`;

async function finishInteraction(provider, request, response) {
  const { subject: accountId, decline } = request.body;
  if (decline) return provider.interactionFinished(request, response, { error: 'access_denied' });

  const { params } = await provider.interactionDetails(request, response);
  const grant = new provider.Grant({ accountId, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  const result = { login: { accountId }, consent: { grantId: await grant.save() } };
  return provider.interactionFinished(request, response, result);
}

/**
 * Starts oidc-provider with two clients. `google` has a shared secret. `apple` has Apple's
 * conventions: a form_post response and a client secret that is an ES256 JWT.
 */
export async function startIdentityProvider() {
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuer = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const tokenKeys = await generateKeyPair('RS256', { extractable: true });
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const emailsBySubject = new Map();

  function isValidSecret(clientId, secret) {
    if (clientId === 'google') return secret === CLIENT_SECRET;
    const claims = {
      issuer: TEAM_ID,
      subject: clientId,
      audience: issuer,
      requiredClaims: ['exp'],
    };
    return jwtVerify(secret, clientKeys.publicKey, claims).then(Boolean, () => false);
  }

  /** Until this is called with Unfurl's address, every request gets a 404. */
  async function registerServer(serverUrl) {
    const provider = new Provider(issuer, {
      clients: ['apple', 'google'].map(id => ({
        client_id: id,
        client_secret: CLIENT_SECRET,
        redirect_uris: [`${serverUrl}/auth/social/${id}/callback`],
        token_endpoint_auth_method: 'client_secret_post',
      })),
      jwks: { keys: [await exportJWK(tokenKeys.privateKey)] },
      claims: { email: ['email', 'email_verified'] },
      features: { devInteractions: { enabled: false } },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_context, sub) => ({
        accountId: sub,
        claims: () => ({ sub, email: emailsBySubject.get(sub), email_verified: true }),
      }),
    });
    provider.Client.prototype.compareClientSecret = function (secret) {
      return isValidSecret(this.clientId, secret);
    };

    app.get('/interaction/:id', (_request, response) => response.send(LOGIN_PAGE));
    app.post('/interaction/:id', express.urlencoded(), (request, response) => {
      emailsBySubject.set(request.body.subject, request.body.email);
      return finishInteraction(provider, request, response);
    });
    app.use(provider.callback());
  }

  return {
    environment: {
      SIGN_IN_PROVIDERS: 'apple,google',
      SIGN_IN_APPLE_ISSUER: issuer,
      SIGN_IN_APPLE_CLIENT_ID: 'apple',
      SIGN_IN_APPLE_PRIVATE_KEY: await exportPKCS8(clientKeys.privateKey),
      SIGN_IN_APPLE_KEY_ID: 'KEY1234567',
      SIGN_IN_APPLE_TEAM_ID: TEAM_ID,
      SIGN_IN_APPLE_RESPONSE_MODE: 'form_post',
      SIGN_IN_GOOGLE_ISSUER: issuer,
      SIGN_IN_GOOGLE_CLIENT_ID: 'google',
      SIGN_IN_GOOGLE_CLIENT_SECRET: CLIENT_SECRET,
    },
    registerServer,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
