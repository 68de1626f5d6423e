import type { YogaEvent } from '@unfurl/contract';
import { memo, type ReactElement } from 'react';
import { Button } from '../../../components/common';
import { EventRow } from '../../../components/events/EventRow';
import { StyleTag } from '../../../components/styles/StyleTag';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatTeacherName } from '../../../utils/names';
import { getAttendance } from '../../../utils/scheduleEvents';
import { AttendanceBadge } from './AttendanceBadge';
import { AttendanceNote } from './AttendanceNote';

interface PastItemProps {
  event: YogaEvent;
  now: Date;
}

export const PastItem = memo(function PastItem({ event, now }: PastItemProps): ReactElement {
  const navigation = useStackNavigation();
  const { openEvent } = useDetailNavigation();
  const teacher = getAttendance(event, now) === 'booked' ? event.teacher : null;

  return (
    <EventRow
      event={event}
      now={now}
      onPress={openEvent}
      summary={<AttendanceNote event={event} />}
      badge={
        <AttendanceBadge
          event={event}
          now={now}
          fallback={<StyleTag yogaStyle={event.styles[0]} />}
        />
      }
      footer={
        teacher && (
          <Button
            label="Book again"
            aria-label={`Book again with ${formatTeacherName(teacher)}`}
            icon="repeat"
            variant="secondary"
            compact
            onPress={() => navigation.navigate('Teacher', { teacherId: teacher.id })}
          />
        )
      }
    />
  );
});
