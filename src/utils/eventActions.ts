import { isCancellable, isLiveHold, type YogaEvent } from '@unfurl/contract';

/** `booked` is a confirmed booking past its cancellation deadline. */
export type EventActionState =
  | 'manage'
  | 'cancelled'
  | 'cancellable'
  | 'ended'
  | 'booked'
  | 'held'
  | 'started'
  | 'full'
  | 'reserve';

export function hasEventStarted(event: YogaEvent, now: Date): boolean {
  return Date.parse(event.startAt) <= now.getTime();
}

export function hasEventEnded(event: YogaEvent, now: Date): boolean {
  return Date.parse(event.endAt) <= now.getTime();
}

/** Returns what the user with `userId` can do with `event`. The first matching rule wins. */
export function getEventActionState(event: YogaEvent, userId: string, now: Date): EventActionState {
  const booking = event.myBooking;
  if (event.teacherId === userId) return 'manage';
  if (event.status === 'cancelled') return 'cancelled';
  // After a move to an earlier time, the deadline is the old start, which can be after the end.
  if (booking && isCancellable(booking, now)) return 'cancellable';
  if (hasEventEnded(event, now)) return 'ended';
  if (booking?.status === 'confirmed') return 'booked';
  if (booking && isLiveHold(booking, now)) return 'held';
  if (hasEventStarted(event, now)) return 'started';
  return event.placesLeft > 0 ? 'reserve' : 'full';
}

/** True when the viewer has only the rounded point of a private address. */
export function isAddressHidden(event: YogaEvent): boolean {
  return event.addressPrivate && event.address === null;
}
