import type { EventSnapshot } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure, ServerContext } from '../../../context.ts';
import { eventChangedJob } from '../../../jobs/domainJobs.ts';
import { handleJob, type JobHandler } from '../../../jobs/job.ts';
import { isTimeChange } from '../../events/eventRules.ts';
import { createDeliveryHandlers, enqueueNotice } from '../delivery.ts';
import type { Notice } from '../notice.ts';
import { findEvent, selectConfirmedStudentIds } from './queries.ts';
import {
  createEventLink,
  describeCancellationDeadline,
  formatPeriod,
  formatStart,
  formatVenue,
  listJoinLinks,
} from './formatting.ts';

interface EventChange {
  eventId: string;
  oldSnapshot: EventSnapshot;
  newSnapshot: EventSnapshot;
  oldAddress: string | null;
  newAddress: string | null;
}

async function findChange(
  { db }: Infrastructure,
  changeId: string,
): Promise<EventChange | undefined> {
  const [change] = await db.query<EventChange>(sql`
    SELECT event_id AS "eventId", old_snapshot AS "oldSnapshot", new_snapshot AS "newSnapshot",
      old_address AS "oldAddress", new_address AS "newAddress"
    FROM event_changes WHERE id = ${changeId}`);
  return change;
}

/** Returns one paragraph for the time and one for the location, where they differ. */
function describeChange({
  oldSnapshot,
  newSnapshot,
  oldAddress,
  newAddress,
}: EventChange): string[] {
  const paragraphs: string[] = [];
  if (isTimeChange(oldSnapshot, newSnapshot)) {
    paragraphs.push(`New time: ${formatPeriod(newSnapshot)}\nWas: ${formatPeriod(oldSnapshot)}`);
  }
  const oldVenue = formatVenue(oldSnapshot, oldAddress);
  const newVenue = formatVenue(newSnapshot, newAddress);
  if (oldVenue !== newVenue) paragraphs.push(`New place: ${newVenue}\nWas: ${oldVenue}`);
  if (paragraphs.length > 0) return paragraphs;
  // The snapshots hold neither the link nor the coordinates.
  return [
    newSnapshot.mode === 'online'
      ? 'There is a new link to join.'
      : 'The pin on the map has moved.',
  ];
}

const eventChangeNotice: Notice<{ changeId: string }> = {
  name: 'event_change',

  async renderPush(context, { changeId }) {
    const change = await findChange(context, changeId);
    const event = change && (await findEvent(context, change.eventId));
    if (!change || event?.status !== 'published') return null;
    return {
      title: `Changed: ${event.title}`,
      body: describeChange(change).join('\n'),
      target: { eventId: event.id },
    };
  },

  async renderMail(context, { changeId }, userId) {
    const change = await findChange(context, changeId);
    const event = change && (await findEvent(context, change.eventId, userId));
    if (!change || event?.myBooking?.status !== 'confirmed') return null;
    return {
      subject: `Changed: ${event.title}`,
      heading: `${event.title} has changed`,
      blocks: [
        `This is about your booking for ${formatStart(change.oldSnapshot)}. You still have your place.`,
        ...describeChange(change),
        ...listJoinLinks(event),
        describeCancellationDeadline(event, event.myBooking, context.clock.now()),
        createEventLink(context, event.id),
      ],
    };
  },
};

export function createEventChangeHandlers(context: ServerContext): JobHandler[] {
  return [
    handleJob(eventChangedJob, ({ changeId, bookingIds }) =>
      enqueueNotice(context, eventChangeNotice, {
        source: { changeId },
        // A booking is in only one of a change's jobs, so any one of them identifies the job.
        deduplicationKey: `${changeId}:${bookingIds[0]}`,
        recipients: selectConfirmedStudentIds(bookingIds),
      }),
    ),
    ...createDeliveryHandlers(context, eventChangeNotice),
  ];
}
