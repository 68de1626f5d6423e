import {
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { PagedList, Registration, YogaEvent } from '@unfurl/contract';
import {
  fetchRegistrations,
  fetchRegistrationsCsv,
  saveCheckIn,
  type CheckIn,
} from '../../services/registrations';
import { getWallDate } from '../../utils/times';
import { useApi } from '../useApi';
import { useDevice } from '../useDevice';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

// Most classes fit in one page, so nothing more has to load at the door.
const PAGE_SIZE = 100;
const CHECK_IN_MUTATION_KEY = ['checkIn'];

function applyCheckIn(
  registrations: Registration[],
  { bookingId, checkedIn }: CheckIn,
): Registration[] {
  return registrations.map(registration =>
    registration.id === bookingId ? { ...registration, checkedIn } : registration,
  );
}

/** `registrations` is `query.data` with the check-ins that are still being saved. */
export function useRegistrations(
  eventId: string,
  searchText: string,
): { query: PagedQueryResult<Registration>; registrations: Registration[] } {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: [...queryKeys.registrations, eventId, 'list', searchText],
    fetchPage: ({ cursor, signal }) =>
      fetchRegistrations(api, eventId, { q: searchText, cursor, limit: PAGE_SIZE }, signal),
    keepPreviousItems: true,
  });
  const pendingCheckIns = useMutationState({
    filters: { mutationKey: CHECK_IN_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as CheckIn,
  });
  return { query, registrations: pendingCheckIns.reduce(applyCheckIn, query.data ?? []) };
}

export function useCheckIn(eventId: string): UseMutationResult<void, Error, CheckIn> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = [...queryKeys.registrations, eventId];
  return useMutation({
    mutationKey: CHECK_IN_MUTATION_KEY,
    // Mutations that share a scope are sent in order, so the last tap on a row wins.
    scope: { id: `checkIn:${eventId}` },
    mutationFn: checkIn => saveCheckIn(api, checkIn),
    onSuccess(_result, checkIn) {
      queryClient.setQueriesData<InfiniteData<PagedList<Registration>>>(
        { queryKey: [...queryKey, 'list'] },
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => ({ ...page, items: applyCheckIn(page.items, checkIn) })),
          },
      );
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export function useShareRegistrations(): UseMutationResult<void, Error, YogaEvent> {
  const api = useApi();
  const { sharing } = useDevice();
  return useMutation({
    async mutationFn(event) {
      await sharing.shareFile({
        fileName: `registrations-${getWallDate(event.startLocal)}.csv`,
        mimeType: 'text/csv',
        content: await fetchRegistrationsCsv(api, event.id),
      });
    },
  });
}
