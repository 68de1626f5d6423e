import { HOLD_MINUTES } from '@unfurl/contract';

/** Predicts who has a seat, from the rules alone. It shares no code with the server. */
export class BookingModel {
  bookings = [];
  elapsedMinutes = 0;
  isEventCancelled = false;
  isProviderDown = false;

  constructor(readonly capacity) {}

  listActiveBookings() {
    return this.bookings.filter(booking => booking.status !== 'ended');
  }

  /** Returns the error code that a reservation gets, or undefined when it succeeds. */
  predictRefusal(studentIndex) {
    const activeBookings = this.listActiveBookings();
    if (activeBookings.some(booking => booking.studentIndex === studentIndex)) {
      return 'already_booked';
    }
    if (this.isEventCancelled) return 'booking_closed';
    if (activeBookings.length === this.capacity) return 'event_full';
    return this.isProviderDown ? 'provider_unavailable' : undefined;
  }

  addHold(studentIndex, { id, paymentId }) {
    const expiryMinute = this.elapsedMinutes + HOLD_MINUTES;
    this.bookings.push({ id, paymentId, studentIndex, expiryMinute, status: 'pending_payment' });
  }

  /** The server asks the provider about `booking`. */
  settleBooking(booking) {
    if (this.isProviderDown) return;
    if (booking.outcome === 'failed' || booking.outcome === 'refunded') booking.status = 'ended';
    if (booking.outcome === 'paid' && booking.status === 'pending_payment') {
      booking.status = 'confirmed';
    }
  }

  advanceClock(minutes) {
    this.elapsedMinutes += minutes;
    for (const hold of this.listHolds()) {
      if (hold.expiryMinute <= this.elapsedMinutes) hold.status = 'ended';
    }
  }

  listHolds() {
    return this.bookings.filter(booking => booking.status === 'pending_payment');
  }

  cancelEvent() {
    this.isEventCancelled = true;
    for (const booking of this.bookings) booking.status = 'ended';
  }
}
