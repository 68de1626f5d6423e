import type { ScheduleSummary, YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconDisc, Row, Stack, Text } from '../../../components/common';
import { createThemedStyles } from '../../../theme';
import { formatCalendarDate, listMonthDates, toCalendarDate } from '../../../utils/calendarDates';
import { formatCount } from '../../../utils/numbers';
import { getAttendance, listEventDates } from '../../../utils/scheduleEvents';
import { formatMinutes } from '../../../utils/times';

interface MonthSummaryProps {
  totals: ScheduleSummary['attendedThisMonth'];
  pastEvents: YogaEvent[];
  now: Date;
}

/** The month's totals, above one bar for each day. A day with an attended event has a tall bar. */
export function MonthSummary({ totals, pastEvents, now }: MonthSummaryProps): ReactElement {
  const styles = useStyles();
  const today = toCalendarDate(now);
  const dates = listMonthDates(today);
  const attendedDates = new Set(
    pastEvents.filter(event => getAttendance(event, now) === 'booked').flatMap(listEventDates),
  );

  return (
    <Card variant="tinted" style={styles.card}>
      <Row accessible gap="md">
        <IconDisc icon="meditation" size={48} solid />
        <Stack fill gap="none">
          <Text variant="heading">
            {formatCount(totals.eventCount, 'class', 'classes')} this month
          </Text>
          <Text variant="detail">{formatMinutes(totals.minutes)} on the mat</Text>
        </Stack>
      </Row>
      <Stack aria-hidden gap="xs">
        <Row gap="none" align="flex-end" justify="space-between">
          {dates.map(date => (
            <View
              key={date}
              style={[
                styles.day,
                date <= today && styles.elapsed,
                attendedDates.has(date) && styles.attended,
              ]}
            />
          ))}
        </Row>
        <Row justify="space-between">
          {[...dates.slice(0, 1), ...dates.slice(-1)].map(date => (
            <Text key={date} variant="caption">
              {formatCalendarDate(date, 'd MMM')}
            </Text>
          ))}
        </Row>
      </Stack>
    </Card>
  );
}

const DAY_BAR_WIDTH = 5;

const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  card: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.xs },
  day: {
    width: DAY_BAR_WIDTH,
    height: DAY_BAR_WIDTH,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.pill,
  },
  elapsed: { backgroundColor: palette.outline },
  attended: { height: spacing.xl, borderColor: palette.brand, backgroundColor: palette.brand },
}));
