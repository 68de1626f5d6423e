import { useIsFocused } from '@react-navigation/native';
import { isLiveHold, PAYMENT_PATH_PREFIX, type Booking } from '@unfurl/contract';
import { useEffect, type ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';
import { OfflineBar, QueryView } from '../../components/data';
import { HostedPage, HostedPageSkeleton } from '../../components/payments/HostedPage';
import { usePolledBooking } from '../../hooks/data/usePolledBooking';
import { useNow } from '../../hooks/useNow';
import type { StackScreenProps } from '../../types/routes';
import { BookingEndedView } from './parts/BookingEndedView';
import { HoldCountdownBar } from './parts/HoldCountdownBar';
import { ConfirmingView, UnconfirmedView } from './parts/PendingPaymentViews';
import { usePaymentStage } from './parts/usePaymentStage';

const COUNTDOWN_INTERVAL_MS = 1_000;

export function PayScreen({ navigation, route }: StackScreenProps<'Pay'>): ReactElement {
  const { stage, pollIntervalMs, handleReturn, reopenPage } = usePaymentStage();
  const bookingQuery = usePolledBooking(route.params.bookingId, pollIntervalMs);
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const isFocused = useIsFocused();
  const { data } = bookingQuery;
  const hold = data && isLiveHold(data, now) ? data : null;
  const pageUrl = stage === 'paying' ? hold?.paymentUrl : null;
  const confirmedEventId = data?.status === 'confirmed' ? data.eventId : null;

  useEffect(() => {
    if (isFocused && confirmedEventId) {
      navigation.replace('Reserved', { eventId: confirmedEventId });
    }
  }, [navigation, isFocused, confirmedEventId]);

  // Only the server ends a hold: a payment made in its last second may have been confirmed.
  function renderStatus(booking: Booking): ReactElement {
    if (booking.endReason) return <BookingEndedView booking={booking} reason={booking.endReason} />;
    if (hold && (stage === 'waiting' || stage === 'unfinished')) {
      return <UnconfirmedView booking={hold} stage={stage} onReopenPage={reopenPage} />;
    }
    // While paying, a hold lacks its page only until the provider has created it.
    return hold && stage === 'paying' ? <HostedPageSkeleton /> : <ConfirmingView />;
  }

  return (
    <Page
      scroll={!pageUrl}
      header={
        <>
          <TopBar title="Payment" leading="close" />
          {hold && <HoldCountdownBar holdExpiresAt={hold.holdExpiresAt} now={now} />}
          <OfflineBar />
        </>
      }
    >
      {pageUrl ? (
        <HostedPage
          url={pageUrl}
          label="Payment page"
          returnPathPrefix={PAYMENT_PATH_PREFIX}
          onReturn={url => {
            handleReturn(url);
            void bookingQuery.refetch();
          }}
        />
      ) : (
        <QueryView query={bookingQuery} skeleton={<HostedPageSkeleton />}>
          {renderStatus}
        </QueryView>
      )}
    </Page>
  );
}
