import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Booking, YogaEvent } from '@unfurl/contract';
import { reserveSeat } from '../../services/bookings';
import { useApi } from '../useApi';
import { storeBooking } from './bookingCache';
import { queryKeys } from './queryKeys';

/** Reserves at the price of the event as shown, so that a student never pays one they did not see. */
export function useReserveSeat(): UseMutationResult<Booking, Error, YogaEvent> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: event =>
      reserveSeat(api, event.id, {
        expectedPriceMinor: event.priceMinor,
        expectedCurrency: event.currency,
      }),
    onSuccess: booking => storeBooking(queryClient, booking),
    // A 409 means that the event has changed, and a request that timed out may have succeeded.
    onError(_error, event) {
      void queryClient.invalidateQueries({ queryKey: [...queryKeys.event, event.id] });
    },
  });
}
