import type { PersonSummary } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useSetBlocked } from '../../hooks/data/useSafety';
import { formatPersonName } from '../../utils/names';
import { showToast } from '../common';
import { MutationDialog } from '../data';

export type BlockAction = 'block' | 'unblock';

const TEXTS = {
  block: {
    verb: 'Block',
    result: 'blocked',
    message:
      'They’ll leave your Feed and Discover, and can’t follow you or book with you. Existing bookings stay. We won’t tell them.',
  },
  unblock: {
    verb: 'Unblock',
    result: 'unblocked',
    message: 'You’ll be able to find, follow and book with each other again.',
  },
};

interface BlockDialogProps {
  visible: boolean;
  action: BlockAction;
  person: PersonSummary;
  onClose: () => void;
}

export function BlockDialog({ visible, action, person, onClose }: BlockDialogProps): ReactElement {
  const setBlocked = useSetBlocked(person.id);
  const name = formatPersonName(person);
  const isBlocking = action === 'block';
  const { verb, result, message } = TEXTS[action];

  function handleSuccess(): void {
    onClose();
    showToast(`${name} is ${result}`);
  }

  return (
    <MutationDialog
      visible={visible}
      icon={isBlocking ? 'account-cancel-outline' : 'account-check-outline'}
      title={`${verb} ${name}?`}
      message={message}
      confirmLabel={verb}
      destructive={isBlocking}
      mutation={setBlocked}
      onConfirm={() => setBlocked.mutate(isBlocking, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
