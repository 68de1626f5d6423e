import type { YogaEvent } from '@unfurl/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common';
import { EventRow } from '../../../components/events/EventRow';
import { StyleTag } from '../../../components/styles/StyleTag';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { spacing } from '../../../theme';
import { formatTeacherName } from '../../../utils/names';
import { getAttendance } from '../../../utils/scheduleEvents';
import { AttendanceBadge } from './AttendanceBadge';
import { AttendanceNote } from './AttendanceNote';

interface PastItemProps {
  event: YogaEvent;
  now: Date;
}

export const PastItem = memo(function PastItem({ event, now }: PastItemProps): ReactElement {
  const { openEvent, openTeacher } = useDetailNavigation();
  const teacher = getAttendance(event, now) === 'booked' ? event.teacher : null;
  const rowProps = { event, now, onPress: openEvent, summary: <AttendanceNote event={event} /> };

  if (!teacher) {
    const styleTag = <StyleTag yogaStyle={event.styles[0]} />;
    return (
      <EventRow
        {...rowProps}
        badge={<AttendanceBadge event={event} now={now} fallback={styleTag} />}
      />
    );
  }
  // A control cannot contain another, so the button is laid over a spacer in the pressable row.
  return (
    <EventRow
      {...rowProps}
      badge={<View style={styles.spacer} />}
      footer={
        <View style={styles.action}>
          <Button
            label="Book again"
            aria-label={`Book again with ${formatTeacherName(teacher)}`}
            variant="text"
            compact
            onPress={() => openTeacher(teacher)}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  spacer: { width: 100, height: spacing.xl },
  action: { position: 'absolute', right: spacing.xs, bottom: spacing.xxs },
});
