import {
  SOCIAL_RETURN_LINK_PREFIX,
  type IdentityLinkRequest,
  type SessionGrant,
  type SignInProvider,
  type SocialAttempt,
  type SocialSessionResult,
} from '@unfurl/contract';
import type { Device } from '../types/device';
import type { HttpClient } from './httpClient';

/** The attempt is stored because the system may end the app while the browser is in front. */
const ATTEMPT_KEY = 'session/socialAttempt';

interface StoredAttempt {
  secret: string;
  providerName: string;
}

export async function startSocialSignIn(
  api: HttpClient,
  device: Device,
  provider: SignInProvider,
): Promise<void> {
  const { authorizationUrl, secret } = await api.post<SocialAttempt>('/auth/social/attempts', {
    providerId: provider.id,
  });
  const attempt: StoredAttempt = { secret, providerName: provider.name };
  await device.storage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  await device.links.openUrl(authorizationUrl);
}

/** Returns null when `url` is not the link that ends a social sign-in. */
export function parseReturnCode(url: string | null): string | null {
  if (!url?.startsWith(SOCIAL_RETURN_LINK_PREFIX)) return null;
  return url.slice(SOCIAL_RETURN_LINK_PREFIX.length);
}

/** Resolves to null when no attempt is open, as when the same link is delivered twice. */
export async function finishSocialSignIn(
  api: HttpClient,
  { storage }: Device,
  code: string,
): Promise<{ result: SocialSessionResult; providerName: string } | null> {
  const json = await storage.getItem(ATTEMPT_KEY);
  if (json === null) return null;
  await storage.removeItem(ATTEMPT_KEY);
  const { secret, providerName } = JSON.parse(json) as StoredAttempt;
  return { result: await api.post('/auth/social/session', { secret, code }), providerName };
}

export function linkIdentity(api: HttpClient, request: IdentityLinkRequest): Promise<SessionGrant> {
  return api.post('/auth/social/identities', request);
}
