import type { EventSnapshot, YogaEvent } from '@unfurl/contract';
import { formatEventDay, formatEventTimeRange } from './eventTimes';

function listFacts(snapshot: EventSnapshot, now: Date): string[] {
  return [
    `${formatEventDay(snapshot, now)}, ${formatEventTimeRange(snapshot)}`,
    snapshot.mode === 'online' ? 'online' : (snapshot.venueName ?? 'in person'),
  ];
}

/** States the old and new time, venue or both, whichever differs from `previous`. */
export function formatEventMove(previous: EventSnapshot, event: YogaEvent, now: Date): string {
  const previousFacts = listFacts(previous, now);
  const currentFacts = listFacts(event, now);
  const removed = previousFacts.filter(fact => !currentFacts.includes(fact));
  const added = currentFacts.filter(fact => !previousFacts.includes(fact));
  if (added.length > 0) return `Was: ${removed.join(', ')}\nNow: ${added.join(', ')}`;
  // A snapshot omits the link and the address, so one of those has changed.
  return event.mode === 'online' ? 'It has a new link.' : 'It has a new address, shown below.';
}
