import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/common';
import { useCurrentUser } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface PayoutsRequiredDialogProps {
  visible: boolean;
  isPublished: boolean;
  onClose: () => void;
}

export function PayoutsRequiredDialog({
  visible,
  isPublished,
  onClose,
}: PayoutsRequiredDialogProps): ReactElement {
  const navigation = useStackNavigation();
  const hasAccount = useCurrentUser().teacher?.payoutStatus !== 'none';
  const outcome = isPublished
    ? 'Your changes are not saved yet.'
    : 'Your event is saved as a draft.';

  function openPayouts(): void {
    onClose();
    navigation.navigate('Payouts');
  }

  return (
    <ConfirmDialog
      visible={visible}
      icon="bank-plus"
      title={hasAccount ? 'Payouts are not active yet' : 'Connect payouts first'}
      message={`A paid event needs an active payout account, so that students can pay you. ${outcome}`}
      confirmLabel={hasAccount ? 'See payouts' : 'Connect payouts'}
      onConfirm={openPayouts}
      onCancel={onClose}
    />
  );
}
