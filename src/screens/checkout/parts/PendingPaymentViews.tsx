import type { Booking } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { Button, EmptyView, Spinner, Stack } from '../../../components/common';
import { CancelReservationDialog } from '../../../components/payments/CancelReservationDialog';
import { useIsOffline } from '../../../hooks/useIsOffline';

const WORDING_BY_STAGE = {
  waiting: {
    icon: 'timer-sand',
    title: 'Still waiting for your payment',
    message:
      'If you have paid, you can leave this screen. We keep checking and tell you when your place is confirmed.',
    actionLabel: 'Open the payment page',
  },
  unfinished: {
    icon: 'credit-card-clock-outline',
    title: 'Your payment isn’t finished',
    message: 'Pay before the time runs out to keep your place.',
    actionLabel: 'Continue payment',
  },
} as const;

interface UnconfirmedViewProps {
  booking: Booking;
  stage: keyof typeof WORDING_BY_STAGE;
  onReopenPage: () => void;
}

export function ConfirmingView(): ReactElement {
  return (
    <EmptyView
      icon="credit-card-sync-outline"
      title="Checking your payment"
      message="This usually takes a few seconds."
    >
      <Spinner />
    </EmptyView>
  );
}

export function UnconfirmedView({
  booking,
  stage,
  onReopenPage,
}: UnconfirmedViewProps): ReactElement {
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { actionLabel, ...wording } = WORDING_BY_STAGE[stage];

  return (
    <EmptyView {...wording} tone="caution">
      <Stack gap="sm">
        <Button label={actionLabel} disabled={isOffline} onPress={onReopenPage} />
        <Button
          label="Release my place"
          variant="dangerText"
          disabled={isOffline}
          onPress={() => setIsDialogOpen(true)}
        />
      </Stack>
      <CancelReservationDialog
        booking={booking}
        visible={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </EmptyView>
  );
}
