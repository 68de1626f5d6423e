import {
  formatMoney,
  parsePrice,
  type Currency,
  type EventStats,
  type YogaEvent,
} from '@unfurl/contract';
import { formatSeatsLeft } from './eventLabels';
import { formatCount } from './numbers';
import { joinParts } from './text';

const NO_ATTENDEES_MESSAGE = 'Nobody has booked, so there is no one to tell.';

/** "8 of 12 booked". */
export function formatBookedCount({ bookedCount, capacity }: YogaEvent): string {
  return `${bookedCount} of ${capacity} booked`;
}

/** "1 paying now · 3 places left", or '' for an event that is not open. */
export function formatAvailability(event: YogaEvent): string {
  if (event.status !== 'published') return '';
  const holdCount = event.capacity - event.bookedCount - event.placesLeft;
  return joinParts([holdCount > 0 && `${holdCount} paying now`, formatSeatsLeft(event.placesLeft)]);
}

function describeAttendees(attendeeCount: number): string {
  return `This affects ${formatCount(attendeeCount, 'person', 'people')}.`;
}

export function describeMoveImpact({ attendeeCount, paidBookingCount }: EventStats): string {
  if (attendeeCount === 0) return NO_ATTENDEES_MESSAGE;
  const refundClause = paidBookingCount > 0 ? ' for a full refund' : '';
  return `${describeAttendees(attendeeCount)} We send them the new details, and they can cancel${refundClause} until it starts.`;
}

export function describeCancellationImpact({
  attendeeCount,
  paidBookingCount,
}: EventStats): string {
  if (attendeeCount === 0) return NO_ATTENDEES_MESSAGE;
  const refundClause =
    paidBookingCount > 0
      ? ` and refund ${formatCount(paidBookingCount, 'payment')} in full from your payout account`
      : '';
  return `${describeAttendees(attendeeCount)} We tell them straight away${refundClause}.`;
}

/** Shows the teacher how `text` was read. */
export function describeTypedPrice(text: string, currency: Currency): string {
  const price = parsePrice(text, currency);
  if ('error' in price) return 'For one person. Enter 0 for a free event.';
  if (price.priceMinor === 0) return 'Students book for free.';
  return `Students pay ${formatMoney(price.priceMinor, currency)} when they book.`;
}
