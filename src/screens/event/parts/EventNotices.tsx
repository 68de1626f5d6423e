import type { BookingEndReason } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/common';
import { RefundNotice } from '../../../components/payments/RefundNotice';
import { formatEventMove } from '../../../utils/eventMoves';
import type { EventPartProps } from './eventPartProps';

const END_REASON_MESSAGES: Partial<Record<BookingEndReason, string>> = {
  student_cancelled: 'You cancelled your booking.',
  provider_refunded: 'Your teacher refunded your payment, which ended your booking.',
  payment_failed: 'Your payment didn’t go through, so you aren’t booked.',
  hold_expired: 'The time to pay ran out, so you aren’t booked.',
};

/** What has happened to the event and to the viewer's booking of it. */
export function EventNotices({ event, state, now }: EventPartProps): ReactElement {
  const { myBooking: booking, cancellationNote } = event;
  const isCancelled = event.status === 'cancelled';
  const endMessage = booking?.endReason && END_REASON_MESSAGES[booking.endReason];
  const isAttending = state === 'cancellable' || state === 'booked';

  return (
    <>
      {event.status === 'draft' && (
        <Banner icon="eye-off-outline" message="This is a draft. Only you can see it." />
      )}
      {isCancelled && (
        <Banner
          tone="danger"
          icon="calendar-remove-outline"
          title={state === 'manage' ? 'You cancelled this event' : 'Cancelled by the teacher'}
          message={cancellationNote ? `“${cancellationNote}”` : 'This event will not take place.'}
        />
      )}
      {isAttending && booking?.movedFrom && (
        <Banner
          tone="caution"
          icon="calendar-arrow-right"
          title="Changed since you booked"
          message={formatEventMove(booking.movedFrom, event, now)}
        />
      )}
      {endMessage && !isCancelled ? <Banner message={endMessage} /> : null}
      {booking?.refund && <RefundNotice refund={booking.refund} viewer="student" />}
      {event.earlierRefunds?.map(refund => (
        <RefundNotice key={refund.id} refund={refund} viewer="student" />
      ))}
    </>
  );
}
