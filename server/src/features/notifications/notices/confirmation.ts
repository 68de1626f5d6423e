import type { Booking, YogaEvent } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure, ServerContext } from '../../../context.ts';
import { bookingsConfirmedJob } from '../../../jobs/domainJobs.ts';
import { handleJob, type JobHandler } from '../../../jobs/job.ts';
import type { MailBlock } from '../../../mail/composeMail.ts';
import { renderBookingCalendar } from '../../calendar/bookingCalendar.ts';
import { createDeliveryHandlers, enqueueNotice } from '../delivery.ts';
import type { Notice } from '../notice.ts';
import { findEvent, selectConfirmedStudentIds } from './queries.ts';
import {
  createEventLink,
  describeCancellationDeadline,
  formatAmountMinor,
  formatFullDate,
  formatPeriod,
  formatStart,
  formatVenue,
  getTeacherName,
  listJoinLinks,
} from './formatting.ts';

function createReceipt(event: YogaEvent, booking: Booking): MailBlock[] {
  if (booking.amountMinor === 0) return [];
  return [
    'This is your receipt.',
    {
      rows: [
        ['Paid', formatAmountMinor(booking)],
        ['Paid to', getTeacherName(event)],
        ['Date', formatFullDate(booking.createdAt, event.timezone)],
        ['Reference', booking.id],
      ],
    },
  ];
}

const confirmationNotice: Notice<{ eventId: string }> = {
  name: 'confirmation',
  preference: 'bookingConfirmations',

  async renderPush(context, { eventId }) {
    const event = await findEvent(context, eventId);
    if (event?.status !== 'published') return null;
    return {
      title: 'Your place is confirmed',
      body: `${event.title} · ${formatStart(event)}`,
      target: { eventId },
    };
  },

  async renderMail(context, { eventId }, userId) {
    const event = await findEvent(context, eventId, userId);
    if (event?.myBooking?.status !== 'confirmed') return null;
    const booking = event.myBooking;
    return {
      subject: `Confirmed: ${event.title}`,
      heading: 'Your place is confirmed',
      blocks: [
        {
          rows: [
            ['Event', event.title],
            ['Teacher', getTeacherName(event)],
            ['When', formatPeriod(event)],
            ['Where', formatVenue(event, event.address)],
          ],
        },
        ...listJoinLinks(event),
        describeCancellationDeadline(event, booking, context.clock.now()),
        ...createReceipt(event, booking),
        createEventLink(context, eventId),
      ],
      attachments: [
        {
          filename: 'booking.ics',
          contentType: 'text/calendar; charset=utf-8',
          content: await renderBookingCalendar(context, booking.id),
        },
      ],
    };
  },
};

async function announceConfirmations(context: Infrastructure, bookingIds: string[]): Promise<void> {
  const groups = await context.db.query<{ eventId: string; ids: [string, ...string[]] }>(sql`
    SELECT event_id AS "eventId", array_agg(id ORDER BY id) AS ids
    FROM bookings WHERE id = ANY (${bookingIds}) GROUP BY event_id`);
  for (const { eventId, ids } of groups) {
    await enqueueNotice(context, confirmationNotice, {
      source: { eventId },
      // A booking is confirmed once, so any one of them identifies the group.
      deduplicationKey: ids[0],
      recipients: selectConfirmedStudentIds(ids),
    });
  }
}

export function createConfirmationHandlers(context: ServerContext): JobHandler[] {
  return [
    handleJob(bookingsConfirmedJob, ({ bookingIds }) => announceConfirmations(context, bookingIds)),
    ...createDeliveryHandlers(context, confirmationNotice),
  ];
}
