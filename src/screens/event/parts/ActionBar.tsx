import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row } from '../../../components/common';
import { CancelReservationDialog } from '../../../components/payments/CancelReservationDialog';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { EventPartProps } from './eventPartProps';
import { MainActionButton } from './MainActionButton';
import { PriceLabel } from './PriceLabel';

export function ActionBar(props: EventPartProps): ReactElement {
  const { event, state } = props;
  const isOffline = useIsOffline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function renderCancelButton(label: string): ReactElement {
    return (
      <Button
        label={label}
        variant="dangerText"
        compact
        disabled={isOffline}
        onPress={() => setIsDialogVisible(true)}
      />
    );
  }

  return (
    <>
      <Row gap="lg" justify="space-between">
        <View style={styles.summary}>
          {state === 'cancellable' ? (
            renderCancelButton('Cancel booking')
          ) : (
            <PriceLabel {...props} />
          )}
        </View>
        {state === 'held' ? (
          renderCancelButton('Release my place')
        ) : (
          <MainActionButton {...props} />
        )}
      </Row>
      {state === 'held' && (
        <Row>
          <MainActionButton {...props} />
        </Row>
      )}
      {event.myBooking && (
        <CancelReservationDialog
          booking={event.myBooking}
          visible={isDialogVisible}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { minWidth: '36%', maxWidth: '55%' } });
