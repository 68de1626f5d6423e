import type { NotificationTarget } from '@unfurl/contract';
import type { Unsubscribe } from '../../../src/types/device';

/** Events that a phone's operating system would deliver. Tests dispatch them on `window`. */
interface EventDetails {
  'unfurl:link': string;
  'unfurl:notification-tap': NotificationTarget;
}

export function dispatchWindowEvent<Type extends keyof EventDetails>(
  type: Type,
  detail: EventDetails[Type],
): void {
  window.dispatchEvent(new CustomEvent(type, { detail }));
}

export function addWindowListener<Type extends keyof EventDetails>(
  type: Type,
  listener: (detail: EventDetails[Type]) => void,
): Unsubscribe {
  const handleEvent = (event: Event): void =>
    listener((event as CustomEvent<EventDetails[Type]>).detail);
  window.addEventListener(type, handleEvent);
  return () => window.removeEventListener(type, handleEvent);
}
