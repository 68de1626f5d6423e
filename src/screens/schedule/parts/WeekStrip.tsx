import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text, Touchable } from '../../../components/common';
import { createThemedStyles, type ColorName } from '../../../theme';
import { formatCalendarDate, listWeekDates } from '../../../utils/calendarDates';
import { joinParts } from '../../../utils/text';

export const BOOKED_DATE_LABEL = 'has events';

const SWIPE_DISTANCE = 24;
const MAX_FONT_SCALE = 1.3;

export interface DateChoiceProps {
  today: string;
  activeDate: string;
  bookedDates: ReadonlySet<string>;
  onSelectDate: (date: string) => void;
}

interface WeekStripProps extends DateChoiceProps {
  /** Receives 1 for a swipe to the next week and -1 for one to the previous week. */
  onSwipe: (direction: 1 | -1) => void;
}

function DayCell({
  date,
  today,
  activeDate,
  bookedDates,
  onSelectDate,
}: DateChoiceProps & { date: string }): ReactElement {
  const styles = useStyles();
  const isActive = date === activeDate;
  const isToday = date === today;
  const isPast = date < today;
  const isBooked = bookedDates.has(date) && !isPast;
  const label = joinParts(
    [
      formatCalendarDate(date, 'EEEE d MMMM'),
      isToday && 'today',
      isBooked && BOOKED_DATE_LABEL,
      isActive && 'selected',
    ],
    ', ',
  );

  function getNumberColor(): ColorName {
    if (isActive) return 'onFill';
    if (isPast) return 'inkMuted';
    return isToday ? 'brand' : 'ink';
  }

  return (
    <Touchable
      aria-label={label}
      disabled={isPast}
      onPress={() => onSelectDate(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          !isPast && styles.selectable,
          isToday && styles.today,
          isActive && styles.active,
        ]}
      >
        <Text
          variant="caption"
          color={isActive ? 'onFill' : 'inkMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatCalendarDate(date, 'EEE')}
        </Text>
        <Text variant="bodyStrong" color={getNumberColor()} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCalendarDate(date, 'd')}
        </Text>
        <View style={[styles.dot, isBooked && (isActive ? styles.activeDot : styles.bookedDot)]} />
      </View>
    </Touchable>
  );
}

export function WeekStrip({ onSwipe, ...dateProps }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onSwipe(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.strip}>
        {listWeekDates(dateProps.activeDate).map(date => (
          <DayCell key={date} date={date} {...dateProps} />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ palette, radii, sizes, spacing }) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter - spacing.xxs,
    paddingBottom: spacing.md,
  },
  target: { flex: 1, minWidth: sizes.touchTarget, paddingHorizontal: spacing.xxs },
  cell: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
  },
  selectable: {
    backgroundColor: palette.surface,
    boxShadow: `inset 0 0 0 1px ${palette.hairline}`,
  },
  today: { boxShadow: `inset 0 0 0 1px ${palette.brand}` },
  active: { backgroundColor: palette.brand, boxShadow: `inset 0 0 0 1px ${palette.brand}` },
  dot: { width: 5, height: 5, marginBottom: spacing.xxs, borderRadius: radii.pill },
  bookedDot: { backgroundColor: palette.brand },
  activeDot: { backgroundColor: palette.onFill },
}));
