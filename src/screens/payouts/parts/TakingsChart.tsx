import { formatMoney, type MonthlyTakings } from '@unfurl/contract';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '../../../components/common';
import { createThemedStyles } from '../../../theme';
import { formatCalendarDate } from '../../../utils/calendarDates';
import { computeNetMinor } from '../../../utils/takings';

const BAR_WIDTH = 32;
const MAX_BAR_HEIGHT = 112;

interface TakingsChartProps {
  months: MonthlyTakings[];
  selectedMonth: string;
  onSelect: (month: string) => void;
}

/** One selectable bar a month. It starts scrolled to the latest month. */
export function TakingsChart({ months, selectedMonth, onSelect }: TakingsChartProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const maxNetMinor = Math.max(1, ...months.map(computeNetMinor));

  function renderBar(takings: MonthlyTakings): ReactElement {
    const { month, currency } = takings;
    const netMinor = computeNetMinor(takings);
    const amount = formatMoney(netMinor, currency);
    const isSelected = month === selectedMonth;
    const height = (MAX_BAR_HEIGHT * netMinor) / maxNetMinor;
    return (
      <Touchable
        key={month}
        feedback="row"
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatCalendarDate(month, 'MMMM yyyy')}: ${amount}`}
        onPress={() => onSelect(month)}
        style={styles.column}
      >
        <Text variant="caption" color={isSelected ? 'brand' : 'inkMuted'}>
          {amount}
        </Text>
        <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
        <Text variant="captionStrong" color={isSelected ? 'brand' : 'inkMuted'}>
          {formatCalendarDate(month, 'MMM')}
        </Text>
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Month"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.columns}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {months.map(renderBar)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ palette, radii, sizes, spacing }) => ({
  columns: { flexGrow: 1, gap: spacing.sm },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
  },
  bar: {
    width: BAR_WIDTH,
    minHeight: spacing.xs,
    borderWidth: 1,
    borderColor: palette.brand,
    borderRadius: radii.small,
    backgroundColor: palette.brandWash,
  },
  selectedBar: { backgroundColor: palette.brand },
}));
