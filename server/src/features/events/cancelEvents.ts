import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { lockEvents } from '../../db/locks.ts';
import { eventCancelledJob } from '../../jobs/domainJobs.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import { endEventBookings } from '../bookings/endEventBookings.ts';
import { assertEventIsOpen } from './eventRules.ts';
import { modifyOwnEvents, type EventSelection } from './modifyOwnEvents.ts';

/**
 * Cancels those of the events that are drafts, or published and not yet ended. It ends their
 * bookings, opens refunds and enqueues notices. The caller publishes `event.updated` afterwards.
 */
export async function cancelEvents(
  transaction: Queryable,
  eventIds: string[],
  { note, now }: { note: string | null; now: Date },
): Promise<void> {
  await lockEvents(transaction, eventIds, now);
  const cancelledEvents = await transaction.query<{ id: string }>(sql`
    UPDATE events SET status = 'cancelled', cancellation_note = ${note || null},
      updated_at = ${now}, revision = revision + 1
    WHERE id = ANY (${eventIds})
      AND (status = 'draft' OR (status = 'published' AND end_at > ${now}))
    RETURNING id`);

  for (const { id: eventId } of cancelledEvents) {
    const bookingIds = await endEventBookings(transaction, eventId, now);
    if (bookingIds.length > 0)
      await enqueueJobs(transaction, eventCancelledJob, [{ eventId, bookingIds }]);
  }
}

/** Cancelling again changes nothing. */
export function cancelOwnEvent(
  context: Infrastructure,
  selection: EventSelection,
  note: string | null,
): Promise<void> {
  return modifyOwnEvents(context, selection, async ({ transaction, events, now }) => {
    const [target] = events;
    if (target.status === 'cancelled') return;
    assertEventIsOpen(target);
    const eventIds = events.map(event => event.id);
    await cancelEvents(transaction, eventIds, { note, now });
  });
}
