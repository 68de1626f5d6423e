import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  FactRow,
  Row,
  Stack,
  StatusPill,
  Text,
  Touchable,
} from '../../../components/common';
import { EventThumbnail } from '../../../components/events/EventCover';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatEventLocation, getEventLocationIcon } from '../../../utils/eventLabels';
import { formatEventProgress } from '../../../utils/eventProgress';
import { formatEventStart } from '../../../utils/eventTimes';
import { CapacityBar } from './CapacityBar';

const THUMBNAIL_SIZE = 72;

export function NextEventCard({ event, now }: { event: YogaEvent; now: Date }): ReactElement {
  const navigation = useStackNavigation();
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
        <Row gap="md">
          <EventThumbnail event={event} size={THUMBNAIL_SIZE} />
          <Stack fill gap="xxs">
            <Text variant="heading" numberOfLines={2}>
              {event.title}
            </Text>
            <FactRow icon="clock-outline" text={formatEventStart(event, now)} />
            <FactRow
              icon={getEventLocationIcon(event)}
              text={formatEventLocation(event)}
              numberOfLines={1}
            />
          </Stack>
        </Row>
      </Touchable>
      <CapacityBar event={event} />
      <Button
        label="Check people in"
        icon="clipboard-check-outline"
        variant="secondary"
        compact
        onPress={() => navigation.navigate('Registrations', params)}
      />
    </Card>
  );
}
