import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Button, Card, Row, StatusPill, Text, Touchable } from '../../../components/common';
import { useShareLink } from '../../../components/sharing/useShareLink';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { hasEventStarted } from '../../../utils/eventActions';
import { formatEventProgress } from '../../../utils/eventProgress';
import { CapacityBar } from './CapacityBar';
import { EventIdentity } from './EventIdentity';

export function NextEventCard({ event, now }: { event: YogaEvent; now: Date }): ReactElement {
  const navigation = useStackNavigation();
  const shareLink = useShareLink();
  const params = { eventId: event.id };
  return (
    <Card>
      <Row wrap justify="space-between">
        <StatusPill label="Next up" solid />
        <Text variant="detailStrong" color="brand">
          {formatEventProgress(event, now)}
        </Text>
      </Row>
      <Touchable feedback="row" onPress={() => navigation.navigate('ManageEvent', params)}>
        <EventIdentity event={event} now={now} />
      </Touchable>
      <CapacityBar event={event} />
      {event.bookedCount > 0 && (
        <Button
          label="Check people in"
          icon="clipboard-check-outline"
          variant="secondary"
          compact
          onPress={() => navigation.navigate('Registrations', params)}
        />
      )}
      {event.bookedCount === 0 && !hasEventStarted(event, now) && (
        <Button
          label="Invite students"
          icon="account-plus-outline"
          variant="secondary"
          compact
          onPress={() => shareLink({ collection: 'events', id: event.id, title: event.title })}
        />
      )}
    </Card>
  );
}
