import * as yup from 'yup';
import { CURRENCY_CODES, MAX_PRICE_MINOR, type Currency } from './currencies.ts';
import type { EventSnapshot } from './events.ts';
import { createEnumField, createIntegerField } from './fields.ts';
import type { PersonSummary } from './users.ts';

export const HOLD_MINUTES = 15;
export const CANCELLATION_NOTICE_HOURS = 24;

export const PAYMENT_PATH_PREFIX = '/payments/';
/** The server's page that a payment page opens once the student has submitted it. */
export const PAYMENT_RETURN_PATH = `${PAYMENT_PATH_PREFIX}return`;
/** The server's page that a payment page's back link opens. The hold continues. */
export const PAYMENT_BACK_PATH = `${PAYMENT_PATH_PREFIX}back`;

export type BookingStatus = 'pending_payment' | 'confirmed' | 'cancelled' | 'refunded' | 'failed';

/** Why a booking is no longer active. */
export type BookingEndReason =
  | 'student_cancelled'
  | 'event_cancelled'
  | 'provider_refunded'
  | 'payment_failed'
  | 'hold_expired'
  | 'hold_released'
  | 'provider_unavailable';

/**
 * `pending`, `delayed` and `failed` are open: the student is still owed money. `repaid` means that
 * it was repaid another way, `waived` that the student stopped waiting for it, and `disputed`
 * that the card issuer decides.
 */
export type RefundStatus =
  'pending' | 'delayed' | 'failed' | 'succeeded' | 'repaid' | 'waived' | 'disputed';

export interface Refund {
  id: string;
  status: RefundStatus;
  amountMinor: number;
  currency: Currency;
  updatedAt: string;
}

/** An item of `GET /me/refunds`: a refund that the teacher still owes. */
export interface OwedRefund extends Refund {
  eventId: string;
  eventTitle: string;
  student: PersonSummary | null;
}

export interface Booking {
  id: string;
  eventId: string;
  /** Null after the student deleted their account. */
  studentId: string | null;
  status: BookingStatus;
  endReason: BookingEndReason | null;
  amountMinor: number;
  currency: Currency;
  paymentId: string | null;
  /** Set while `status` is `pending_payment`. */
  paymentUrl: string | null;
  createdAt: string;
  holdExpiresAt: string;
  /** A confirmed booking can be cancelled strictly before this instant. */
  cancellableUntil: string;
  refund: Refund | null;
  /** The event's previous time and venue, when the teacher changed them after this booking. */
  movedFrom: EventSnapshot | null;
}

/** The optional body of `POST /events/:id/bookings`: the price that the student was shown. */
export const reservationSchema = yup.object({
  expectedPriceMinor: createIntegerField(0, MAX_PRICE_MINOR),
  expectedCurrency: createEnumField(CURRENCY_CODES),
});

export type ReservationInput = yup.InferType<typeof reservationSchema>;

/** The `cancellableUntil` that a new booking for an event starting at `startAt` gets. */
export function getCancellationDeadline(startAt: string): Date {
  return new Date(Date.parse(startAt) - CANCELLATION_NOTICE_HOURS * 3_600_000);
}

export function isCancellable(booking: Booking, now: Date): boolean {
  return booking.status === 'confirmed' && now.getTime() < Date.parse(booking.cancellableUntil);
}

export function isLiveHold(booking: Booking, now: Date): boolean {
  return booking.status === 'pending_payment' && now.getTime() < Date.parse(booking.holdExpiresAt);
}

/** True for a refund that the teacher can retry or record as repaid. */
export function needsTeacherAction(refund: Refund): boolean {
  return refund.status === 'delayed' || refund.status === 'failed';
}
