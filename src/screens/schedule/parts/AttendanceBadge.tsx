import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StatusPill } from '../../../components/common';
import { getAttendance } from '../../../utils/scheduleEvents';

interface AttendanceBadgeProps {
  event: YogaEvent;
  now: Date;
  /** Rendered for a confirmed booking. */
  fallback: ReactElement;
}

export function AttendanceBadge({ event, now, fallback }: AttendanceBadgeProps): ReactElement {
  switch (getAttendance(event, now)) {
    case 'booked':
      return fallback;
    case 'teaching':
      return <StatusPill label="Teaching" icon="account-star-outline" tone="notice" />;
    case 'held':
      return <StatusPill label="Awaiting payment" icon="timer-outline" tone="caution" />;
    default:
      return <StatusPill label="Cancelled" icon="close" tone="danger" />;
  }
}
