import { useState, type ReactElement } from 'react';
import { ListRow } from '../../../components/common';
import { MutationDialog } from '../../../components/data';
import { useRefundAction } from '../../../hooks/data/useRefunds';

export function WaiveRefundRow({ refundId }: { refundId: string }): ReactElement {
  const waiveRefund = useRefundAction('waive');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="cash-remove"
        label="Stop waiting for this refund"
        destructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <MutationDialog
        visible={isConfirming}
        title="Stop waiting for this refund?"
        message="We’ll stop following it up, so you may not get the money back. This can’t be undone."
        confirmLabel="Stop waiting"
        cancelLabel="Keep waiting"
        destructive
        mutation={waiveRefund}
        onConfirm={() => waiveRefund.mutate(refundId, { onSuccess: () => setIsConfirming(false) })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
