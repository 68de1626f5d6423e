import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../common';

interface DiscardConfirmation {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call it after a successful save, before navigating away. */
  skipConfirmation: () => void;
}

/** While `hasChanges` is true, asks before a button, gesture or link removes the screen. */
export function useDiscardConfirmation(hasChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const isSkipped = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSkipped.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  function skipConfirmation(): void {
    isSkipped.current = true;
  }

  const discardDialog = (
    <ConfirmDialog
      visible={pendingAction !== null}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardChanges}
      onCancel={() => setPendingAction(null)}
    />
  );

  return { discardDialog, skipConfirmation };
}
