import type { QueryClient } from '@tanstack/react-query';
import type { Booking } from '@unfurl/contract';
import { updateCachedEntity } from './entityCache';
import { queryKeys } from './queryKeys';

/** Shows a changed booking on every copy of its event, and refetches what depends on it. */
export function storeBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData([...queryKeys.booking, booking.id], booking);
  updateCachedEntity(queryClient, 'event', booking.eventId, event => ({
    ...event,
    myBooking: booking,
  }));
  void queryClient.invalidateQueries({ queryKey: [...queryKeys.event, booking.eventId] });
  void queryClient.invalidateQueries({ queryKey: queryKeys.feed });
  void queryClient.invalidateQueries({ queryKey: queryKeys.schedule });
}
