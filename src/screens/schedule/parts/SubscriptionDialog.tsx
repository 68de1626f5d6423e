import type { ReactElement } from 'react';
import { ConfirmDialog, showToast } from '../../../components/common';
import {
  useChangeCalendarSubscription,
  type SubscriptionChange,
} from '../../../hooks/data/useCalendarSubscription';
import { getErrorMessage } from '../../../services/requestError';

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

  function closeDialog(): void {
    mutation.reset();
    onClose();
  }

  function reportSuccess(): void {
    closeDialog();
    showToast(successMessage);
  }

  return (
    <ConfirmDialog
      {...texts}
      visible={visible}
      icon="link-variant-off"
      destructive
      busy={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(change, { onSuccess: reportSuccess })}
      onCancel={closeDialog}
    />
  );
}
