import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addCalendarMonths,
  formatCalendarDate,
  getMonthStart,
  listMonthWeeks,
  listWeekDates,
  type DateSelection,
} from '../../utils/calendarDates';
import { CalendarDay } from './CalendarDay';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** Every date is a `YYYY-MM-DD` string. */
interface MonthCalendarProps {
  today: string;
  /** One day is `{ start }`. For a range, pass each pressed date through `extendDateSelection`. */
  selection: DateSelection | null;
  onSelectDate: (date: string) => void;
  /** Earlier days are disabled. */
  minDate?: string;
  maxDate?: string;
  /** The days that get a dot, and what the dot means to a screen reader. */
  marks?: { dates: ReadonlySet<string>; label: string };
}

export function MonthCalendar({
  today,
  selection,
  onSelectDate,
  minDate,
  maxDate,
  marks,
}: MonthCalendarProps): ReactElement {
  const [monthStart, setMonthStart] = useState(getMonthStart(selection?.start ?? today));
  const nextMonthStart = addCalendarMonths(monthStart, 1);

  function renderDay(date: string): ReactElement {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.column} />;
    return (
      <CalendarDay
        key={date}
        date={date}
        selection={selection}
        isToday={date === today}
        markLabel={marks?.dates.has(date) ? marks.label : null}
        disabled={(!!minDate && date < minDate) || (!!maxDate && date > maxDate)}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={!!minDate && monthStart <= minDate}
          onPress={() => setMonthStart(addCalendarMonths(monthStart, -1))}
        />
        <Text role="heading" aria-live="polite" variant="bodyStrong">
          {formatCalendarDate(monthStart, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={!!maxDate && nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {listWeekDates(today).map(date => (
          <Text
            key={date}
            variant="caption"
            color="inkMuted"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.column}
          >
            {formatCalendarDate(date, 'EEE')}
          </Text>
        ))}
      </Row>
      <View>
        {listMonthWeeks(monthStart).map(week => (
          <Row key={week[0]} gap="none">
            {week.map(renderDay)}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
