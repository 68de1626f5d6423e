import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Booking } from '@unfurl/contract';
import { fetchBooking } from '../../services/bookings';
import { useApi } from '../useApi';
import { storeBooking } from './bookingCache';
import { queryKeys } from './queryKeys';

/** Fetches a booking every `intervalMs` for as long as the server reports it as a hold. */
export function usePolledBooking(bookingId: string, intervalMs: number): UseQueryResult<Booking> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.booking, bookingId],
    async queryFn({ signal }) {
      const booking = await fetchBooking(api, bookingId, signal);
      if (booking.status !== 'pending_payment') storeBooking(queryClient, booking);
      return booking;
    },
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'pending_payment' && intervalMs,
  });
}
