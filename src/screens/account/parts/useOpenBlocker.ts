import type { Blocker, BlockerKind } from '@unfurl/contract';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

const ROUTE_NAMES: Record<BlockerKind, 'Event' | 'ManageEvent' | 'Registrations'> = {
  paid_booking: 'Event',
  live_hold: 'Event',
  incoming_refund: 'Event',
  outgoing_refund: 'Registrations',
  published_event: 'ManageEvent',
};

/** Returns a function that opens the screen on which a blocker can be cleared. */
export function useOpenBlocker(): (blocker: Blocker) => void {
  const navigation = useStackNavigation();
  return ({ kind, eventId }) => navigation.navigate(ROUTE_NAMES[kind], { eventId });
}
