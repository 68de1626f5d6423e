import type { PagedList, PersonSummary, ReportInput } from '@unfurl/contract';
import type { HttpClient } from './httpClient';

export function createReport(api: HttpClient, report: ReportInput): Promise<void> {
  return api.post('/reports', report);
}

export function fetchBlockedUsers(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<PagedList<PersonSummary>> {
  return api.get('/blocks', { query: { cursor }, signal });
}

export function blockUser(api: HttpClient, userId: string): Promise<void> {
  return api.post('/blocks', { userId });
}

export function unblockUser(api: HttpClient, userId: string): Promise<void> {
  return api.delete(`/blocks/${userId}`);
}
