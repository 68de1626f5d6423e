import type { User, UserPatch } from '@unfurl/contract';
import type { HttpClient } from './httpClient';

export function fetchCurrentUser(api: HttpClient, signal?: AbortSignal): Promise<User> {
  return api.get('/me', { signal });
}

export function patchCurrentUser(api: HttpClient, patch: UserPatch): Promise<User> {
  return api.patch('/me', patch);
}
