import {
  CANCELLATION_NOTICE_HOURS,
  formatMoney,
  isCancellable,
  type Booking,
  type YogaEvent,
} from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../components/common';
import { AddToCalendarButton } from '../../../components/events/AddToCalendarButton';
import { AttendButton } from '../../../components/events/AttendButton';
import { formatCancellationWindow } from '../../../utils/cancellationTerms';
import { formatEventProgress } from '../../../utils/eventProgress';
import { joinParts } from '../../../utils/text';
import { EventFact } from './EventFact';

const DEADLINE_PASSED_MESSAGE = `This booking can no longer be cancelled. Cancelling closes ${CANCELLATION_NOTICE_HOURS} hours before the start.`;

interface BookingCardProps {
  event: YogaEvent;
  /** A confirmed booking. */
  booking: Booking;
  now: Date;
}

export function BookingCard({ event, booking, now }: BookingCardProps): ReactElement {
  const { amountMinor, currency } = booking;
  return (
    <Card>
      <EventFact
        icon="check"
        solid
        title="You’re going"
        detail={joinParts([
          formatEventProgress(event, now),
          amountMinor > 0 && `${formatMoney(amountMinor, currency)} paid`,
        ])}
      />
      <Text variant="detail">
        {isCancellable(booking, now)
          ? formatCancellationWindow(event, booking.cancellableUntil, now)
          : DEADLINE_PASSED_MESSAGE}
      </Text>
      <Row wrap>
        <View style={styles.action}>
          <AttendButton event={event} />
        </View>
        <View style={styles.action}>
          <AddToCalendarButton event={event} compact />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
