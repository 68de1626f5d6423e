import { formatMoney, type YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components/common';
import { useReserveSeat } from '../../../hooks/data/useReserveSeat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getErrorMessage } from '../../../services/requestError';
import { hasEventStarted } from '../../../utils/eventActions';

interface ReserveFooterProps {
  event: YogaEvent;
  now: Date;
}

/** Returns null while the event can be booked. */
function getClosedLabel(event: YogaEvent, now: Date): string | null {
  if (event.status === 'cancelled') return 'Cancelled';
  if (hasEventStarted(event, now)) return 'Started';
  return event.placesLeft > 0 ? null : 'Full';
}

export function ReserveFooter({ event, now }: ReserveFooterProps): ReactElement {
  const isOffline = useIsOffline();
  const reservation = useReserveSeat();
  const closedLabel = getClosedLabel(event, now);
  const isPaid = event.priceMinor > 0;

  return (
    <>
      {reservation.error && <Banner tone="danger" message={getErrorMessage(reservation.error)} />}
      {closedLabel && !reservation.isPending ? (
        <Button label={closedLabel} disabled />
      ) : (
        <Button
          label={
            isPaid ? `Pay ${formatMoney(event.priceMinor, event.currency)}` : 'Confirm booking'
          }
          icon={isPaid ? 'lock-outline' : undefined}
          busy={reservation.isPending}
          disabled={isOffline}
          onPress={() => reservation.mutate(event)}
        />
      )}
    </>
  );
}
