import type { EventInput, SeriesScope, YogaEvent } from '@unfurl/contract';
import type { HttpClient } from './httpClient';

interface EventWriterOptions {
  /** Null for an event that does not exist yet. */
  eventId: string | null;
  idempotencyKey: string;
}

type EventWriter = (input: EventInput, scope: SeriesScope) => Promise<YogaEvent>;

/**
 * Returns a function that stores `input` in one event, however often it is called. A call whose
 * response was lost may have succeeded, so the next call starts from the server's state.
 */
export function createEventWriter(api: HttpClient, options: EventWriterOptions): EventWriter {
  const { idempotencyKey } = options;
  let { eventId } = options;
  let creationAttemptCount = 0;

  function updateEvent(
    event: YogaEvent,
    input: EventInput,
    scope: SeriesScope,
  ): Promise<YogaEvent> {
    // The number of dates in a series is fixed once it is published.
    const repeatWeeklyUntil = event.status === 'draft' ? input.repeatWeeklyUntil : undefined;
    return api.patch(`/events/${event.id}`, { ...input, repeatWeeklyUntil, scope });
  }

  return async function writeEvent(input, scope) {
    if (eventId !== null) return updateEvent(await api.get(`/events/${eventId}`), input, scope);

    creationAttemptCount += 1;
    const draft = await api.post<YogaEvent>('/events', input, { idempotencyKey });
    eventId = draft.id;
    // A repeated `idempotencyKey` returns the earlier draft, without the edits made since.
    return creationAttemptCount === 1 ? draft : updateEvent(draft, input, scope);
  };
}

export function publishEvent(api: HttpClient, eventId: string): Promise<YogaEvent> {
  return api.post(`/events/${eventId}/publish`);
}
