import { MAX_SERIES_WEEKS } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import {
  Button,
  FactRow,
  ListGroup,
  MonthCalendar,
  PickerField,
  Sheet,
  Stack,
  SwitchRow,
} from '../../../components/common';
import { useNow } from '../../../hooks/useNow';
import { formatCalendarDate, formatDate, toCalendarDate } from '../../../utils/calendarDates';
import { addCalendarWeeks, listWeeklyDates } from '../../../utils/eventFormTimes';

// With the first date, this makes a month of classes.
const DEFAULT_REPEAT_COUNT = 3;

interface RepeatFieldProps {
  firstDate: string;
  /** The last possible date of the series, or null for a single event. */
  value: string | null;
  error: string | undefined;
  onChange: (untilDate: string | null) => void;
}

function UntilField({
  firstDate,
  value,
  error,
  onChange,
}: RepeatFieldProps & { value: string }): ReactElement {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const dates = listWeeklyDates(firstDate, value);
  const summary = `Makes ${dates.length} dates, from ${formatDate(firstDate, now)} to ${formatDate(dates.at(-1) ?? firstDate, now)}.`;

  return (
    <Stack gap="none">
      <PickerField
        label="Repeat until"
        icon="calendar-end"
        value={formatDate(value, now, 'long')}
        hint={summary}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Repeat until"
        onClose={closeSheet}
        footer={
          <>
            <FactRow icon="repeat" text={summary} />
            <Button label="Done" onPress={closeSheet} />
          </>
        }
      >
        <MonthCalendar
          today={toCalendarDate(now)}
          selection={{ start: value }}
          minDate={addCalendarWeeks(firstDate, 1)}
          maxDate={addCalendarWeeks(firstDate, MAX_SERIES_WEEKS)}
          marks={{ dates: new Set(dates), label: 'in the series' }}
          onSelectDate={onChange}
        />
      </Sheet>
    </Stack>
  );
}

export function RepeatField(props: RepeatFieldProps): ReactElement {
  const { firstDate, value, onChange } = props;
  return (
    <Stack gap="lg">
      <ListGroup>
        <SwitchRow
          icon="repeat"
          label="Repeat weekly"
          description={`Every ${formatCalendarDate(firstDate, 'EEEE')}`}
          value={value !== null}
          onChange={isOn =>
            onChange(isOn ? addCalendarWeeks(firstDate, DEFAULT_REPEAT_COUNT) : null)
          }
        />
      </ListGroup>
      {value !== null && <UntilField {...props} value={value} />}
    </Stack>
  );
}
