import { HOLD_MINUTES, type Booking, type BookingEndReason } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Button, EmptyView, Stack } from '../../../components/common';
import { RefundNotice } from '../../../components/payments/RefundNotice';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { IconName, Tone } from '../../../theme';

interface BookingEndedViewProps {
  booking: Booking;
  reason: BookingEndReason;
}

interface EndWording {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const LATE_PAYMENT_NOTE = 'If a payment still reaches us, we refund it in full.';

const BOOKING_CANCELLED_WORDING: EndWording = {
  icon: 'calendar-remove-outline',
  tone: 'neutral',
  title: 'This booking was cancelled',
  message: 'You can book again while there is room.',
};

const WORDING_BY_REASON: Record<BookingEndReason, EndWording> = {
  payment_failed: {
    icon: 'credit-card-remove-outline',
    tone: 'danger',
    title: 'The payment didn’t go through',
    message: 'Your place was released. You can book again, with the same card or another.',
  },
  provider_unavailable: {
    icon: 'cloud-alert-outline',
    tone: 'danger',
    title: 'The payment service didn’t answer',
    message: 'You haven’t been charged. Try again in a moment.',
  },
  hold_expired: {
    icon: 'timer-off-outline',
    tone: 'caution',
    title: 'Time ran out',
    message: `We held your place for ${HOLD_MINUTES} minutes, then released it. ${LATE_PAYMENT_NOTE}`,
  },
  hold_released: {
    ...BOOKING_CANCELLED_WORDING,
    title: 'You released your place',
    message: LATE_PAYMENT_NOTE,
  },
  event_cancelled: {
    ...BOOKING_CANCELLED_WORDING,
    title: 'Cancelled by the teacher',
    message: 'This event will not take place.',
  },
  student_cancelled: BOOKING_CANCELLED_WORDING,
  provider_refunded: BOOKING_CANCELLED_WORDING,
};

export function BookingEndedView({ booking, reason }: BookingEndedViewProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <>
      {booking.refund && <RefundNotice refund={booking.refund} viewer="student" />}
      <EmptyView {...WORDING_BY_REASON[reason]}>
        <Stack gap="sm">
          {reason === 'event_cancelled' ? (
            <Button
              label="Find another event"
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          ) : (
            <Button
              label="Book again"
              onPress={() => navigation.replace('Checkout', { eventId: booking.eventId })}
            />
          )}
          <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
        </Stack>
      </EmptyView>
    </>
  );
}
