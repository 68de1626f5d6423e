import type { Booking } from '@unfurl/contract';
import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useNow } from '../../../hooks/useNow';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatCountdown } from '../../../utils/times';

export function ContinuePaymentButton({ hold }: { hold: Booking }): ReactElement {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const now = useNow(millisecondsInSecond);
  return (
    <Button
      label={`Continue payment · ${formatCountdown(hold.holdExpiresAt, now)} left`}
      variant="secondary"
      compact
      disabled={isOffline}
      onPress={() => navigation.navigate('Pay', { bookingId: hold.id })}
    />
  );
}
