import { useState, type ReactElement } from 'react';
import { ChipGroup, MonthCalendar, Stack, Text, type Option } from '../../../../components/common';
import { extendDateSelection } from '../../../../utils/calendarDates';
import { DATE_PRESET_LABELS, type DateFilter, type DatePreset } from '../../search/dateFilter';

type DateChoice = DatePreset | 'calendar';

const DATE_OPTIONS: Option<DateChoice>[] = [
  ...(Object.keys(DATE_PRESET_LABELS) as DatePreset[]).map(value => ({
    value,
    label: DATE_PRESET_LABELS[value],
  })),
  { value: 'calendar', label: 'Choose dates', icon: 'calendar-range' },
];

interface DateFilterControlProps {
  value: DateFilter;
  today: string;
  onChange: (value: DateFilter) => void;
}

export function DateFilterControl({
  value,
  today,
  onChange,
}: DateFilterControlProps): ReactElement {
  // The filter stays "any" between opening the calendar and pressing a day.
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selection = typeof value === 'string' ? null : value;
  const choice = isCalendarOpen || typeof value !== 'string' ? 'calendar' : value;

  function handleChoice(newChoice: DateChoice): void {
    setIsCalendarOpen(newChoice === 'calendar');
    onChange(newChoice === 'calendar' ? (selection ?? 'any') : newChoice);
  }

  return (
    <Stack gap="sm">
      <ChipGroup label="Dates" options={DATE_OPTIONS} value={choice} onChange={handleChoice} />
      {choice === 'calendar' && (
        <>
          <MonthCalendar
            today={today}
            minDate={today}
            selection={selection}
            onSelectDate={date => onChange(extendDateSelection(selection, date))}
          />
          <Text variant="detail" color="inkMuted" align="center">
            Choose one day, or a first and a last day.
          </Text>
        </>
      )}
    </Stack>
  );
}
