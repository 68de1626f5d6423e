import { EVENT_TYPE_LABELS, type FeedItem, type YogaEvent } from '@unfurl/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconDisc, Stack, Text } from '../../../components/common';
import { EventCard, EventCardSkeleton } from '../../../components/events/EventCard';
import { MessageCard, MessageCardSkeleton } from '../../../components/messages/MessageCard';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { spacing } from '../../../theme';

interface FeedCardProps {
  item: FeedItem;
  now: Date;
}

function getSeriesLabel({ seriesId, type }: YogaEvent): string | undefined {
  if (!seriesId) return undefined;
  return type === 'other' ? 'Weekly' : `Weekly ${EVENT_TYPE_LABELS[type].toLowerCase()}`;
}

export const FeedCard = memo(function FeedCard({ item, now }: FeedCardProps): ReactElement {
  const { openEvent, openMessage } = useDetailNavigation();
  if (item.kind === 'message') {
    return <MessageCard message={item.message} now={now} onPress={openMessage} />;
  }
  return (
    <EventCard
      event={item.event}
      now={now}
      coverLabel={getSeriesLabel(item.event)}
      onPress={openEvent}
    />
  );
});

export function FeedSkeleton(): ReactElement {
  return (
    <Stack>
      <EventCardSkeleton count={1} />
      <MessageCardSkeleton count={2} />
    </Stack>
  );
}

export function FeedFooter(): ReactElement {
  return (
    <Stack gap="sm" align="center" style={styles.footer}>
      <IconDisc icon="check" size={40} />
      <Text variant="detail" color="inkMuted">
        That’s everything for now
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.xl } });
