import type { YogaEvent } from '@unfurl/contract';
import { useCallback } from 'react';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

export function useOpenEvent(): (event: YogaEvent) => void {
  const navigation = useStackNavigation();
  return useCallback(event => navigation.navigate('Event', { eventId: event.id }), [navigation]);
}
