import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, type ColorName } from '../../theme';
import { formatCalendarDate, type DateSelection } from '../../utils/calendarDates';
import { joinParts } from '../../utils/text';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISC_SIZE = 38;

interface CalendarDayProps {
  date: string;
  selection: DateSelection | null;
  isToday: boolean;
  /** What the day's dot means, or null for no dot. */
  markLabel: string | null;
  disabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  selection,
  isToday,
  markLabel,
  disabled,
  onPress,
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const isEndpoint = date === selection?.start || date === selection?.end;
  const joinsPrevious = !!selection?.end && date > selection.start && date <= selection.end;
  const joinsNext = !!selection?.end && date >= selection.start && date < selection.end;
  const isSelected = isEndpoint || joinsPrevious;
  const label = joinParts(
    [
      formatCalendarDate(date, 'EEEE d MMMM'),
      isToday && 'today',
      markLabel,
      isSelected && 'selected',
    ],
    ', ',
  );

  function getTextColor(): ColorName {
    if (isEndpoint) return 'onFill';
    if (disabled) return 'inkMuted';
    return isToday ? 'brand' : 'ink';
  }

  return (
    <Touchable
      feedback="row"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.cell}
    >
      {joinsPrevious && <View style={[styles.band, styles.leftBand]} />}
      {joinsNext && <View style={[styles.band, styles.rightBand]} />}
      <View style={[styles.disc, isToday && styles.today, isEndpoint && styles.endpoint]}>
        <Text
          variant={disabled ? 'detail' : 'detailStrong'}
          color={getTextColor()}
          maxFontSizeMultiplier={1.4}
        >
          {formatCalendarDate(date, 'd')}
        </Text>
        {markLabel !== null && <View style={[styles.dot, isEndpoint && styles.endpointDot]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ palette, radii, sizes }) => ({
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    width: '50%',
    height: DISC_SIZE,
    backgroundColor: palette.brandWash,
  },
  leftBand: { left: 0 },
  rightBand: { right: 0 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { boxShadow: `inset 0 0 0 1px ${palette.brand}` },
  endpoint: { backgroundColor: palette.brand },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: palette.brand,
  },
  endpointDot: { backgroundColor: palette.onFill },
}));
