import type { Teacher, YogaEvent } from '@unfurl/contract';
import { useMemo } from 'react';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface ResultNavigation {
  openEvent: (event: YogaEvent) => void;
  openTeacher: (teacher: Teacher) => void;
}

/** The callbacks are stable, so memoised rows do not render again. */
export function useResultNavigation(): ResultNavigation {
  const navigation = useStackNavigation();
  return useMemo(
    () => ({
      openEvent: event => navigation.navigate('Event', { eventId: event.id }),
      openTeacher: teacher => navigation.navigate('Teacher', { teacherId: teacher.id }),
    }),
    [navigation],
  );
}
