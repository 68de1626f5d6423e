import { formatMoney, type Booking, type YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../components/common';
import { AddToCalendarButton } from '../../../components/events/AddToCalendarButton';
import { AttendButton } from '../../../components/events/AttendButton';
import { formatEventProgress } from '../../../utils/eventProgress';
import { joinParts } from '../../../utils/text';
import { formatCancellationTerms } from './cancellationTerms';
import { EventFact } from './EventFact';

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
      <Text variant="detail">{formatCancellationTerms(booking, now)}</Text>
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
