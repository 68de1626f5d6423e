import { getCancellationDeadline, type YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, StatusPill, Text } from '../../../components/common';
import { spacing } from '../../../theme';
import { formatPrice } from '../../../utils/numbers';

interface PriceHeaderProps {
  event: YogaEvent;
  now: Date;
}

/** Repeats that a booking is final, because a small screen shows the terms only after scrolling. */
export function PriceHeader({ event, now }: PriceHeaderProps): ReactElement {
  return (
    <Stack accessible gap="xs" align="center" style={styles.header}>
      <Text variant="display" color="brand" align="center">
        {formatPrice(event.priceMinor, event.currency)}
      </Text>
      <Text variant="detail" color="inkMuted" align="center">
        {event.priceMinor > 0 ? 'One place, with no booking fee' : 'One place, with nothing to pay'}
      </Text>
      {now >= getCancellationDeadline(event.startAt) && (
        <StatusPill tone="caution" label="Cannot be cancelled" />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
