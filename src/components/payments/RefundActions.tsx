import { formatMoney, needsTeacherAction, type Refund } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { useRefundAction } from '../../hooks/data/useRefunds';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, showToast, Stack } from '../common';
import { MutationDialog, showErrorToast } from '../data';

interface RefundActionsProps {
  refund: Refund;
  studentName: string;
}

const DOUBLE_PAYMENT_WARNING =
  'The card refund may still go through, so check your payout account first.';

function showRetryResult({ status }: Refund): void {
  if (status === 'failed') showToast('The refund failed again.', { tone: 'danger' });
  else showToast(status === 'succeeded' ? 'Refund sent' : 'Refund requested again');
}

/** What a teacher can do about a delayed or failed refund. It renders nothing for any other. */
export function RefundActions({ refund, studentName }: RefundActionsProps): ReactElement | null {
  const isOffline = useIsOffline();
  const retry = useRefundAction('retry');
  const repayment = useRefundAction('repaid');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!needsTeacherAction(refund)) return null;

  const amount = formatMoney(refund.amountMinor, refund.currency);
  const consequence =
    refund.status === 'delayed' ? DOUBLE_PAYMENT_WARNING : 'This can’t be undone.';
  return (
    <Stack gap="sm">
      <Button
        label="Send again"
        variant="secondary"
        compact
        busy={retry.isPending}
        disabled={isOffline}
        onPress={() => void retry.mutateAsync(refund.id).then(showRetryResult, showErrorToast)}
      />
      <Button
        label="Repaid another way"
        variant="outline"
        compact
        disabled={isOffline || retry.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      <MutationDialog
        visible={isDialogOpen}
        icon="hand-coin-outline"
        title={`Did you repay ${amount}?`}
        message={`We’ll tell ${studentName} that you repaid them yourself. ${consequence}`}
        confirmLabel="Mark as repaid"
        cancelLabel="Not yet"
        mutation={repayment}
        onConfirm={() => repayment.mutate(refund.id, { onSuccess: () => setIsDialogOpen(false) })}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Stack>
  );
}
