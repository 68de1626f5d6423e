import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../components/common';
import { spacing } from '../../../theme';
import { formatPrice } from '../../../utils/numbers';

export function PriceHeader({ event }: { event: YogaEvent }): ReactElement {
  return (
    <Stack accessible gap="xxs" style={styles.header}>
      <Text variant="display" color="brand" align="center">
        {formatPrice(event.priceMinor, event.currency)}
      </Text>
      <Text variant="detail" color="inkMuted" align="center">
        {event.priceMinor > 0 ? 'One place, with no booking fee' : 'One place, with nothing to pay'}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
