import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listContentStyle, Stack } from '../../../components/common';
import { PagedListView } from '../../../components/data';
import { EventRowSkeleton } from '../../../components/events/EventRow';
import { spacing } from '../../../theme';
import type { ScheduleEventRow, ScheduleRow } from '../../../utils/scheduleRows';
import { EmptyDayCard } from './EmptyDayCard';

type ListProps = ComponentProps<typeof PagedListView<ScheduleRow>>;

interface SectionedListProps extends Omit<ListProps, 'renderItem' | 'keyExtractor' | 'skeleton'> {
  /** FlashList draws a sticky heading over a `ListHeaderComponent` that mounts after the rows. */
  hasStickyHeadings?: boolean;
  renderHeading: (date: string) => ReactElement;
  renderEvent: (row: ScheduleEventRow) => ReactElement;
}

/** A paged list with headings. Rows carry the gutter, so that a heading spans the screen. */
export function SectionedList({
  hasStickyHeadings = false,
  renderHeading,
  renderEvent,
  ...listProps
}: SectionedListProps): ReactElement {
  const rows = listProps.data;
  const headingIndices = useMemo(
    () => rows?.flatMap((row, index) => (row.kind === 'heading' ? [index] : [])),
    [rows],
  );

  return (
    <PagedListView
      {...listProps}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={null}
      stickyHeaderIndices={hasStickyHeadings ? headingIndices : undefined}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item: row, target }) =>
        row.kind === 'heading' ? (
          // The sticky heading is a second copy of one that is already in the list.
          <View aria-hidden={target === 'StickyHeader'}>{renderHeading(row.date)}</View>
        ) : (
          <Stack gutter style={styles.row}>
            {row.kind === 'emptyDay' ? <EmptyDayCard /> : renderEvent(row)}
          </Stack>
        )
      }
      skeleton={
        <View style={listContentStyle}>
          <EventRowSkeleton />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  row: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
