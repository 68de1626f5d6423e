import {
  needsTeacherAction,
  type BookingEndReason,
  type BookingStatus,
  type Refund,
  type RefundStatus,
} from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure, ServerContext } from '../../../context.ts';
import { refundUpdatedJob } from '../../../jobs/domainJobs.ts';
import { handleJob, type JobHandler } from '../../../jobs/job.ts';
import { createDeliveryHandlers, enqueueNotice } from '../delivery.ts';
import type { Notice } from '../notice.ts';
import { findEvent } from './queries.ts';
import { createEventLink, formatStart } from './formatting.ts';
import { describeRefund, describeRefundProblem, type RefundText } from './refundText.ts';

interface RefundSource {
  refundId: string;
  status: RefundStatus;
}

interface RefundDetails {
  refund: Refund;
  eventId: string;
  studentId: string | null;
  bookingStatus: BookingStatus;
  endReason: BookingEndReason;
}

async function findRefundDetails(
  { db }: Infrastructure,
  refundId: string,
): Promise<RefundDetails | undefined> {
  const [details] = await db.query<RefundDetails>(sql`
    SELECT render_refund_json(booking) AS refund, event_id AS "eventId", student_id AS "studentId",
      status AS "bookingStatus", end_reason AS "endReason"
    FROM bookings booking WHERE id = (SELECT booking_id FROM refunds WHERE id = ${refundId})`);
  return details;
}

function createRefundNotice(
  name: string,
  describe: (details: RefundDetails) => RefundText,
): Notice<RefundSource> {
  async function renderText(
    context: Infrastructure,
    { refundId, status }: RefundSource,
  ): Promise<{ eventId: string; title: string; body: string } | null> {
    const details = await findRefundDetails(context, refundId);
    // A later status has its own notice.
    if (details?.refund.status !== status) return null;
    const event = await findEvent(context, details.eventId);
    if (!event) return null;
    const { heading, sentence } = describe(details);
    return {
      eventId: event.id,
      title: `${heading}: ${event.title}`,
      body: `${formatStart(event)}. ${sentence}`,
    };
  }

  return {
    name,
    async renderPush(context, source) {
      const text = await renderText(context, source);
      return text && { title: text.title, body: text.body, target: { eventId: text.eventId } };
    },
    async renderMail(context, source) {
      const text = await renderText(context, source);
      if (!text) return null;
      const blocks = [text.body, createEventLink(context, text.eventId)];
      return { subject: text.title, heading: text.title, blocks };
    },
  };
}

/** Explains a refund that follows no cancellation by the student or of the event. */
function describeCause({ bookingStatus, endReason }: RefundDetails): string | null {
  if (bookingStatus === 'failed') return 'Your payment arrived too late to book a place.';
  if (endReason === 'provider_refunded') return 'Your teacher has cancelled your booking.';
  return null;
}

const studentNotice = createRefundNotice('refund', details => {
  const { heading, sentence } = describeRefund(details.refund);
  const cause = describeCause(details);
  return { heading, sentence: cause ? `${cause} ${sentence}` : sentence };
});

const teacherNotice = createRefundNotice('refund_problem', ({ refund }) =>
  describeRefundProblem(refund),
);

async function announceRefund(context: Infrastructure, refundId: string): Promise<void> {
  const details = await findRefundDetails(context, refundId);
  if (!details || details.refund.status === 'waived') return;
  const { status, updatedAt } = details.refund;
  // Two queued jobs for one refund both read its current status, so they share this key.
  const request = {
    source: { refundId, status },
    deduplicationKey: `${refundId}:${status}:${updatedAt}`,
  };

  await enqueueNotice(context, studentNotice, {
    ...request,
    recipients: sql`SELECT ${details.studentId}::uuid`,
  });
  if (needsTeacherAction(details.refund)) {
    await enqueueNotice(context, teacherNotice, {
      ...request,
      recipients: sql`SELECT teacher_id FROM events WHERE id = ${details.eventId}`,
    });
  }
}

export function createRefundHandlers(context: ServerContext): JobHandler[] {
  return [
    handleJob(refundUpdatedJob, ({ refundId }) => announceRefund(context, refundId)),
    ...createDeliveryHandlers(context, studentNotice),
    ...createDeliveryHandlers(context, teacherNotice),
  ];
}
