import { isLiveHold, type YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { hasEventEnded, hasEventStarted } from '../../utils/eventActions';
import { StatusPill } from '../common';
import { LOW_SEAT_COUNT, SeatsLeftPill } from './SeatsLeftPill';

interface EventBadgeProps {
  event: YogaEvent;
  now: Date;
  /** Rendered for an open event that has enough seats and no booking by the viewer. */
  fallback: ReactElement;
}

/** The one status of `event` that matters most to the viewer. */
export function EventBadge({ event, now, fallback }: EventBadgeProps): ReactElement {
  const { status, myBooking, placesLeft } = event;
  if (status === 'cancelled') return <StatusPill label="Cancelled" tone="danger" />;
  if (status === 'draft') return <StatusPill label="Draft" tone="neutral" />;
  if (hasEventEnded(event, now)) return <StatusPill label="Ended" tone="neutral" />;
  if (myBooking?.status === 'confirmed') return <StatusPill label="Booked" icon="check" />;
  if (myBooking && isLiveHold(myBooking, now))
    return <StatusPill label="Awaiting payment" tone="caution" />;
  if (hasEventStarted(event, now)) return <StatusPill label="Started" tone="neutral" />;
  return placesLeft <= LOW_SEAT_COUNT ? <SeatsLeftPill seatCount={placesLeft} /> : fallback;
}
