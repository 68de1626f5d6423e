import type { RefundStatus, YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Text } from '../../../components/common';
import { formatEventDuration } from '../../../utils/eventTimes';
import { formatBookedCount } from '../../../utils/studioLabels';

const REFUND_LABELS: Record<RefundStatus, string> = {
  pending: 'Refund on its way',
  delayed: 'Refund delayed',
  failed: 'Refund failed',
  succeeded: 'Refunded',
  repaid: 'Repaid',
  waived: 'Refund closed',
  disputed: 'Payment disputed',
};

function formatNote(event: YogaEvent): string {
  const booking = event.myBooking;
  if (!booking) return formatBookedCount(event);
  return booking.refund ? REFUND_LABELS[booking.refund.status] : formatEventDuration(event);
}

/** The count against capacity for a teacher, and the refund state or duration for a student. */
export function AttendanceNote({ event }: { event: YogaEvent }): ReactElement {
  return <Text variant="detailMedium">{formatNote(event)}</Text>;
}
