import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { EventCancellation, EventInput, SeriesScope, YogaEvent } from '@unfurl/contract';
import { useState } from 'react';
import { createEventWriter, publishEvent } from '../../services/eventWriter';
import { cancelEvent } from '../../services/studio';
import { useApi } from '../useApi';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { replaceCachedEntity } from './entityCache';
import { queryKeys } from './queryKeys';

const KEYS_WITH_OWN_EVENTS = [
  queryKeys.studio,
  queryKeys.registrations,
  queryKeys.schedule,
  queryKeys.events,
];

interface EventSave {
  input: EventInput;
  scope: SeriesScope;
}

function storeOwnEvent(queryClient: QueryClient, event: YogaEvent): void {
  queryClient.setQueryData([...queryKeys.event, event.id], event);
  replaceCachedEntity(queryClient, 'event', event);
  for (const queryKey of KEYS_WITH_OWN_EVENTS) void queryClient.invalidateQueries({ queryKey });
}

/** With a null `eventId`, the first save creates a draft and later saves update it. */
export function useSaveEvent(
  eventId: string | null,
): UseMutationResult<YogaEvent, Error, EventSave> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { getKey } = useIdempotencyKey();
  const [writeEvent] = useState(() =>
    createEventWriter(api, { eventId, idempotencyKey: getKey() }),
  );
  return useMutation({
    mutationFn: ({ input, scope }) => writeEvent(input, scope),
    onSuccess: event => storeOwnEvent(queryClient, event),
  });
}

/** `mutate` takes the id of a draft. */
export function usePublishEvent(): UseMutationResult<YogaEvent, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: eventId => publishEvent(api, eventId),
    onSuccess: event => storeOwnEvent(queryClient, event),
  });
}

export function useCancelEvent(
  eventId: string,
): UseMutationResult<YogaEvent, Error, EventCancellation> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: cancellation => cancelEvent(api, eventId, cancellation),
    onSuccess(event) {
      storeOwnEvent(queryClient, event);
      void queryClient.invalidateQueries({ queryKey: queryKeys.payouts });
      void queryClient.invalidateQueries({ queryKey: queryKeys.deletionBlockers });
    },
  });
}
