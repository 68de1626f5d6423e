import type { ReactElement } from 'react';
import { StatusPill, Text } from '../../../components/common';
import { EventBadge } from '../../../components/events/EventBadge';
import type { EventItemProps } from '../../../components/events/eventItemProps';
import { EventRow } from '../../../components/events/EventRow';
import { formatEventLocation } from '../../../utils/eventLabels';
import { formatCount, formatPrice } from '../../../utils/numbers';
import { formatBookedCount } from '../../../utils/studioLabels';
import { joinParts } from '../../../utils/text';

export function OwnEventRow({
  event,
  now,
  onPress,
}: Pick<EventItemProps, 'event' | 'now' | 'onPress'>): ReactElement {
  const hasBookings = event.status === 'published' || event.status === 'completed';
  const price = <StatusPill label={formatPrice(event.priceMinor, event.currency)} />;
  return (
    <EventRow
      event={event}
      now={now}
      onPress={onPress}
      detail={joinParts([event.seriesId !== null && 'Weekly', formatEventLocation(event)])}
      summary={
        <Text variant="detailStrong">
          {hasBookings ? formatBookedCount(event) : formatCount(event.capacity, 'place')}
        </Text>
      }
      badge={<EventBadge event={event} now={now} fallback={price} />}
    />
  );
}
