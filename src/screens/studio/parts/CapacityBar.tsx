import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { ProgressBar, Row, Stack, Text } from '../../../components/common';
import { formatAvailability, formatBookedCount } from '../../../utils/studioLabels';

interface CapacityBarProps {
  event: YogaEvent;
  /** Replaces the number of seats left. */
  detail?: string;
}

export function CapacityBar({
  event,
  detail = formatAvailability(event),
}: CapacityBarProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="detailStrong">{formatBookedCount(event)}</Text>
        <Text variant="detail" color="inkMuted">
          {detail}
        </Text>
      </Row>
      <ProgressBar label="Places booked" value={event.bookedCount} max={event.capacity} />
    </Stack>
  );
}
