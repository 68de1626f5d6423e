import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Button, Card, Row, Stack, StatusPill, Text, Touchable } from '../../../components/common';
import { EventThumbnail } from '../../../components/events/EventCover';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatEventLocation } from '../../../utils/eventLabels';
import { formatEventProgress } from '../../../utils/eventProgress';
import { formatEventStart } from '../../../utils/eventTimes';
import { joinParts } from '../../../utils/text';
import { CapacityBar } from './CapacityBar';

const THUMBNAIL_SIZE = 64;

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
            <Text variant="detail" color="inkMuted" numberOfLines={2}>
              {joinParts([formatEventStart(event, now), formatEventLocation(event)])}
            </Text>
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
