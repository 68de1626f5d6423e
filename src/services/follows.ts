import type { PagedList, Teacher } from '@unfurl/contract';
import type { HttpClient } from './httpClient';

export function fetchFollowedTeachers(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<PagedList<Teacher>> {
  return api.get('/follows', { query: { cursor }, signal });
}

export function followTeacher(api: HttpClient, teacherId: string): Promise<void> {
  return api.post('/follows', { teacherId });
}

export function unfollowTeacher(api: HttpClient, teacherId: string): Promise<void> {
  return api.delete(`/follows/${teacherId}`);
}
