import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Button, Page, TopBar } from '../../components/common';
import { getAvailableData, OfflineBar, QueryView, useRefreshControl } from '../../components/data';
import { EventCardSkeleton } from '../../components/events/EventCard';
import { ShareButton } from '../../components/sharing/ShareButton';
import { useEvent } from '../../hooks/data/useEvent';
import { useNow } from '../../hooks/useNow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { StackScreenProps } from '../../types/routes';
import { isEventEditable } from '../../utils/eventEdits';
import { AttendanceCard } from './parts/AttendanceCard';
import { EventActionTiles } from './parts/EventActionTiles';
import { EventRemovalRow } from './parts/EventRemovalRow';
import { OwnEventSummary } from './parts/OwnEventSummary';

function MainAction({ event, now }: { event: YogaEvent; now: Date }): ReactElement {
  const navigation = useStackNavigation();
  return isEventEditable(event, now) ? (
    <Button
      label={event.status === 'draft' ? 'Edit and publish' : 'Edit event'}
      icon="pencil-outline"
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
    />
  ) : (
    <Button
      label="Run it again"
      icon="content-copy"
      onPress={() => navigation.navigate('EventEditor', { duplicateOfId: event.id })}
    />
  );
}

export function ManageEventScreen({ route }: StackScreenProps<'ManageEvent'>): ReactElement {
  const query = useEvent(route.params.eventId);
  const availableEvent = getAvailableData(query);
  const refreshControl = useRefreshControl(query.refetch);
  const now = useNow();
  const shareButton = availableEvent?.status === 'published' && (
    <ShareButton collection="events" id={availableEvent.id} title={availableEvent.title} />
  );

  return (
    <Page
      gap="md"
      refreshControl={refreshControl}
      header={
        <>
          <TopBar title="Manage event" actions={shareButton} />
          <OfflineBar updatedAt={query.dataUpdatedAt} />
        </>
      }
      footer={availableEvent && <MainAction event={availableEvent} now={now} />}
    >
      <QueryView query={query} skeleton={<EventCardSkeleton count={1} />}>
        {event => (
          <>
            <OwnEventSummary event={event} now={now} />
            {event.publishedAt !== null && <AttendanceCard event={event} />}
            <EventActionTiles event={event} now={now} />
            <EventRemovalRow event={event} now={now} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
