import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Button, Row } from '../../../components/common';
import { showErrorToast } from '../../../components/data';
import { useShareRegistrations } from '../../../hooks/data/useRegistrations';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

export function RegistrationsFooter({ event }: { event: YogaEvent }): ReactElement {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const csvExport = useShareRegistrations();
  return (
    <Row align="stretch">
      <Button
        label="Export CSV"
        variant="outline"
        fill
        busy={csvExport.isPending}
        disabled={isOffline}
        onPress={() => csvExport.mutate(event, { onError: showErrorToast })}
      />
      {event.bookedCount > 0 && (
        <Button
          label="Message"
          aria-label="Message attendees"
          icon="message-text-outline"
          fill
          onPress={() => navigation.navigate('Composer', { eventId: event.id })}
        />
      )}
    </Row>
  );
}
