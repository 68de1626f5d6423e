import type { EventSearchQuery } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton, Stack } from '../../../../components/common';
import { EventRow, EventRowSkeleton } from '../../../../components/events/EventRow';
import { useEventSearch } from '../../../../hooks/data/useSearch';
import { useDetailNavigation } from '../../../../hooks/useDetailNavigation';
import { useNow } from '../../../../hooks/useNow';
import { spacing } from '../../../../theme';
import { RetryBanner } from './RetryBanner';

const CARD_GAP = spacing.sm;

interface PinEventCarouselProps {
  query: Partial<EventSearchQuery>;
  onClose: () => void;
}

/** The events of the selected pin. The edge of the next card shows that the row scrolls. */
export function PinEventCarousel({ query, onClose }: PinEventCarouselProps): ReactElement {
  const now = useNow();
  const { openEvent } = useDetailNavigation();
  const eventsQuery = useEventSearch(query);
  const [cardWidth, setCardWidth] = useState(0);

  function loadNextPage(): void {
    if (eventsQuery.hasNextPage && !eventsQuery.isFetching) void eventsQuery.fetchNextPage();
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width - 2 * spacing.gutter)}
    >
      <View style={styles.closeButton}>
        <IconButton icon="close" label="Hide these events" variant="raised" onPress={onClose} />
      </View>
      {eventsQuery.data && cardWidth > 0 ? (
        <FlatList
          horizontal
          data={eventsQuery.data}
          keyExtractor={event => event.id}
          renderItem={({ item }) => (
            <View style={{ width: cardWidth, marginHorizontal: CARD_GAP / 2 }}>
              <EventRow event={item} now={now} onPress={openEvent} />
            </View>
          )}
          initialNumToRender={3}
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
          onEndReached={loadNextPage}
        />
      ) : (
        <Stack gutter style={styles.status}>
          {eventsQuery.error ? <RetryBanner query={eventsQuery} /> : <EventRowSkeleton count={1} />}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom offset leaves the map's attribution visible.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  closeButton: { alignSelf: 'flex-end', marginRight: spacing.gutter },
  cards: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.gutter - CARD_GAP / 2,
    paddingVertical: spacing.sm,
  },
  status: { paddingVertical: spacing.sm },
});
