import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../services/requestError';
import { ConfirmDialog } from '../common';

const OFFLINE_MESSAGE = 'You’re offline. This needs a connection.';

interface MutationDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'busy' | 'disabled' | 'error'
> {
  /** The mutation that `onConfirm` starts. */
  mutation: { isPending: boolean; error: Error | null; reset: () => void };
}

/** A ConfirmDialog that shows the state of `mutation`, and clears its error on closing. */
export function MutationDialog({ mutation, ...dialogProps }: MutationDialogProps): ReactElement {
  const { isPending, error, reset } = mutation;
  const { visible } = dialogProps;
  const isOffline = useIsOffline();
  const errorMessage = error && getErrorMessage(error);

  useEffect(() => {
    if (error && !visible) reset();
  }, [error, visible, reset]);

  return (
    <ConfirmDialog
      {...dialogProps}
      busy={isPending}
      disabled={isOffline}
      error={isOffline ? OFFLINE_MESSAGE : errorMessage}
    />
  );
}
