import type { SignInProvider } from '@unfurl/contract';

/** Random values that bind a provider's response to the request that started it. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  issuer: string;
  subject: string;
}

export interface IdentityClaims extends Identity {
  /** Unproven, whatever the provider says about it. */
  email: string | null;
}

export interface IdentityProvider extends SignInProvider {
  buildAuthorizationUrl(redirectUrl: string, checks: AuthorizationChecks): Promise<string>;
  /**
   * `responseUrl` is the redirect URL with the provider's response as its query. Resolves to null
   * when the user declined, and rejects when the response is invalid.
   */
  verifyResponse(responseUrl: URL, checks: AuthorizationChecks): Promise<IdentityClaims | null>;
}
