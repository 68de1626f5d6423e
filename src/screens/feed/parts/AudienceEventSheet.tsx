import type { ReactElement } from 'react';
import { EmptyView, OptionRow, Sheet, Skeleton, SkeletonGroup } from '../../../components/common';
import { PagedListView } from '../../../components/data';
import { useStudioEvents } from '../../../hooks/data/useStudio';
import { useNow } from '../../../hooks/useNow';
import { sizes } from '../../../theme';
import { formatEventStart } from '../../../utils/eventTimes';
import { formatCount } from '../../../utils/numbers';
import { joinParts } from '../../../utils/text';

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
      ItemSeparatorComponent={null}
      renderItem={({ item: event }) => (
        <OptionRow
          icon="calendar-blank-outline"
          label={event.title}
          description={joinParts([
            formatEventStart(event, now),
            formatCount(event.bookedCount, 'attendee'),
          ])}
          selected={event.id === selectedId}
          onPress={() => onSelect(event.id)}
        />
      )}
      skeleton={
        <SkeletonGroup count={4}>
          <Skeleton height={sizes.listRow} radius="control" />
        </SkeletonGroup>
      }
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
