import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog, ListRow } from '../../../components/common';
import { queryKeys } from '../../../hooks/data/queryKeys';
import { useWaiveRefund } from '../../../hooks/data/useRefunds';
import { getErrorMessage } from '../../../services/requestError';

export function WaiveRefundRow({ refundId }: { refundId: string }): ReactElement {
  const queryClient = useQueryClient();
  const waiveRefund = useWaiveRefund();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleWaived(): void {
    setIsConfirming(false);
    void queryClient.invalidateQueries({ queryKey: queryKeys.deletionBlockers });
  }

  return (
    <>
      <ListRow
        icon="cash-remove"
        label="Stop waiting for this refund"
        destructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Stop waiting for this refund?"
        message="We’ll stop following it up, so you may not get the money back. This can’t be undone."
        confirmLabel="Stop waiting"
        cancelLabel="Keep waiting"
        destructive
        busy={waiveRefund.isPending}
        error={waiveRefund.error && getErrorMessage(waiveRefund.error)}
        onConfirm={() => waiveRefund.mutate(refundId, { onSuccess: handleWaived })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
