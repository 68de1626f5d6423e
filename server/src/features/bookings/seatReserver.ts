import { HOLD_MINUTES, type Booking, type ReservationInput } from '@unfurl/contract';
import { addMinutes } from 'date-fns/addMinutes';
import sql from 'sql-template-tag';
import type { ServerContext } from '../../context.ts';
import { HttpError } from '../../http/httpError.ts';
import { createBatcher } from '../../utils/batcher.ts';
import { createViewer } from '../../views/viewer.ts';
import { openCheckout } from '../payments/openCheckout.ts';
import { translateProviderError } from '../payments/paymentContext.ts';
import { getBooking } from './getBooking.ts';

const REFUSAL_MESSAGES = {
  already_booked: 'You already have a place at this event.',
  booking_closed: 'Booking has closed for this event.',
  event_full: 'The last place has just been taken.',
  forbidden: 'You cannot book events with this teacher.',
  not_found: 'This event is not available.',
  own_event: 'You cannot book your own event.',
  payments_disabled: 'Paid events cannot be booked right now.',
  payouts_required: 'This teacher cannot take payments right now.',
  price_changed: 'The price has changed. Check it and try again.',
  unauthenticated: 'Sign in to continue.',
} as const;

export interface SeatRequest extends ReservationInput {
  studentId: string;
  idempotencyKey: string | null;
}

type SeatDecision =
  | { outcome: 'created'; booking: Booking }
  | {
      outcome: keyof typeof REFUSAL_MESSAGES;
      booking: Booking | null;
      idempotencyKey: string | null;
    };

/** Confirms a free seat, or holds a paid one and opens its payment page. Refuses by HttpError. */
export type SeatReserver = (eventId: string, request: SeatRequest) => Promise<Booking>;

/**
 * Requests for one event would only queue on its lock, so each process sends one batch at a time
 * and pays for one lock and one commit per batch.
 */
export function createSeatReserver(context: ServerContext): SeatReserver {
  const decideRequest = createBatcher((requests: SeatRequest[], eventId) => {
    const now = context.clock.now();
    return context.db.query<SeatDecision>(sql`
      SELECT outcome, (booking).idempotency_key AS "idempotencyKey",
        CASE WHEN (booking).id IS NOT NULL THEN get_booking_json(booking, ${now}) END AS booking
      FROM reserve_seats(
        ${eventId},
        ${requests.map(request => request.studentId)},
        ${requests.map(request => request.idempotencyKey)},
        ${requests.map(request => request.expectedPriceMinor)},
        ${requests.map(request => request.expectedCurrency)},
        ${now}, ${addMinutes(now, HOLD_MINUTES)}, ${context.paymentProvider !== null}
      ) WITH ORDINALITY
      ORDER BY ordinality`);
  });

  const takeSeat: SeatReserver = async (eventId, request) => {
    const decision = await decideRequest(request, eventId);
    if (decision.outcome === 'created') {
      context.changes.publish({ type: 'event.updated', eventId });
      return decision.booking;
    }

    const { outcome, booking, idempotencyKey } = decision;
    const isReplay = idempotencyKey !== null && idempotencyKey === request.idempotencyKey;
    if (booking && isReplay) return booking;
    throw new HttpError(outcome, REFUSAL_MESSAGES[outcome], booking ? { booking } : {});
  };

  return async (eventId, request) => {
    const booking = await takeSeat(eventId, request);
    if (booking.status !== 'pending_payment') return booking;
    await translateProviderError(context, openCheckout(context, booking.id));
    return getBooking(context.db, createViewer(context, request.studentId), booking.id);
  };
}
