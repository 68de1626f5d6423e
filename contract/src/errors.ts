import type { Booking } from './bookings.ts';

/** Every error code, with its HTTP status. */
export const ERROR_STATUSES = {
  bad_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  teacher_mode_required: 403,
  account_suspended: 403,
  own_event: 403,
  not_found: 404,
  already_booked: 409,
  booking_closed: 409,
  cancel_too_late: 409,
  deletion_blocked: 409,
  event_full: 409,
  invalid_state: 409,
  payments_disabled: 409,
  payouts_required: 409,
  price_changed: 409,
  teacher_mode_blocked: 409,
  too_large: 413,
  invalid_input: 422,
  rate_limited: 429,
  internal_error: 500,
  provider_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export type BlockerKind =
  'paid_booking' | 'live_hold' | 'incoming_refund' | 'outgoing_refund' | 'published_event';

/** One reason why an account cannot be deleted or teacher mode cannot be turned off. */
export interface Blocker {
  kind: BlockerKind;
  eventId: string;
  eventTitle: string;
  eventStartLocal: string;
  /** How many dates of a teacher's weekly series it stands for. The event is the earliest of them. */
  dateCount: number;
  refundId: string | null;
  /** Tells the user how to clear it. */
  message: string;
}

export interface ErrorDetails {
  /** Maps an input field to its message. */
  fields?: Record<string, string>;
  /** The existing booking, with `already_booked`. */
  booking?: Booking;
  /** With `deletion_blocked` and `teacher_mode_blocked`. */
  blockers?: Blocker[];
  retryAfterSeconds?: number;
}

export interface ErrorBody {
  /** `message` is written for the app's users. */
  error: { code: ErrorCode; message: string } & ErrorDetails;
}
