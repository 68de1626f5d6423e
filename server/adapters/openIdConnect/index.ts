import * as openid from 'openid-client';
import type { IdentityClaims, IdentityProvider } from '../../src/ports/identityProvider.ts';
import type { Environment } from '../../src/settings.ts';
import { createClientAuthentication } from './clientAuthentication.ts';
import { readProviderSettings, type ProviderSettings } from './providerSettings.ts';

// Shorter than the app's 15 s request timeout.
const REQUEST_TIMEOUT_SECONDS = 10;

// The second is Apple's name for the first.
const DECLINED_ERRORS = ['access_denied', 'user_cancelled_authorize'];

type TokenResponse = openid.TokenEndpointResponse & openid.TokenEndpointResponseHelpers;

function discoverConfiguration(settings: ProviderSettings): Promise<openid.Configuration> {
  const { issuer, clientId } = settings;
  // Without non-repudiation checks, openid-client does not verify the ID token's signature.
  const execute = [openid.enableNonRepudiationChecks];
  if (issuer.protocol === 'http:') execute.push(openid.allowInsecureRequests);
  return openid.discovery(issuer, clientId, undefined, createClientAuthentication(settings), {
    execute,
    timeout: REQUEST_TIMEOUT_SECONDS,
  });
}

async function readClaims(
  configuration: openid.Configuration,
  tokens: TokenResponse,
): Promise<IdentityClaims> {
  const idToken = tokens.claims();
  if (!idToken) throw new Error('The token response has no id_token.');
  const needsUserInfo = !idToken.email && configuration.serverMetadata().userinfo_endpoint;
  const { email } = needsUserInfo
    ? await openid.fetchUserInfo(configuration, tokens.access_token, idToken.sub)
    : idToken;
  return {
    issuer: idToken.iss,
    subject: idToken.sub,
    email: typeof email === 'string' ? email : null,
  };
}

function createProvider(settings: ProviderSettings): IdentityProvider {
  let cachedConfiguration: openid.Configuration | undefined;

  // Discovery waits for the first sign-in, so a provider's outage cannot stop the server's start.
  async function getConfiguration(): Promise<openid.Configuration> {
    cachedConfiguration ??= await discoverConfiguration(settings);
    return cachedConfiguration;
  }

  return {
    id: settings.id,
    name: settings.name,

    async buildAuthorizationUrl(redirectUrl, { state, nonce, codeVerifier }) {
      const url = openid.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: redirectUrl,
        scope: settings.scopes,
        response_mode: settings.responseMode,
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
      return url.href;
    },

    async verifyResponse(responseUrl, { state, nonce, codeVerifier }) {
      if (DECLINED_ERRORS.includes(responseUrl.searchParams.get('error') ?? '')) return null;
      const configuration = await getConfiguration();
      const tokens = await openid.authorizationCodeGrant(configuration, responseUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      return readClaims(configuration, tokens);
    },
  };
}

export function createIdentityProviders(environment: Environment): IdentityProvider[] {
  return readProviderSettings(environment).map(createProvider);
}
