import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  MonthCalendar,
  Row,
  Sheet,
  Stack,
  Text,
  Touchable,
} from '../../../components/common';
import { createThemedStyles, useTheme } from '../../../theme';
import { addCalendarDays, formatCalendarDate, listWeekDates } from '../../../utils/calendarDates';
import { BOOKED_DATE_LABEL, WeekStrip, type DateChoiceProps } from './WeekStrip';

interface DateNavigatorProps extends DateChoiceProps {
  isLoading: boolean;
}

/** The week of `activeDate`, with controls for other weeks and a sheet for the whole month. */
export function DateNavigator({ isLoading, ...dateProps }: DateNavigatorProps): ReactElement {
  const { today, activeDate, bookedDates, onSelectDate } = dateProps;
  const styles = useStyles();
  const { palette } = useTheme();
  const [isMonthVisible, setIsMonthVisible] = useState(false);
  const isFutureWeek = listWeekDates(activeDate).every(date => date > today);
  const isCurrentYear = activeDate.slice(0, 4) === today.slice(0, 4);
  const monthLabel = formatCalendarDate(activeDate, isCurrentYear ? 'MMMM' : 'MMM yyyy');

  /** Selects the first booked day of the adjacent week, or else its first day that is not past. */
  function changeWeek(direction: 1 | -1): void {
    const weekDates = listWeekDates(addCalendarDays(activeDate, direction * daysInWeek));
    const dates = weekDates.filter(date => date >= today);
    const targetDate = dates.find(date => bookedDates.has(date)) ?? dates[0];
    if (targetDate) onSelectDate(targetDate);
  }

  function selectFromMonth(date: string): void {
    setIsMonthVisible(false);
    onSelectDate(date);
  }

  return (
    <Stack gap="none" style={styles.navigator}>
      <Row gap="none" style={styles.controls}>
        <Row fill>
          <Touchable
            aria-label={`${monthLabel}, show month`}
            onPress={() => setIsMonthVisible(true)}
            style={styles.monthButton}
          >
            <Text variant="heading" numberOfLines={1}>
              {monthLabel}
            </Text>
            {isLoading ? (
              <ActivityIndicator aria-hidden color={palette.brand} />
            ) : (
              <Icon name="chevron-down" color="brand" />
            )}
          </Touchable>
        </Row>
        {isFutureWeek && (
          <Button label="Today" variant="text" compact onPress={() => onSelectDate(today)} />
        )}
        <IconButton
          icon="chevron-left"
          label="Previous week"
          disabled={!isFutureWeek}
          onPress={() => changeWeek(-1)}
        />
        <IconButton icon="chevron-right" label="Next week" onPress={() => changeWeek(1)} />
      </Row>
      <WeekStrip {...dateProps} onSwipe={changeWeek} />
      <Sheet visible={isMonthVisible} title="Go to a day" onClose={() => setIsMonthVisible(false)}>
        <MonthCalendar
          today={today}
          minDate={today}
          selection={{ start: activeDate }}
          marks={{ dates: bookedDates, label: BOOKED_DATE_LABEL }}
          onSelectDate={selectFromMonth}
        />
      </Sheet>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ palette, sizes, spacing }) => ({
  navigator: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
  controls: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  monthButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
}));
