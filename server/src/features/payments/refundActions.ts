import type { Refund, RefundStatus } from '@unfurl/contract';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { createNotFoundError, HttpError } from '../../http/httpError.ts';
import { logProviderError, type PaymentContext } from './paymentContext.ts';
import { getPaymentState, updatePayment, type PaymentState } from './paymentState.ts';
import { reconcilePayment } from './reconcilePayment.ts';
import { setRefundStatus } from './refundStatus.ts';
import { scheduleReconciliation } from './reversePayments.ts';

const OWNER_COLUMNS = { teacher: sql`event.teacher_id`, student: sql`booking.student_id` };

/** `filter` is an `AND …` condition on the refund's `booking` and `event`. */
export async function findRefundedPayment(
  db: Queryable,
  refundId: string,
  filter: Sql = empty,
): Promise<PaymentState | null> {
  const [payment] = await db.query<{ id: string }>(sql`
    SELECT payment.id FROM refunds refund
    JOIN payments payment ON payment.booking_id = refund.booking_id
    JOIN bookings booking ON booking.id = refund.booking_id
    JOIN events event ON event.id = booking.event_id
    WHERE refund.id = ${refundId} ${filter}`);
  return payment ? getPaymentState(db, payment.id) : null;
}

/** Throws a 404 unless `userId` has that role in the refund. */
async function getOwnRefundedPayment(
  db: Queryable,
  refundId: string,
  role: keyof typeof OWNER_COLUMNS,
  userId: string,
): Promise<PaymentState> {
  const ownerFilter = sql`AND ${OWNER_COLUMNS[role]} = ${userId}`;
  const payment = await findRefundedPayment(db, refundId, ownerFilter);
  if (!payment) throw createNotFoundError('refund');
  return payment;
}

async function getRefund(db: Queryable, { bookingId }: PaymentState): Promise<Refund> {
  const { refund } = await db.queryOne<{ refund: Refund }>(sql`
    SELECT render_refund_json(booking) AS refund FROM bookings booking WHERE booking.id = ${bookingId}`);
  return refund;
}

/** Each action also accepts the status that it sets, so repeating it after a timeout succeeds. */
function requireRefundStatus({ refund }: PaymentState, allowedStatuses: RefundStatus[]): void {
  if (refund && allowedStatuses.includes(refund.status)) return;
  throw new HttpError(
    'invalid_state',
    refund?.status === 'pending' ? 'This refund is on its way.' : 'This refund is already settled.',
  );
}

/** Makes the payment's next reconciliation submit its refund again. */
export async function scheduleRefundRetry(
  context: Infrastructure,
  payment: PaymentState,
): Promise<void> {
  await updatePayment(context, payment, async locked => {
    const { transaction, now } = locked;
    requireRefundStatus(locked.payment, ['failed', 'delayed', 'pending']);
    await scheduleReconciliation(transaction, [payment.bookingId], now);
    await transaction.query(sql`
      UPDATE refunds SET needs_submission = true, attempt_count = attempt_count + 1
      WHERE booking_id = ${payment.bookingId} AND NOT needs_submission`);
    if (locked.payment.refund?.status === 'failed') await setRefundStatus(locked, 'pending');
  });
}

/** Records that the money was returned outside the provider, which stops all retries. */
export async function markRefundRepaid(
  context: Infrastructure,
  payment: PaymentState,
): Promise<void> {
  await updatePayment(context, payment, async locked => {
    requireRefundStatus(locked.payment, ['failed', 'delayed', 'repaid']);
    await setRefundStatus(locked, 'repaid');
    await locked.transaction.query(sql`
      UPDATE refunds SET needs_submission = false WHERE booking_id = ${payment.bookingId}`);
  });
}

export async function retryRefund(
  context: PaymentContext,
  teacherId: string,
  refundId: string,
): Promise<Refund> {
  const payment = await getOwnRefundedPayment(context.db, refundId, 'teacher', teacherId);
  await scheduleRefundRetry(context, payment);
  await reconcilePayment(context, payment.id).catch(error => logProviderError(context, error));
  return getRefund(context.db, payment);
}

export async function recordRepayment(
  context: Infrastructure,
  teacherId: string,
  refundId: string,
): Promise<Refund> {
  const payment = await getOwnRefundedPayment(context.db, refundId, 'teacher', teacherId);
  await markRefundRepaid(context, payment);
  return getRefund(context.db, payment);
}

/** Stops the refund from blocking account deletion. An attempt that is under way continues. */
export async function waiveRefund(
  context: Infrastructure,
  studentId: string,
  refundId: string,
): Promise<Refund> {
  const payment = await getOwnRefundedPayment(context.db, refundId, 'student', studentId);
  await updatePayment(context, payment, async locked => {
    requireRefundStatus(locked.payment, ['pending', 'failed', 'delayed', 'waived']);
    await setRefundStatus(locked, 'waived');
  });
  return getRefund(context.db, payment);
}
