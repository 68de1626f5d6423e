import { useIsFocused } from '@react-navigation/native';
import { isLiveHold } from '@unfurl/contract';
import { useEffect, type ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';
import { getAvailableData, OfflineBar, QueryView } from '../../components/data';
import { useWatchedEvent } from '../../hooks/data/useWatchedEvent';
import { useNow } from '../../hooks/useNow';
import type { StackScreenProps } from '../../types/routes';
import { BookingTerms } from './parts/BookingTerms';
import { EventSummary, EventSummarySkeleton } from './parts/EventSummary';
import { OverlapWarning } from './parts/OverlapWarning';
import { PriceHeader } from './parts/PriceHeader';
import { ReserveFooter } from './parts/ReserveFooter';

export function CheckoutScreen({ navigation, route }: StackScreenProps<'Checkout'>): ReactElement {
  const { eventId } = route.params;
  const eventQuery = useWatchedEvent(eventId);
  const now = useNow();
  const isFocused = useIsFocused();
  const availableEvent = getAvailableData(eventQuery);
  const booking = availableEvent?.myBooking;
  const isConfirmed = booking?.status === 'confirmed';
  const holdId = booking && isLiveHold(booking, now) ? booking.id : null;

  // Following the event, not the response, also covers a reservation whose response was lost.
  useEffect(() => {
    if (!isFocused) return;
    if (isConfirmed) navigation.replace('Reserved', { eventId });
    else if (holdId) navigation.replace('Pay', { bookingId: holdId });
  }, [navigation, isFocused, eventId, isConfirmed, holdId]);

  return (
    <Page
      gap="lg"
      header={
        <>
          <TopBar title="Checkout" />
          <OfflineBar updatedAt={eventQuery.dataUpdatedAt} />
        </>
      }
      footer={availableEvent && <ReserveFooter event={availableEvent} now={now} />}
    >
      <QueryView query={eventQuery} skeleton={<EventSummarySkeleton />}>
        {event => (
          <>
            <PriceHeader event={event} now={now} />
            <OverlapWarning eventId={eventId} now={now} />
            <EventSummary event={event} now={now} />
            <BookingTerms event={event} now={now} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
