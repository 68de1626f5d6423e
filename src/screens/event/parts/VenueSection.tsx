import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card, FactRow, Section, Text } from '../../../components/common';
import { AttendButton } from '../../../components/events/AttendButton';
import { isAddressHidden } from '../../../utils/eventActions';
import { joinParts } from '../../../utils/text';

interface VenueSectionProps {
  event: YogaEvent;
  showsAttendButton: boolean;
}

/** The map and the address, or the link, as text that can be copied. */
export function VenueSection({ event, showsAttendButton }: VenueSectionProps): ReactElement | null {
  const isOnline = event.mode === 'online';
  if (isOnline && !event.onlineUrl) return null;

  return (
    <Section title={isOnline ? 'Your link' : 'Getting there'}>
      <Card>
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
