import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card, FactRow, Section, Text } from '../../../components/common';
import { AttendButton } from '../../../components/events/AttendButton';
import { LocationMap } from '../../../components/maps/LocationMap';
import { isAddressHidden } from '../../../utils/eventActions';
import { formatEventLocation } from '../../../utils/eventLabels';
import { joinParts } from '../../../utils/text';

/** Wide enough that a pin at a rounded point does not suggest one street. */
const AREA_RADIUS_KM = 3;

interface VenueSectionProps {
  event: YogaEvent;
  showsAttendButton: boolean;
}

/** The map and the address, or the link, as text that can be copied. */
export function VenueSection({ event, showsAttendButton }: VenueSectionProps): ReactElement | null {
  const { lat, lng } = event;
  const isOnline = event.mode === 'online';
  if (isOnline && !event.onlineUrl) return null;

  return (
    <Section title={isOnline ? 'Your link' : 'Getting there'}>
      <Card padding="md">
        {lat !== null && lng !== null && (
          <LocationMap
            point={{ lat, lng }}
            yogaStyle={event.styles[0]}
            label={formatEventLocation(event)}
            visibleRadiusKm={isAddressHidden(event) ? AREA_RADIUS_KM : undefined}
          />
        )}
        {isAddressHidden(event) ? (
          <FactRow
            icon="lock-outline"
            text="This is a private address, so only the area is shown. You get the full address once you have booked."
          />
        ) : (
          <Text selectable variant="detail">
            {event.onlineUrl ?? joinParts([event.venueName, event.address], ', ')}
          </Text>
        )}
        {showsAttendButton && <AttendButton event={event} variant="secondary" />}
      </Card>
    </Section>
  );
}
