import type { ReactElement } from 'react';
import { Button, Icon, Text, Touchable } from '../../../components/common';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { createThemedStyles } from '../../../theme';
import type { EventPartProps } from './eventPartProps';

const CLOSED_LABELS = { cancelled: 'Cancelled', ended: 'Ended', started: 'Started', full: 'Full' };

/** Inactive like the closed states, but tinted: grey would read as a refusal. */
function BookedButton(): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled style={styles.booked}>
      <Icon name="check-circle" color="brand" />
      <Text variant="bodyStrong" color="brand">
        Booked
      </Text>
    </Touchable>
  );
}

export function MainActionButton({ event, state }: EventPartProps): ReactElement {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { id: eventId, myBooking: booking } = event;

  switch (state) {
    case 'reserve':
      return (
        <Button
          label="Reserve"
          fill
          disabled={isOffline}
          onPress={() => navigation.navigate('Checkout', { eventId })}
        />
      );
    case 'held':
      return (
        <Button
          label="Continue payment"
          fill
          disabled={isOffline}
          onPress={() => booking && navigation.navigate('Pay', { bookingId: booking.id })}
        />
      );
    case 'manage':
      return (
        <Button
          label="Manage"
          fill
          onPress={() => navigation.navigate('ManageEvent', { eventId }, { pop: true })}
        />
      );
    case 'cancellable':
    case 'booked':
      return <BookedButton />;
    default:
      return <Button label={CLOSED_LABELS[state]} fill disabled />;
  }
}

const useStyles = createThemedStyles(({ palette, radii, sizes, spacing }) => ({
  booked: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    borderRadius: radii.control,
    backgroundColor: palette.brandWash,
  },
}));
