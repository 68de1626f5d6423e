import { useMemo } from 'react';
import { useStackNavigation } from './useStackNavigation';

type OpenDetail = (entity: { id: string }) => void;

interface DetailNavigation {
  openEvent: OpenDetail;
  openTeacher: OpenDetail;
  openMessage: OpenDetail;
}

/** The callbacks are stable, so memoised rows do not render again. */
export function useDetailNavigation(): DetailNavigation {
  const navigation = useStackNavigation();
  return useMemo(
    () => ({
      openEvent: ({ id }) => navigation.navigate('Event', { eventId: id }),
      openTeacher: ({ id }) => navigation.navigate('Teacher', { teacherId: id }),
      openMessage: ({ id }) => navigation.navigate('Message', { messageId: id }),
    }),
    [navigation],
  );
}
