import { isLocationChange, type BookingStatus, type EventSnapshot } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { eventChangedJob } from '../../jobs/domainJobs.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import type { EventDetails } from './eventDetails.ts';
import type { LockedEvent } from './eventRows.ts';
import { isTimeChange } from './eventRules.ts';
import { formatEventZoneLabel } from './formatEventZoneLabel.ts';

function createSnapshot({ times, location }: EventDetails): EventSnapshot {
  const zoneLabel = formatEventZoneLabel(times, location);
  return { ...times, zoneLabel, mode: location.mode, venueName: location.venueName };
}

/** When a booked event's time or location changes, tells its bookers and lets them cancel. */
export async function recordEventChange(
  transaction: Queryable,
  { id: eventId, takenSeatCount, details: before }: LockedEvent,
  after: EventDetails,
  now: Date,
): Promise<void> {
  const isMoved =
    isTimeChange(before.times, after.times) || isLocationChange(before.location, after.location);
  if (!isMoved || takenSeatCount === 0) return;

  const change = await transaction.queryOne<{ id: string }>(sql`
    INSERT INTO event_changes (event_id, old_snapshot, new_snapshot, old_address, new_address, created_at)
    VALUES (${eventId}, ${createSnapshot(before)}, ${createSnapshot(after)},
      ${before.location.address}, ${after.location.address}, ${now})
    RETURNING id`);
  const bookings = await transaction.query<{ id: string; status: BookingStatus }>(sql`
    UPDATE bookings SET change_id = ${change.id}, extended_cancellable_until =
      greatest(extended_cancellable_until, ${before.times.startAt}, ${after.times.startAt})
    WHERE event_id = ${eventId} AND status IN ('pending_payment', 'confirmed')
    RETURNING id, status`);

  // A student who is still paying is notified when the payment confirms the booking.
  const bookingIds = bookings.filter(({ status }) => status === 'confirmed').map(({ id }) => id);
  await enqueueJobs(transaction, eventChangedJob, [{ changeId: change.id, bookingIds }]);
}
