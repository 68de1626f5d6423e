/** The URL scheme that opens the app, as in `unfurl://events/ID`. */
export const APP_LINK_PREFIX = 'unfurl://';

/** Every API response carries the server's clock in this header, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

export interface SignInProvider {
  id: string;
  name: string;
}

/** The response of `GET /config`, which needs no session. */
export interface ServerConfig {
  signInProviders: SignInProvider[];
  paymentsEnabled: boolean;
  termsUrl: string | null;
  privacyUrl: string | null;
  supportEmail: string | null;
}
