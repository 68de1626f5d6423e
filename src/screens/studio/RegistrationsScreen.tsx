import type { Registration } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Card,
  EmptyView,
  Page,
  Row,
  SearchField,
  Stack,
  TopBar,
} from '../../components/common';
import { OfflineBar, PagedListView, showErrorToast } from '../../components/data';
import { PersonRowSkeleton } from '../../components/teachers/PersonRow';
import { useEvent } from '../../hooks/data/useEvent';
import {
  useCheckIn,
  useRegistrations,
  useShareRegistrations,
} from '../../hooks/data/useRegistrations';
import { useEventStats } from '../../hooks/data/useStudio';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { StackScreenProps } from '../../types/routes';
import { formatEventDay } from '../../utils/eventTimes';
import { joinParts } from '../../utils/text';
import { CapacityBar } from './parts/CapacityBar';
import { RegistrationCard } from './parts/RegistrationCard';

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
      message="People appear here as they book, ready to be ticked in at the door."
    />
  );
}

export function RegistrationsScreen({
  navigation,
  route,
}: StackScreenProps<'Registrations'>): ReactElement {
  const { eventId } = route.params;
  const now = useNow();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const { data: event, refetch: refetchEvent } = useEvent(eventId);
  const { data: stats, refetch: refetchStats } = useEventStats(eventId, 'single');
  const { query, registrations } = useRegistrations(eventId, debouncedText);
  const checkIn = useCheckIn(eventId);
  const csvExport = useShareRegistrations();

  function toggleCheckIn({ id, checkedIn }: Registration): void {
    checkIn.mutateAsync({ bookingId: id, checkedIn: !checkedIn }).catch(showErrorToast);
  }

  const footer = event && (
    <Row>
      <Button
        label="Export CSV"
        variant="outline"
        fill
        busy={csvExport.isPending}
        disabled={isOffline}
        onPress={() => csvExport.mutate(event, { onError: showErrorToast })}
      />
      {event.bookedCount > 0 && (
        <Button
          label="Message"
          aria-label="Message attendees"
          icon="message-text-outline"
          fill
          onPress={() => navigation.navigate('Composer', { eventId })}
        />
      )}
    </Row>
  );

  const listHeader = (
    <Stack style={styles.listHeader}>
      {event?.status === 'cancelled' && (
        <Banner tone="neutral" icon="calendar-remove" message="This event is cancelled." />
      )}
      {event && event.status !== 'cancelled' && (
        <Card>
          <CapacityBar event={event} detail={stats ? `${stats.checkedInCount} checked in` : ''} />
        </Card>
      )}
      <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
    </Stack>
  );

  return (
    <Page
      scroll={false}
      header={
        <>
          <TopBar
            title="Registrations"
            subtitle={event && joinParts([formatEventDay(event, now), event.title])}
          />
          <OfflineBar updatedAt={query.dataUpdatedAt} />
        </>
      }
      footer={footer}
    >
      <PagedListView
        query={query}
        data={registrations}
        keyExtractor={registration => registration.id}
        renderItem={({ item }) => (
          <RegistrationCard registration={item} disabled={isOffline} onToggle={toggleCheckIn} />
        )}
        onRefresh={() => void Promise.all([refetchEvent(), refetchStats()])}
        ListHeaderComponent={listHeader}
        skeleton={<PersonRowSkeleton />}
        empty={<EmptyRegistrations isFiltered={debouncedText !== ''} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
