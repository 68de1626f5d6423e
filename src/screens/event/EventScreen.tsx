import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';
import { getAvailableData, OfflineBar, QueryView } from '../../components/data';
import { useWatchedEvent } from '../../hooks/data/useWatchedEvent';
import { useCurrentUser } from '../../hooks/useSession';
import type { StackScreenProps } from '../../types/routes';
import { getEventActionState } from '../../utils/eventActions';
import { ActionBar } from './parts/ActionBar';
import { CoverScrollView } from './parts/CoverScrollView';
import { EventContent } from './parts/EventContent';
import { EventSkeleton } from './parts/EventSkeleton';
import { useEventClock } from './parts/useEventClock';

export function EventScreen({ route }: StackScreenProps<'Event'>): ReactElement {
  const user = useCurrentUser();
  const eventQuery = useWatchedEvent(route.params.eventId);
  const now = useEventClock(eventQuery);
  const event = getAvailableData(eventQuery);
  const partProps = event && { event, now, state: getEventActionState(event, user.id, now) };

  return (
    <Page
      scroll={false}
      header={
        <>
          {!event && <TopBar title="Event" />}
          <OfflineBar updatedAt={eventQuery.dataUpdatedAt} />
        </>
      }
      footer={partProps && <ActionBar {...partProps} />}
    >
      <QueryView query={eventQuery} skeleton={<EventSkeleton />}>
        {() =>
          partProps && (
            <CoverScrollView event={partProps.event} onRefresh={eventQuery.refetch}>
              <EventContent {...partProps} />
            </CoverScrollView>
          )
        }
      </QueryView>
    </Page>
  );
}
