import type { Blocker, TeacherProfileInput, User } from '@unfurl/contract';
import type { HttpClient } from './httpClient';
import { hasErrorCode } from './requestError';

/** Resolves to null when the user has never turned teacher mode on. */
export async function fetchSavedTeacherProfile(
  api: HttpClient,
  signal: AbortSignal,
): Promise<TeacherProfileInput | null> {
  try {
    return await api.get('/me/teacher', { signal });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export function saveTeacherProfile(api: HttpClient, profile: TeacherProfileInput): Promise<User> {
  return api.put('/me/teacher', profile);
}

export function disableTeacherMode(api: HttpClient): Promise<User> {
  return api.delete('/me/teacher');
}

export async function fetchDeletionBlockers(
  api: HttpClient,
  signal: AbortSignal,
): Promise<Blocker[]> {
  const { blockers } = await api.get<{ blockers: Blocker[] }>('/me/deletion-blockers', { signal });
  return blockers;
}

export function deleteCurrentUser(api: HttpClient): Promise<void> {
  return api.delete('/me');
}
