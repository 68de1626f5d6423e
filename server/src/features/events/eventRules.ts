import { isVenueChange } from '@unfurl/contract';
import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../../context.ts';
import { createFieldError, HttpError } from '../../http/httpError.ts';
import type { ActiveTeacher } from '../teachers/requireTeacher.ts';
import type { EventDetails } from './eventDetails.ts';
import type { LockedEvent } from './eventRows.ts';
import { formatDay, type TimeDetails } from './eventTimes.ts';

export function isTimeChange(before: TimeDetails, after: TimeDetails): boolean {
  return before.startAt !== after.startAt || before.endAt !== after.endAt;
}

/** Only a draft or a published event can be edited, published or cancelled. */
export function assertEventIsOpen({ status }: LockedEvent): void {
  if (status === 'cancelled') throw new HttpError('invalid_state', 'This event is cancelled.');
  if (status === 'completed') throw new HttpError('invalid_state', 'This event has ended.');
}

export function assertFutureStart({ startAt }: TimeDetails, now: Date): void {
  if (new Date(startAt) <= now) throw createFieldError('startAt', 'Choose a start in the future');
}

export function assertCanCharge(
  context: ServerContext,
  teacher: ActiveTeacher,
  { price }: EventDetails,
): void {
  if (price.priceMinor === 0) return;
  if (!context.paymentProvider) {
    throw new HttpError(
      'payments_disabled',
      'Payments are not set up yet, so events must be free.',
    );
  }
  if (teacher.payoutStatus !== 'active') {
    throw new HttpError('payouts_required', 'Connect payouts before you charge for an event.');
  }
}

function assertBookingsStayValid(event: LockedEvent, edited: EventDetails): void {
  const { takenSeatCount, details } = event;
  if (takenSeatCount === 0) return;
  const day = formatDay(details.times.startLocal);

  if (edited.capacity < takenSeatCount) {
    throw createFieldError('capacity', `${takenSeatCount} places are already taken on ${day}`);
  }
  if (edited.price.currency !== details.price.currency) {
    throw createFieldError('currency', `The currency is fixed because ${day} has bookings`);
  }
  if (edited.price.priceMinor !== details.price.priceMinor) {
    throw createFieldError('priceMinor', `The price is fixed because ${day} has bookings`);
  }
}

export function assertPublishedEditIsAllowed(
  context: ServerContext,
  teacher: ActiveTeacher,
  event: LockedEvent,
  edited: EventDetails,
): void {
  const now = context.clock.now();
  const { times, location, price } = event.details;

  // A broken online link can still be replaced after the start.
  if (isTimeChange(times, edited.times) || isVenueChange(location, edited.location)) {
    if (new Date(times.startAt) <= now) {
      throw new HttpError('invalid_state', 'This event has started, so it cannot be moved.');
    }
    assertFutureStart(edited.times, now);
  }
  assertBookingsStayValid(event, edited);
  if (!isDeepStrictEqual(price, edited.price)) assertCanCharge(context, teacher, edited);
}
