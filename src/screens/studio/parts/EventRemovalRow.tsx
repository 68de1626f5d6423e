import type { YogaEvent } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../components/common';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { isEventEditable } from '../../../utils/eventEdits';
import { CancelEventSheet } from './CancelEventSheet';
import { DeleteDraftDialog } from './DeleteDraftDialog';

/** Cancels a published event or deletes a draft. The dialog stays mounted so that it can close. */
export function EventRemovalRow({ event, now }: { event: YogaEvent; now: Date }): ReactElement {
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const wasPublished = event.publishedAt !== null;
  const RemovalDialog = wasPublished ? CancelEventSheet : DeleteDraftDialog;

  return (
    <>
      {isEventEditable(event, now) && (
        <ListGroup>
          <ListRow
            icon={wasPublished ? 'calendar-remove' : 'trash-can-outline'}
            label={wasPublished ? 'Cancel event' : 'Delete draft'}
            destructive
            trailing={null}
            disabled={isOffline}
            onPress={() => setIsDialogOpen(true)}
          />
        </ListGroup>
      )}
      <RemovalDialog event={event} visible={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}
