import type { ReactElement } from 'react';
import { ConfirmDialog, showToast } from '../../../components/common';
import { useDeleteMessage } from '../../../hooks/data/useMessages';
import { getErrorMessage } from '../../../services/requestError';

interface DeleteMessageDialogProps {
  /** Null hides the dialog. */
  messageId: string | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteMessageDialog({
  messageId,
  onClose,
  onDeleted,
}: DeleteMessageDialogProps): ReactElement {
  const deletion = useDeleteMessage();

  function closeDialog(): void {
    deletion.reset();
    onClose();
  }

  function finishDeletion(): void {
    closeDialog();
    showToast('Message deleted');
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      visible={messageId !== null}
      icon="trash-can-outline"
      title="Delete this message?"
      message="It will leave everyone’s Feed. Notifications and e-mails that have arrived cannot be taken back."
      confirmLabel="Delete message"
      cancelLabel="Keep it"
      destructive
      busy={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => messageId && deletion.mutate(messageId, { onSuccess: finishDeletion })}
      onCancel={closeDialog}
    />
  );
}
