import type { ReactElement } from 'react';
import { Button } from '../../../components/common';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { EventPartProps } from './eventPartProps';

const CLOSED_LABELS = { cancelled: 'Cancelled', ended: 'Ended', started: 'Started', full: 'Full' };

export function MainActionButton({ event, state }: EventPartProps): ReactElement {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { id: eventId, myBooking: booking } = event;

  switch (state) {
    case 'reserve':
      return (
        <Button
          label="Reserve"
          fill
          disabled={isOffline}
          onPress={() => navigation.navigate('Checkout', { eventId })}
        />
      );
    case 'held':
      return (
        <Button
          label="Continue payment"
          fill
          disabled={isOffline}
          onPress={() => booking && navigation.navigate('Pay', { bookingId: booking.id })}
        />
      );
    case 'manage':
      return (
        <Button
          label="Manage"
          fill
          onPress={() => navigation.navigate('ManageEvent', { eventId }, { pop: true })}
        />
      );
    case 'cancellable':
    case 'booked':
      return <Button label="Booked" icon="check" fill disabled />;
    default:
      return <Button label={CLOSED_LABELS[state]} fill disabled />;
  }
}
