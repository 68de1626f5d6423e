import type { ReactElement } from 'react';
import { Card, Rail, Row, Section, Text } from '../../../components/common';
import { EventBadge } from '../../../components/events/EventBadge';
import { SeatsLeftPill } from '../../../components/events/SeatsLeftPill';
import { useSeriesEvents } from '../../../hooks/data/useSeriesEvents';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatEventStart } from '../../../utils/eventTimes';

interface SeriesDatesProps {
  seriesId: string;
  currentEventId: string;
  now: Date;
}

export function SeriesDates({
  seriesId,
  currentEventId,
  now,
}: SeriesDatesProps): ReactElement | null {
  const navigation = useStackNavigation();
  const otherEvents = useSeriesEvents(seriesId).filter(event => event.id !== currentEventId);
  if (otherEvents.length === 0) return null;

  return (
    <Section title="Other dates" subtitle="Each week is booked separately.">
      <Rail gap="sm">
        {otherEvents.map(event => (
          <Card
            key={event.id}
            padding="md"
            gap="sm"
            onPress={() => navigation.push('Event', { eventId: event.id })}
          >
            <Text variant="detailStrong">{formatEventStart(event, now)}</Text>
            <Row>
              <EventBadge
                event={event}
                now={now}
                fallback={<SeatsLeftPill seatCount={event.placesLeft} />}
              />
            </Row>
          </Card>
        ))}
      </Rail>
    </Section>
  );
}
