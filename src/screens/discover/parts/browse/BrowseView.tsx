import { useScrollToTop } from '@react-navigation/native';
import { YOGA_STYLES } from '@unfurl/contract';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { listContentStyle, Section } from '../../../../components/common';
import { QueryView, useRefreshControl } from '../../../../components/data';
import { EventRow, EventRowSkeleton } from '../../../../components/events/EventRow';
import { StyleTileGrid } from '../../../../components/styles/StyleTileGrid';
import { SuggestedTeachers } from '../../../../components/teachers/SuggestedTeachers';
import { useEventSearch, useTeacherSuggestions } from '../../../../hooks/data/useSearch';
import { useDetailNavigation } from '../../../../hooks/useDetailNavigation';
import { useNow } from '../../../../hooks/useNow';
import { useCurrentUser } from '../../../../hooks/useSession';
import { spacing } from '../../../../theme';
import { buildCircleQuery, buildEventQuery } from '../../search/queries';
import type { ResultListView, SearchPartProps } from '../discoverView';
import { NoEventsView } from '../results/NoEventsView';

const SUGGESTION_COUNT = 10;
const UPCOMING_EVENT_COUNT = 4;

interface BrowseViewProps extends SearchPartProps {
  onViewChange: (view: ResultListView) => void;
}

export function BrowseView({ criteria, onChange, onViewChange }: BrowseViewProps): ReactElement {
  const now = useNow();
  const { styles: favouriteStyles } = useCurrentUser();
  const { openEvent } = useDetailNavigation();
  const suggestionsQuery = useTeacherSuggestions({
    ...buildCircleQuery(criteria),
    limit: SUGGESTION_COUNT,
  });
  const eventsQuery = useEventSearch({ ...buildEventQuery(criteria), limit: UPCOMING_EVENT_COUNT });

  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const refreshControl = useRefreshControl(() => {
    void suggestionsQuery.refetch();
    return eventsQuery.refetch();
  });

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <SuggestedTeachers query={suggestionsQuery} onSeeAll={() => onViewChange('teachers')} />
      <Section
        title={criteria.place ? 'On soon nearby' : 'On soon'}
        action={{
          label: 'See all',
          'aria-label': 'See all events',
          onPress: () => onViewChange('events'),
        }}
      >
        <QueryView query={eventsQuery} skeleton={<EventRowSkeleton count={UPCOMING_EVENT_COUNT} />}>
          {events =>
            events.length > 0 ? (
              events.map(event => (
                <EventRow key={event.id} event={event} now={now} onPress={openEvent} />
              ))
            ) : (
              <NoEventsView title="Nothing on here yet" criteria={criteria} onChange={onChange} />
            )
          }
        </QueryView>
      </Section>
      <Section title="Browse by style">
        <StyleTileGrid
          yogaStyles={[...new Set([...favouriteStyles, ...YOGA_STYLES])]}
          onPress={yogaStyle => onChange({ styles: [yogaStyle] })}
        />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...listContentStyle, gap: spacing.xl } });
