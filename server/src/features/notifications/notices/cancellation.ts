import type { Booking } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { ServerContext } from '../../../context.ts';
import { eventCancelledJob } from '../../../jobs/domainJobs.ts';
import { handleJob, type JobHandler } from '../../../jobs/job.ts';
import { createDeliveryHandlers, enqueueNotice } from '../delivery.ts';
import type { Notice } from '../notice.ts';
import { findEvent, selectStudentIds } from './queries.ts';
import { createEventLink, formatPeriod, formatStart, getTeacherName } from './formatting.ts';
import { describeRefund } from './refundText.ts';

function describePayment(booking: Booking): string[] {
  if (booking.refund) return [describeRefund(booking.refund).sentence];
  // A hold that ended unpaid. Money that still arrives gets its own notice.
  if (booking.status === 'failed')
    return ['If your payment went through, it will be refunded in full.'];
  return [];
}

const cancellationNotice: Notice<{ eventId: string }> = {
  name: 'cancellation',

  async renderPush(context, { eventId }) {
    const event = await findEvent(context, eventId);
    if (!event) return null;
    // The public view omits the note.
    const { note } = await context.db.queryOne<{ note: string | null }>(sql`
      SELECT cancellation_note AS note FROM events WHERE id = ${eventId}`);
    const sentences = [
      `${formatStart(event)} will not take place.`,
      event.priceMinor > 0 && 'Any payment will be refunded in full.',
      note && `“${note}”`,
    ];
    return {
      title: `Cancelled: ${event.title}`,
      body: sentences.filter(Boolean).join(' '),
      target: { eventId },
    };
  },

  async renderMail(context, { eventId }, userId) {
    const event = await findEvent(context, eventId, userId);
    if (!event?.myBooking) return null;
    return {
      subject: `Cancelled: ${event.title}`,
      heading: `${event.title} is cancelled`,
      blocks: [
        {
          rows: [
            ['Teacher', getTeacherName(event)],
            ['When', formatPeriod(event)],
          ],
        },
        ...(event.cancellationNote ? [`“${event.cancellationNote}”`] : []),
        ...describePayment(event.myBooking),
        createEventLink(context, eventId),
      ],
    };
  },
};

export function createCancellationHandlers(context: ServerContext): JobHandler[] {
  return [
    handleJob(eventCancelledJob, ({ eventId, bookingIds }) =>
      enqueueNotice(context, cancellationNotice, {
        source: { eventId },
        deduplicationKey: eventId,
        recipients: selectStudentIds(bookingIds),
      }),
    ),
    ...createDeliveryHandlers(context, cancellationNotice),
  ];
}
