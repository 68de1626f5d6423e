import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { FactRow, Row, Stack, Text } from '../../../components/common';
import { EventThumbnail } from '../../../components/events/EventCover';
import { formatEventLocation, getEventLocationIcon } from '../../../utils/eventLabels';
import { formatEventStart } from '../../../utils/eventTimes';

const THUMBNAIL_SIZE = 72;

/** The thumbnail, title, start and location of `event`. */
export function EventIdentity({ event, now }: { event: YogaEvent; now: Date }): ReactElement {
  return (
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
  );
}
