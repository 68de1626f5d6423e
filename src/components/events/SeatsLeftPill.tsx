import type { ReactElement } from 'react';
import { formatSeatsLeft } from '../../utils/eventLabels';
import { StatusPill } from '../common';

export const LOW_SEAT_COUNT = 3;

export function SeatsLeftPill({ seatCount }: { seatCount: number }): ReactElement {
  const availableTone = seatCount <= LOW_SEAT_COUNT ? 'caution' : 'brand';
  return (
    <StatusPill
      label={formatSeatsLeft(seatCount)}
      tone={seatCount > 0 ? availableTone : 'neutral'}
    />
  );
}
