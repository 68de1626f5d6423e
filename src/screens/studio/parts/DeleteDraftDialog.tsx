import type { ReactElement } from 'react';
import { showToast } from '../../../components/common';
import { MutationDialog } from '../../../components/data';
import { useCancelEvent } from '../../../hooks/data/useEventMutations';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { EventDialogProps } from './eventDialogProps';

export function DeleteDraftDialog({ event, visible, onClose }: EventDialogProps): ReactElement {
  const navigation = useStackNavigation();
  const deletion = useCancelEvent(event.id);

  function handleSuccess(): void {
    onClose();
    showToast('Draft deleted');
    navigation.goBack();
  }

  return (
    <MutationDialog
      visible={visible}
      icon="trash-can-outline"
      title="Delete this draft?"
      message={
        event.seriesId
          ? 'All its weekly dates go with it. This can’t be undone.'
          : 'This can’t be undone.'
      }
      confirmLabel="Delete draft"
      cancelLabel="Keep it"
      destructive
      mutation={deletion}
      onConfirm={() =>
        deletion.mutate({ scope: 'following', note: null }, { onSuccess: handleSuccess })
      }
      onCancel={onClose}
    />
  );
}
