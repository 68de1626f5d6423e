import type { ReactElement } from 'react';
import { EmptyView, RadioCard, Sheet } from '../../../components/common';
import { PagedListView } from '../../../components/data';
import { EventThumbnail } from '../../../components/events/EventCover';
import { EventRowSkeleton } from '../../../components/events/EventRow';
import { useStudioEvents } from '../../../hooks/data/useStudio';
import { useNow } from '../../../hooks/useNow';
import { formatEventStart } from '../../../utils/eventTimes';
import { formatCount } from '../../../utils/numbers';

const THUMBNAIL_SIZE = 56;

interface EventOptionsProps {
  selectedId: string | null;
  onSelect: (eventId: string) => void;
}

interface AudienceEventSheetProps extends EventOptionsProps {
  visible: boolean;
  onClose: () => void;
}

function EventOptions({ selectedId, onSelect }: EventOptionsProps): ReactElement {
  const query = useStudioEvents('published');
  const now = useNow();
  return (
    <PagedListView
      query={query}
      data={query.data?.filter(event => event.status !== 'cancelled')}
      keyExtractor={event => event.id}
      renderItem={({ item: event }) => (
        <RadioCard
          picture={<EventThumbnail event={event} size={THUMBNAIL_SIZE} />}
          label={event.title}
          description={`${formatEventStart(event, now)}\n${formatCount(event.bookedCount, 'attendee')}`}
          selected={event.id === selectedId}
          onPress={() => onSelect(event.id)}
        />
      )}
      skeleton={<EventRowSkeleton count={4} />}
      empty={
        <EmptyView
          icon="calendar-blank-outline"
          title="No upcoming events"
          message="Once you publish an event, you can write to the people who book it."
        />
      }
    />
  );
}

export function AudienceEventSheet({
  visible,
  onClose,
  ...optionsProps
}: AudienceEventSheetProps): ReactElement {
  return (
    <Sheet visible={visible} title="Choose an event" fullHeight scroll={false} onClose={onClose}>
      <EventOptions {...optionsProps} />
    </Sheet>
  );
}
