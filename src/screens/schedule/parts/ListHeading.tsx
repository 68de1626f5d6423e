import type { ReactElement } from 'react';
import { Stack, Text } from '../../../components/common';
import { createThemedStyles } from '../../../theme';
import { formatDate, formatDayLabel, toCalendarDate } from '../../../utils/calendarDates';

interface ListHeadingProps {
  title: string;
  detail?: string;
}

export function ListHeading({ title, detail }: ListHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gutter style={styles.heading}>
      <Text role="heading" variant="bodyStrong">
        {title}
        {detail ? <Text variant="detail" color="inkMuted">{` · ${detail}`}</Text> : null}
      </Text>
    </Stack>
  );
}

export function DayHeading({ date, now }: { date: string; now: Date }): ReactElement {
  const fullDate = formatDate(date, now, 'long');
  // West of the phone, an event that is still to come can be on the phone's "Yesterday".
  const title = date < toCalendarDate(now) ? fullDate : formatDayLabel(date, now, 'long');
  return <ListHeading title={title} detail={title === fullDate ? undefined : fullDate} />;
}

const useStyles = createThemedStyles(({ palette, spacing }) => ({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm, backgroundColor: palette.canvas },
}));
