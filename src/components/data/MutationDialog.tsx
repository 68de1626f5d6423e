import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { getErrorMessage } from '../../services/requestError';
import { ConfirmDialog } from '../common';

interface MutationDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'busy' | 'error'> {
  /** The mutation that `onConfirm` starts. */
  mutation: { isPending: boolean; error: Error | null; reset: () => void };
}

/** A ConfirmDialog that shows the state of `mutation`, and clears its error on closing. */
export function MutationDialog({ mutation, ...dialogProps }: MutationDialogProps): ReactElement {
  const { isPending, error, reset } = mutation;
  const { visible } = dialogProps;

  useEffect(() => {
    if (error && !visible) reset();
  }, [error, visible, reset]);

  return (
    <ConfirmDialog {...dialogProps} busy={isPending} error={error && getErrorMessage(error)} />
  );
}
