import type { ReactElement } from 'react';
import { showToast } from '../../../components/common';
import { MutationDialog } from '../../../components/data';
import {
  useChangeCalendarSubscription,
  type SubscriptionChange,
} from '../../../hooks/data/useCalendarSubscription';

const DIALOG_TEXTS = {
  issue: {
    title: 'Replace your calendar link?',
    message: 'The old link stops working, so you will need to subscribe again with the new one.',
    confirmLabel: 'Replace link',
    successMessage: 'Link replaced',
  },
  revoke: {
    title: 'Turn off your calendar link?',
    message: 'Calendars that use it stop updating. Your bookings stay as they are.',
    confirmLabel: 'Turn off link',
    successMessage: 'Link turned off',
  },
};

interface SubscriptionDialogProps {
  change: SubscriptionChange;
  visible: boolean;
  onClose: () => void;
}

export function SubscriptionDialog({
  change,
  visible,
  onClose,
}: SubscriptionDialogProps): ReactElement {
  const mutation = useChangeCalendarSubscription();
  const { successMessage, ...texts } = DIALOG_TEXTS[change];

  function reportSuccess(): void {
    onClose();
    showToast(successMessage);
  }

  return (
    <MutationDialog
      {...texts}
      visible={visible}
      icon="link-variant-off"
      destructive
      mutation={mutation}
      onConfirm={() => mutation.mutate(change, { onSuccess: reportSuccess })}
      onCancel={onClose}
    />
  );
}
