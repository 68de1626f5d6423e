import { useState, type ReactElement } from 'react';
import { Button, showToast } from '../../../components/common';
import { MutationDialog } from '../../../components/data';
import { useDeleteUser } from '../../../hooks/data/useAccount';
import { hasErrorCode } from '../../../services/requestError';

export function DeletionButton({ disabled }: { disabled: boolean }): ReactElement {
  const deleteUser = useDeleteUser();
  const [isConfirming, setIsConfirming] = useState(false);

  // Success unmounts this component, after which the callbacks of `mutate` would not run.
  async function confirmDeletion(): Promise<void> {
    try {
      await deleteUser.mutateAsync();
      showToast('Your account has been deleted');
    } catch (error) {
      // The screen lists new blockers. The dialog shows any other error.
      if (hasErrorCode(error, 'deletion_blocked')) setIsConfirming(false);
    }
  }

  return (
    <>
      <Button
        label="Delete my account"
        variant="danger"
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      <MutationDialog
        visible={isConfirming}
        icon="trash-can-outline"
        title="Delete your account?"
        message="Your profile will be erased for good, and you’ll be signed out on every phone."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        destructive
        mutation={deleteUser}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
