import type { Currency } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure, ServerContext } from '../../context.ts';
import { composeMail } from '../../mail/composeMail.ts';
import {
  findRefundedPayment,
  markRefundRepaid,
  scheduleRefundRetry,
} from '../payments/refundActions.ts';

export interface StuckRefund {
  id: string;
  status: 'delayed' | 'failed';
  updatedAt: Date;
  amountMinor: number;
  currency: Currency;
  eventId: string;
  eventTitle: string;
  /** Null, like `teacherEmail`, after the account was deleted. */
  studentEmail: string | null;
  teacherEmail: string | null;
  isTeacherSuspended: boolean;
  accountId: string;
  chargeId: string;
}

/** Lists every delayed or failed refund, the longest owed first. */
export function listStuckRefunds({ db }: Infrastructure): Promise<StuckRefund[]> {
  return db.query<StuckRefund>(sql`
    SELECT refund.id, refund.status, refund.updated_at AS "updatedAt",
      refund.amount_minor AS "amountMinor", booking.currency,
      event.id AS "eventId", event.title AS "eventTitle",
      student.email AS "studentEmail", teacher.email AS "teacherEmail",
      teacher.suspended_at IS NOT NULL AS "isTeacherSuspended",
      payment.account_id AS "accountId", payment.charge_id AS "chargeId"
    FROM refunds refund
    JOIN payments payment ON payment.booking_id = refund.booking_id
    JOIN bookings booking ON booking.id = refund.booking_id
    JOIN events event ON event.id = booking.event_id
    LEFT JOIN users student ON student.id = booking.student_id
    LEFT JOIN users teacher ON teacher.id = event.teacher_id
    WHERE refund.is_open AND refund.status <> 'pending'
    ORDER BY booking.ended_at, booking.sequence`);
}

/** A running server submits the refund. Returns false for an unknown id. */
export async function retryStuckRefund(
  context: Infrastructure,
  refundId: string,
): Promise<boolean> {
  const payment = await findRefundedPayment(context.db, refundId);
  if (payment) await scheduleRefundRetry(context, payment);
  return payment !== null;
}

/** Returns false for an unknown id. */
export async function markStuckRefundRepaid(
  context: Infrastructure,
  refundId: string,
): Promise<boolean> {
  const payment = await findRefundedPayment(context.db, refundId);
  if (payment) await markRefundRepaid(context, payment);
  return payment !== null;
}

/** Tells SUPPORT_EMAIL how many stuck refunds have no teacher who can sign in to settle them. */
export async function sendStuckRefundReminder(context: ServerContext): Promise<void> {
  const { supportEmail } = context.settings;
  if (!supportEmail) return;
  const refunds = await listStuckRefunds(context);
  const refundCount = refunds.filter(
    refund => refund.isTeacherSuspended || refund.teacherEmail === null,
  ).length;
  if (refundCount === 0) return;

  await context.mailer.send(
    composeMail({
      to: supportEmail,
      subject: `Refunds that need you: ${refundCount}`,
      heading: 'Students are waiting for refunds',
      blocks: [
        'Their teacher is suspended or has left, so only you can settle them.',
        'To list them, run:\nnpm run moderate -w server -- refunds',
      ],
    }),
  );
}
