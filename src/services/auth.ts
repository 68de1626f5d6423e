import type { CodeChallenge, SessionGrant, SessionRequest } from '@unfurl/contract';
import type { HttpClient } from './httpClient';

export function requestSignInCode(api: HttpClient, email: string): Promise<CodeChallenge> {
  return api.post('/auth/codes', { email });
}

export function createSession(api: HttpClient, request: SessionRequest): Promise<SessionGrant> {
  return api.post('/auth/session', request);
}

export function revokeSession(api: HttpClient, token: string): Promise<void> {
  return api.delete('/auth/session', { token });
}
