import type { Booking } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useCancelReservation } from '../../hooks/data/useCancelReservation';
import { showToast } from '../common';
import { MutationDialog } from '../data';

interface CancelReservationDialogProps {
  /** A confirmed booking or a live hold. */
  booking: Booking;
  visible: boolean;
  onClose: () => void;
}

const HOLD_TEXTS = {
  title: 'Release your place?',
  message: 'Someone else can then book it. If you have already paid, we refund you in full.',
  confirmLabel: 'Release place',
};
const FREE_BOOKING_TEXTS = {
  title: 'Cancel your booking?',
  message: 'Your place goes to someone else. You can book again while there is room.',
  confirmLabel: 'Cancel booking',
};
const PAID_BOOKING_TEXTS = {
  ...FREE_BOOKING_TEXTS,
  message: 'Your place goes to someone else, and we refund your payment in full to your card.',
};

export function CancelReservationDialog({
  booking,
  visible,
  onClose,
}: CancelReservationDialogProps): ReactElement {
  const cancellation = useCancelReservation();
  const isHold = booking.status === 'pending_payment' || booking.status === 'failed';
  const bookingTexts = booking.amountMinor > 0 ? PAID_BOOKING_TEXTS : FREE_BOOKING_TEXTS;

  function reportSuccess(): void {
    onClose();
    showToast(isHold ? 'Place released' : 'Booking cancelled');
  }

  return (
    <MutationDialog
      {...(isHold ? HOLD_TEXTS : bookingTexts)}
      visible={visible}
      icon="calendar-remove-outline"
      cancelLabel="Keep my place"
      destructive
      mutation={cancellation}
      onConfirm={() => cancellation.mutate(booking, { onSuccess: reportSuccess })}
      onCancel={onClose}
    />
  );
}
