import { isLocationChange, type EventInput, type YogaEvent } from '@unfurl/contract';
import { hasEventEnded, hasEventStarted } from './eventActions';

/** What limits an edit. The server enforces these limits, and the editor explains them. */
export interface EditLimits {
  /** The number of dates is fixed. */
  isPublished: boolean;
  /** The time and venue are fixed. */
  hasStarted: boolean;
  /** Confirmed bookings plus live holds. Above zero, the price is fixed. */
  takenSeatCount: number;
}

export function isEventEditable(event: YogaEvent, now: Date): boolean {
  return event.status === 'draft' || (event.status === 'published' && !hasEventEnded(event, now));
}

/** `event` is null before the first save. */
export function getEditLimits(event: YogaEvent | null, now: Date): EditLimits {
  if (!event || event.status === 'draft') {
    return { isPublished: false, hasStarted: false, takenSeatCount: 0 };
  }
  return {
    isPublished: true,
    hasStarted: hasEventStarted(event, now),
    takenSeatCount: event.capacity - event.placesLeft,
  };
}

/** True when `input` changes the time or location, which attendees are told about. */
export function isEventMove(event: YogaEvent, input: EventInput): boolean {
  return (
    input.startAt !== event.startLocal ||
    input.endAt !== event.endLocal ||
    input.timezone !== event.timezone ||
    isLocationChange(event, input)
  );
}
