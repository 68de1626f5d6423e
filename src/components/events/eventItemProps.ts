import type { YogaEvent } from '@unfurl/contract';
import type { ReactNode } from 'react';

/** The props that EventRow and EventCard share. */
export interface EventItemProps {
  event: YogaEvent;
  now: Date;
  onPress: (event: YogaEvent) => void;
  /** Replaces the day and start time. */
  timeLabel?: string;
  /** Replaces the price. Null hides it. */
  summary?: ReactNode;
  /** Replaces the status pill. Null hides it. */
  badge?: ReactNode;
  /** Rendered outside the pressable area, so it may contain buttons. */
  footer?: ReactNode;
}
