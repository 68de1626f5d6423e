import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { StudioEventGroup, StudioSummary, YogaEvent } from '@unfurl/contract';
import { useCallback, useState, type ReactElement } from 'react';
import {
  Button,
  IconButton,
  Page,
  Section,
  SegmentedControl,
  Stack,
  TabHeader,
  type Option,
} from '../../components/common';
import { OfflineBar, PagedListView } from '../../components/data';
import { EventRowSkeleton } from '../../components/events/EventRow';
import { queryKeys } from '../../hooks/data/queryKeys';
import { useStudioEvents, useStudioSummary } from '../../hooks/data/useStudio';
import { useNow } from '../../hooks/useNow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { createThemedStyles } from '../../theme';
import { formatCount, formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { EmptyEventGroup } from './parts/EmptyEventGroup';
import { OwnEventRow } from './parts/OwnEventRow';
import { StudioOverview } from './parts/StudioOverview';

const GROUP_OPTIONS: Option<StudioEventGroup>[] = [
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
  { value: 'past', label: 'Past' },
];

function formatSubtitle(summary: StudioSummary | undefined): string {
  if (!summary?.upcomingEventCount) return 'Your classes and students';
  return joinParts([
    `${formatNumber(summary.upcomingEventCount)} upcoming`,
    formatCount(summary.upcomingBookingCount, 'booking'),
  ]);
}

export function StudioScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const now = useNow();
  const [group, setGroup] = useState<StudioEventGroup>('published');
  const events = useStudioEvents(group);
  const { data: summary, refetch: refetchSummary } = useStudioSummary();

  // No socket frame reports a new follower.
  useFocusEffect(useCallback(() => void refetchSummary(), [refetchSummary]));

  const openEvent = useCallback(
    (event: YogaEvent) => navigation.navigate('ManageEvent', { eventId: event.id }),
    [navigation],
  );

  function refreshOverview(): void {
    void refetchSummary();
    void queryClient.invalidateQueries({ queryKey: queryKeys.payouts });
  }

  return (
    <Page
      scroll={false}
      header={
        <>
          <TabHeader
            title="Studio"
            subtitle={formatSubtitle(summary)}
            actions={
              <IconButton
                icon="message-plus-outline"
                label="New message"
                onPress={() => navigation.navigate('Composer')}
              />
            }
          />
          <OfflineBar updatedAt={events.dataUpdatedAt} />
        </>
      }
      footer={
        <Button label="New event" icon="plus" onPress={() => navigation.navigate('EventEditor')} />
      }
    >
      <PagedListView
        query={events}
        data={events.data}
        keyExtractor={event => event.id}
        renderItem={({ item }) => <OwnEventRow event={item} now={now} onPress={openEvent} />}
        onRefresh={refreshOverview}
        ListHeaderComponent={
          <Stack gap="xl" style={styles.listHeader}>
            <StudioOverview now={now} />
            <Section title="My events">
              <SegmentedControl
                label="My events"
                options={GROUP_OPTIONS}
                value={group}
                onChange={setGroup}
              />
            </Section>
          </Stack>
        }
        skeleton={<EventRowSkeleton count={3} />}
        empty={<EmptyEventGroup group={group} />}
      />
    </Page>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  listHeader: { paddingBottom: spacing.md },
}));
