import type { Message } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/common';
import { SafetyMenu } from '../../../components/safety/SafetyMenu';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCurrentUser } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { DeleteMessageDialog } from './DeleteMessageDialog';

/** The author can delete a message, and anyone else can report it. */
export function MessageActions({ message }: { message: Message }): ReactElement {
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (message.authorId !== user.id) {
    return (
      <SafetyMenu
        person={message.author}
        reportTarget={{ targetType: 'message', targetId: message.id }}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        disabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
      />
      <DeleteMessageDialog
        messageId={isDialogOpen ? message.id : null}
        onClose={() => setIsDialogOpen(false)}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
