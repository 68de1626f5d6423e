import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Section } from '../../../components/common';
import { countDaysBetween } from '../../../utils/calendarDates';
import type { EditLimits } from '../../../utils/eventEdits';
import { countWallMinutes, moveStart } from '../../../utils/eventFormTimes';
import { formatMinutes, getWallDate } from '../../../utils/times';
import { DateTimeField } from './DateTimeField';
import { EditorField } from './EditorField';
import { RepeatField } from './RepeatField';
import { TimeZoneField } from './TimeZoneField';
import { setFieldValues, useEventFormContext } from './useEventForm';

function describeDuration(startAt: string, endAt: string): string {
  const minuteCount = countWallMinutes(startAt, endAt);
  if (minuteCount <= 0) return 'Choose an end after the start.';
  if (minuteCount <= minutesInDay) return `Lasts ${formatMinutes(minuteCount)}.`;
  return `Runs over ${countDaysBetween(getWallDate(startAt), getWallDate(endAt)) + 1} days.`;
}

export function TimeSection({ limits }: { limits: EditLimits }): ReactElement {
  const form = useEventFormContext();
  const startAt = useWatch({ control: form.control, name: 'startAt' });
  const startDate = getWallDate(startAt);
  const { hasStarted, isPublished } = limits;

  function changeStart(wallTime: string): void {
    setFieldValues(form, moveStart(form.getValues(), wallTime));
  }

  return (
    <Section
      title="When"
      subtitle={hasStarted ? 'This event has started, so its time is fixed.' : undefined}
      gap="lg"
    >
      <EditorField name="startAt">
        {field => (
          <DateTimeField {...field} label="Start" disabled={hasStarted} onChange={changeStart} />
        )}
      </EditorField>
      <EditorField name="endAt">
        {field => (
          <DateTimeField
            {...field}
            label="End"
            hint={describeDuration(startAt, field.value)}
            minDate={startDate}
            disabled={hasStarted}
          />
        )}
      </EditorField>
      <TimeZoneField disabled={hasStarted} />
      {!isPublished && (
        <EditorField name="repeatWeeklyUntil">
          {field => <RepeatField {...field} firstDate={startDate} />}
        </EditorField>
      )}
    </Section>
  );
}
