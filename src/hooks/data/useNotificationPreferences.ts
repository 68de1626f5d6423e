import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { NotificationKind, NotificationPreferences } from '@unfurl/contract';
import {
  fetchNotificationPreferences,
  patchNotificationPreferences,
} from '../../services/notifications';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';

const QUERY_KEY = [...queryKeys.preferences, 'notifications'];

interface PreferenceChange {
  kind: NotificationKind;
  isEnabled: boolean;
}

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => fetchNotificationPreferences(api, signal),
  });
}

/** Updates the cached preference at once, and reverts it when the request fails. */
export function useSetNotificationPreference(): UseMutationResult<
  unknown,
  Error,
  PreferenceChange
> {
  const api = useApi();
  const queryClient = useQueryClient();

  function setCachedPreference({ kind, isEnabled }: PreferenceChange): void {
    queryClient.setQueryData<NotificationPreferences>(
      QUERY_KEY,
      preferences => preferences && { ...preferences, [kind]: isEnabled },
    );
  }

  return useMutation({
    // Requests in one scope run in order, so the last press wins.
    scope: { id: 'notificationPreferences' },
    mutationFn: ({ kind, isEnabled }: PreferenceChange) =>
      patchNotificationPreferences(api, { [kind]: isEnabled }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      setCachedPreference(change);
    },
    onError: (_error, { kind, isEnabled }) => setCachedPreference({ kind, isEnabled: !isEnabled }),
  });
}
