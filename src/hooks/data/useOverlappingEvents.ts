import { useQuery } from '@tanstack/react-query';
import type { YogaEvent } from '@unfurl/contract';
import { fetchOverlappingEvents } from '../../services/bookings';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';

/** The events in the user's schedule that overlap this one. It is empty until they have loaded. */
export function useOverlappingEvents(eventId: string): YogaEvent[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...queryKeys.event, eventId, 'overlaps'],
    queryFn: ({ signal }) => fetchOverlappingEvents(api, eventId, signal),
    gcTime: 0,
  });
  return data?.items ?? [];
}
