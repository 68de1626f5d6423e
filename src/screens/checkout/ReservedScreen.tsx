import { formatMoney, type YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Button, Entrance, FactRow, Page, TopBar } from '../../components/common';
import { QueryView } from '../../components/data';
import { AddToCalendarButton } from '../../components/events/AddToCalendarButton';
import { NotificationPrompt } from '../../components/notifications/NotificationPrompt';
import { useEvent } from '../../hooks/data/useEvent';
import { useNow } from '../../hooks/useNow';
import type { StackScreenProps } from '../../types/routes';
import { getEventDate } from '../../utils/eventTimes';
import { BookingEndedView } from './parts/BookingEndedView';
import { ConfirmationHeader } from './parts/ConfirmationHeader';
import { EventSummary, EventSummarySkeleton } from './parts/EventSummary';
import { NextSteps } from './parts/NextSteps';

function Confirmation({ event }: { event: YogaEvent }): ReactElement {
  const now = useNow();
  const booking = event.myBooking;
  if (!booking) return <EventSummarySkeleton />;
  if (booking.endReason) return <BookingEndedView booking={booking} reason={booking.endReason} />;

  return (
    <>
      <ConfirmationHeader />
      <Entrance index={3}>
        <EventSummary event={event} now={now}>
          {booking.amountMinor > 0 && (
            <FactRow
              icon="credit-card-check-outline"
              color="ink"
              text={`${formatMoney(booking.amountMinor, booking.currency)} paid`}
            />
          )}
        </EventSummary>
      </Entrance>
      <NotificationPrompt />
      <Entrance index={5}>
        <NextSteps event={event} booking={booking} now={now} />
      </Entrance>
    </>
  );
}

export function ReservedScreen({ navigation, route }: StackScreenProps<'Reserved'>): ReactElement {
  const eventQuery = useEvent(route.params.eventId);
  const bookedEvent = eventQuery.data?.myBooking?.status === 'confirmed' ? eventQuery.data : null;

  return (
    <Page
      gap="lg"
      header={<TopBar leading="close" />}
      footer={
        bookedEvent && (
          <>
            <AddToCalendarButton event={bookedEvent} />
            <Button
              label="See my schedule"
              onPress={() =>
                navigation.popTo('Tabs', {
                  screen: 'Schedule',
                  params: { period: 'upcoming', date: getEventDate(bookedEvent) },
                })
              }
            />
          </>
        )
      }
    >
      <QueryView query={eventQuery} skeleton={<EventSummarySkeleton />}>
        {event => <Confirmation event={event} />}
      </QueryView>
    </Page>
  );
}
