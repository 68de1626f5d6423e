import type { Registration } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Card, EmptyView, Page, SearchField, Stack, TopBar } from '../../components/common';
import { OfflineBar, PagedListView, showErrorToast } from '../../components/data';
import { PersonRowSkeleton } from '../../components/teachers/PersonRow';
import { useEvent } from '../../hooks/data/useEvent';
import { useCheckIn, useRegistrations } from '../../hooks/data/useRegistrations';
import { useEventStats } from '../../hooks/data/useStudio';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { StackScreenProps } from '../../types/routes';
import { CapacityBar } from './parts/CapacityBar';
import { EventIdentity } from './parts/EventIdentity';
import { GroupedListItem } from './parts/GroupedListItem';
import { RegistrationRow } from './parts/RegistrationRow';
import { RegistrationsFooter } from './parts/RegistrationsFooter';

function EmptyRegistrations({ isFiltered }: { isFiltered: boolean }): ReactElement {
  return isFiltered ? (
    <EmptyView
      icon="account-search-outline"
      title="Nobody by that name"
      message="Check the spelling, or try their first name."
    />
  ) : (
    <EmptyView
      icon="clipboard-text-outline"
      title="No registrations"
      message="People appear here as they book, ready to be checked in at the door."
    />
  );
}

export function RegistrationsScreen({ route }: StackScreenProps<'Registrations'>): ReactElement {
  const { eventId } = route.params;
  const now = useNow();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const { data: event, refetch: refetchEvent } = useEvent(eventId);
  const { data: stats, refetch: refetchStats } = useEventStats(eventId, 'single');
  const { query, registrations } = useRegistrations(eventId, debouncedText);
  const checkIn = useCheckIn(eventId);
  const isFiltered = searchText !== '' || debouncedText !== '' || query.isPlaceholderData;
  const isEmpty = query.data?.length === 0 && !isFiltered;

  function toggleCheckIn({ id, checkedIn }: Registration): void {
    checkIn.mutateAsync({ bookingId: id, checkedIn: !checkedIn }).catch(showErrorToast);
  }

  const listHeader = (
    <Stack style={styles.listHeader}>
      {event && (
        <Card>
          <EventIdentity event={event} now={now} />
          {event.status === 'cancelled' ? (
            <Banner tone="neutral" icon="calendar-remove" message="This event is cancelled." />
          ) : (
            <CapacityBar event={event} detail={stats ? `${stats.checkedInCount} checked in` : ''} />
          )}
        </Card>
      )}
      {!isEmpty && (
        <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
      )}
    </Stack>
  );

  return (
    <Page
      scroll={false}
      header={
        <>
          <TopBar title="Registrations" />
          <OfflineBar updatedAt={query.dataUpdatedAt} />
        </>
      }
      footer={event && !isEmpty && <RegistrationsFooter event={event} />}
    >
      <PagedListView
        query={query}
        data={registrations}
        keyExtractor={registration => registration.id}
        renderItem={({ item, index }) => (
          <GroupedListItem index={index} itemCount={registrations.length}>
            <RegistrationRow registration={item} disabled={isOffline} onToggle={toggleCheckIn} />
          </GroupedListItem>
        )}
        ItemSeparatorComponent={null}
        onRefresh={() => void Promise.all([refetchEvent(), refetchStats()])}
        ListHeaderComponent={listHeader}
        skeleton={<PersonRowSkeleton />}
        empty={<EmptyRegistrations isFiltered={isFiltered} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
