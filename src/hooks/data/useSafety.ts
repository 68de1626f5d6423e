import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { PersonSummary, ReportInput } from '@unfurl/contract';
import { blockUser, createReport, fetchBlockedUsers, unblockUser } from '../../services/safety';
import { useApi } from '../useApi';
import { updateCachedEntity } from './entityCache';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

export function useCreateReport(): UseMutationResult<void, Error, ReportInput> {
  const api = useApi();
  return useMutation({ mutationFn: (report: ReportInput) => createReport(api, report) });
}

export function useBlockedUsers(): PagedQueryResult<PersonSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.blocks,
    fetchPage: ({ cursor, signal }) => fetchBlockedUsers(api, cursor, signal),
  });
}

/** The mutation's variable is true to block `userId` and false to unblock. */
export function useSetBlocked(userId: string): UseMutationResult<void, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (blocked: boolean) => (blocked ? blockUser(api, userId) : unblockUser(api, userId)),
    onSuccess(_result, blocked) {
      updateCachedEntity(queryClient, 'teacher', userId, teacher => ({
        ...teacher,
        blocked,
        following: false,
      }));
      // A block changes Feed, every search, follows, followers and their counts.
      void queryClient.invalidateQueries();
    },
  });
}
