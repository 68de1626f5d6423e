import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../components/common';
import { formatPrice } from '../../../utils/numbers';
import { formatBookedCount } from '../../../utils/studioLabels';
import { formatCountdown } from '../../../utils/times';
import type { EventPartProps } from './eventPartProps';

function formatCaption({ event, state, now }: EventPartProps): string | null {
  if (state === 'manage') return formatBookedCount(event);
  if (state === 'booked') return 'Too late to cancel';
  if (state === 'held' && event.myBooking) {
    return `${formatCountdown(event.myBooking.holdExpiresAt, now)} left to pay`;
  }
  return state === 'reserve' && event.priceMinor > 0 ? 'No booking fee' : null;
}

export function PriceLabel(props: EventPartProps): ReactElement {
  const { event, state } = props;
  const caption = formatCaption(props);
  return (
    <Stack accessible gap="none">
      <Text variant="price" color={state === 'reserve' || state === 'held' ? 'brand' : 'ink'}>
        {formatPrice(event.priceMinor, event.currency)}
      </Text>
      {caption !== null && (
        <Text
          variant="caption"
          color={state === 'held' ? 'caution' : 'inkMuted'}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ caption: { fontVariant: ['tabular-nums'] } });
