import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AudienceSize, Message, MessageInput } from '@unfurl/contract';
import {
  deleteMessage,
  fetchAudienceSize,
  fetchMessages,
  postMessage,
} from '../../services/messages';
import { useApi } from '../useApi';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

/** Those of the teacher's messages that the current user may read, newest first. */
export function useTeacherMessages(teacherId: string): PagedQueryResult<Message> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.messages, teacherId],
    fetchPage: ({ cursor, signal }) => fetchMessages(api, { authorId: teacherId, cursor }, signal),
  });
}

/** Counts the event's attendees, or the current user's followers when `eventId` is null. */
export function useAudienceSize(eventId: string | null): UseQueryResult<AudienceSize> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.studio, 'audienceSize', eventId],
    queryFn: ({ signal }) => fetchAudienceSize(api, eventId, signal),
    staleTime: 0,
  });
}

/** Studio shows the number of messages. */
function invalidateSentMessages(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.messages });
  void queryClient.invalidateQueries({ queryKey: queryKeys.studio });
}

export function useSendMessage(): UseMutationResult<Message, Error, MessageInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { getKey, resetKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (input: MessageInput) => postMessage(api, input, getKey(input)),
    onSuccess() {
      resetKey();
      invalidateSentMessages(queryClient);
    },
  });
}

export function useDeleteMessage(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId: string) => deleteMessage(api, messageId),
    onSuccess: () => invalidateSentMessages(queryClient),
  });
}
