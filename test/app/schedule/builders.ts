import { getCancellationDeadline } from '@unfurl/contract';

export const NOW = new Date('2027-03-01T09:00:00Z');

export function getInstantAfter(hourCount) {
  return new Date(NOW.getTime() + hourCount * 3_600_000).toISOString();
}

/**
 * Builds an in-person event in UTC that starts `startHours` after `NOW`. `booking` overrides the
 * fields of a confirmed booking, and null means no booking.
 */
export function buildEvent({ startHours = 72, durationHours = 1, booking = {}, ...fields } = {}) {
  const startAt = getInstantAfter(startHours);
  const endAt = getInstantAfter(startHours + durationHours);
  return {
    id: 'event',
    teacherId: 'teacher',
    title: 'Slow flow',
    status: 'published',
    mode: 'in_person',
    venueName: 'Fern Studio',
    placesLeft: 5,
    startAt,
    endAt,
    startLocal: startAt.slice(0, 16),
    endLocal: endAt.slice(0, 16),
    zoneLabel: 'UTC',
    myBooking: booking && {
      status: 'confirmed',
      endReason: null,
      refund: null,
      holdExpiresAt: getInstantAfter(0.25),
      cancellableUntil: getCancellationDeadline(startAt).toISOString(),
      ...booking,
    },
    ...fields,
  };
}
