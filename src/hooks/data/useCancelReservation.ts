import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Booking } from '@unfurl/contract';
import { cancelReservation } from '../../services/bookings';
import { useApi } from '../useApi';
import { storeBooking } from './bookingCache';
import { queryKeys } from './queryKeys';

/** Cancels a confirmed booking or releases a hold. */
export function useCancelReservation(): UseMutationResult<Booking, Error, Booking> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: booking => cancelReservation(api, booking.id),
    onSuccess: booking => storeBooking(queryClient, booking),
    onError(_error, booking) {
      void queryClient.invalidateQueries({ queryKey: [...queryKeys.event, booking.eventId] });
    },
  });
}
