import type { JobType } from './job.ts';

// One feature enqueues each of these, and the notifications feature handles it.

/** The reserve_seats SQL function also enqueues this job, by name. */
export const bookingsConfirmedJob: JobType<{ bookingIds: string[] }> = {
  name: 'bookings_confirmed',
};

/** Enqueued once per series, for its first published event. */
export const eventPublishedJob: JobType<{ eventId: string }> = { name: 'event_published' };

/** `bookingIds` are confirmed bookings that were made before the change in `event_changes`. */
export const eventChangedJob: JobType<{ changeId: string; bookingIds: string[] }> = {
  name: 'event_changed',
};

/** `bookingIds` are the confirmed bookings and live holds that the cancellation ended. */
export const eventCancelledJob: JobType<{ eventId: string; bookingIds: string[] }> = {
  name: 'event_cancelled',
};

/** Enqueued when a refund enters a status other than `pending`, and when late money opens one. */
export const refundUpdatedJob: JobType<{ refundId: string }> = { name: 'refund_updated' };

export const messageCreatedJob: JobType<{ messageId: string }> = { name: 'message_created' };
