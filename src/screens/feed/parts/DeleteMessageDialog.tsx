import type { ReactElement } from 'react';
import { showToast } from '../../../components/common';
import { MutationDialog } from '../../../components/data';
import { useDeleteMessage } from '../../../hooks/data/useMessages';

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

  function finishDeletion(): void {
    onClose();
    showToast('Message deleted');
    onDeleted?.();
  }

  return (
    <MutationDialog
      visible={messageId !== null}
      icon="trash-can-outline"
      title="Delete this message?"
      message="It will leave everyone’s Feed. Notifications and e-mails that have arrived cannot be taken back."
      confirmLabel="Delete message"
      cancelLabel="Keep it"
      destructive
      mutation={deletion}
      onConfirm={() => messageId && deletion.mutate(messageId, { onSuccess: finishDeletion })}
      onCancel={onClose}
    />
  );
}
