import type { YogaEvent } from '@unfurl/contract';

/** Equals the database's rounding, which a draft cannot get from the server. A test compares them. */
function roundCoordinate(degrees: number | null): number | null {
  return degrees === null ? null : Math.round(degrees * 100) / 100;
}

/** Removes from the owner's copy of `event` what the server sends only to confirmed attendees. */
export function hidePrivateLocation(event: YogaEvent): YogaEvent {
  if (event.mode === 'online') return { ...event, onlineUrl: null };
  if (!event.addressPrivate) return event;
  return {
    ...event,
    address: null,
    lat: roundCoordinate(event.lat),
    lng: roundCoordinate(event.lng),
  };
}
