import type { YogaEvent } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../components/common';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { isEventEditable } from '../../../utils/eventEdits';
import { CancelEventSheet } from './CancelEventSheet';
import { DeleteDraftDialog } from './DeleteDraftDialog';

export function EventActionList({ event, now }: { event: YogaEvent; now: Date }): ReactElement {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const params = { eventId: event.id };
  const wasPublished = event.publishedAt !== null;
  const isEditable = isEventEditable(event, now);
  const hasPrivateLocation = event.addressPrivate || event.mode === 'online';
  const RemovalDialog = wasPublished ? CancelEventSheet : DeleteDraftDialog;

  return (
    <>
      <ListGroup>
        {wasPublished && (
          <ListRow
            icon="clipboard-check-outline"
            label="Registrations"
            onPress={() => navigation.navigate('Registrations', params)}
          />
        )}
        {event.bookedCount > 0 && (
          <ListRow
            icon="message-text-outline"
            label="Message attendees"
            onPress={() => navigation.navigate('Composer', params)}
          />
        )}
        <ListRow
          icon="eye-outline"
          label="View as a student"
          description={hasPrivateLocation ? 'As one who has booked' : undefined}
          onPress={() => navigation.push('Event', params)}
        />
        {isEditable && (
          <ListRow
            icon="content-copy"
            label="Duplicate"
            onPress={() => navigation.navigate('EventEditor', { duplicateOfId: event.id })}
          />
        )}
      </ListGroup>
      {isEditable && (
        <ListGroup>
          <ListRow
            icon={wasPublished ? 'calendar-remove' : 'trash-can-outline'}
            label={wasPublished ? 'Cancel event' : 'Delete draft'}
            destructive
            disabled={isOffline}
            onPress={() => setIsDialogOpen(true)}
          />
        </ListGroup>
      )}
      <RemovalDialog event={event} visible={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}
