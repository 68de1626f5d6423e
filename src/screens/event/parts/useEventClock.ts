import type { UseQueryResult } from '@tanstack/react-query';
import { isLiveHold, type YogaEvent } from '@unfurl/contract';
import { useEffect } from 'react';
import { useNow } from '../../../hooks/useNow';

const COUNTDOWN_INTERVAL_MS = 1_000;

/** Returns the time, updated every second during a hold. Refetches the event when that expires. */
export function useEventClock({ data: event, refetch }: UseQueryResult<YogaEvent>): Date {
  const hold = event?.myBooking?.status === 'pending_payment' ? event.myBooking : null;
  const now = useNow(hold ? COUNTDOWN_INTERVAL_MS : undefined);
  const isHoldExpired = hold !== null && !isLiveHold(hold, now);

  // The cached `placesLeft` still counts the expired hold.
  useEffect(() => {
    if (isHoldExpired) void refetch();
  }, [isHoldExpired, refetch]);

  return now;
}
