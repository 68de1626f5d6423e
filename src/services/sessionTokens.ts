import type { TokenStore } from '../types/device';
import { revokeSession } from './auth';
import type { HttpClient } from './httpClient';
import { hasErrorCode } from './requestError';

/** Marks a stored token that is kept only until the server has revoked it. */
const SIGNED_OUT_PREFIX = 'signed-out:';

interface SessionTokens {
  /** Never resolves to a token that was passed to `revokeToken`. */
  readToken(): Promise<string | null>;
  /** Null removes the stored token. */
  writeToken(token: string | null): Promise<void>;
  /** Resolves once `token` is marked as signed out, without waiting for the server. */
  revokeToken(token: string): Promise<void>;
  /** Sends each revocation that the server has not confirmed yet. */
  sendPendingRevocations(): void;
}

/** No method rejects: a failure of `tokenStore` goes to `reportFailure`. */
export function createSessionTokens(
  tokenStore: TokenStore,
  api: HttpClient,
  reportFailure: (error: Error) => null,
): SessionTokens {
  const signedOutTokens = new Set<string>();
  let storedValue: string | null = null;

  async function writeValue(value: string | null): Promise<void> {
    storedValue = value;
    const write = value === null ? tokenStore.clearToken() : tokenStore.setToken(value);
    await write.catch(reportFailure);
  }

  async function sendRevocation(token: string): Promise<void> {
    try {
      await revokeSession(api, token);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) return;
    }
    signedOutTokens.delete(token);
    // The next user may have signed in while the request was in flight.
    if (storedValue === SIGNED_OUT_PREFIX + token) await writeValue(null);
  }

  function startRevocation(token: string): void {
    signedOutTokens.add(token);
    void sendRevocation(token);
  }

  return {
    async readToken() {
      storedValue = await tokenStore.getToken().catch(reportFailure);
      if (!storedValue?.startsWith(SIGNED_OUT_PREFIX)) return storedValue;
      startRevocation(storedValue.slice(SIGNED_OUT_PREFIX.length));
      return null;
    },
    writeToken: writeValue,
    async revokeToken(token) {
      await writeValue(SIGNED_OUT_PREFIX + token);
      startRevocation(token);
    },
    sendPendingRevocations: () => signedOutTokens.forEach(token => void sendRevocation(token)),
  };
}
