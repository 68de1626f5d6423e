import type { UseQueryResult } from '@tanstack/react-query';
import type { YogaEvent } from '@unfurl/contract';
import { useEntity } from './useEntity';

export function useEvent(eventId: string): UseQueryResult<YogaEvent> {
  return useEntity('event', eventId);
}
