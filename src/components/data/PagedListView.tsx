import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQueryResult } from '../../hooks/data/usePagedQuery';
import { spacing } from '../../theme';
import { Button, CardSeparator, listContentStyle, Spinner, Stack, Text } from '../common';
import { QueryFallback } from './QueryFallback';
import { useRefreshControl } from './useRefreshControl';

type ManagedProp = 'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached' | 'refreshControl';

interface PagedListViewProps<Row> extends Omit<FlashListProps<Row>, ManagedProp> {
  query: PagedQueryResult<unknown>;
  /** `query.data`, or rows derived from it. */
  data: readonly Row[] | undefined;
  keyExtractor: (row: Row) => string;
  skeleton: ReactNode;
  empty: ReactNode;
  /** Rendered below the last page. */
  footer?: ReactNode;
  /** Called on each refresh, to refetch the screen's other queries. */
  onRefresh?: () => void;
  listRef?: RefObject<FlashListRef<Row> | null>;
}

function NextPageStatus({ query }: { query: PagedQueryResult<unknown> }): ReactElement {
  if (query.isFetching) return <Spinner />;
  return (
    <Stack gap="xs" align="center" style={styles.nextPage}>
      {query.isFetchNextPageError && (
        <Text role="alert" variant="detail" color="inkMuted">
          The rest didn’t load.
        </Text>
      )}
      <Button label="Load more" variant="text" compact onPress={() => void query.fetchNextPage()} />
    </Stack>
  );
}

/** A virtualised list of `query` with paging, refresh, and loading, empty and error states. */
export function PagedListView<Row>({
  query,
  data = [],
  skeleton,
  empty,
  footer,
  onRefresh,
  listRef: callerListRef,
  contentContainerStyle = listContentStyle,
  ...listProps
}: PagedListViewProps<Row>): ReactElement {
  const ownListRef = useRef<FlashListRef<Row>>(null);
  const listRef = callerListRef ?? ownListRef;
  useScrollToTop(listRef);

  const refreshControl = useRefreshControl(() => {
    onRefresh?.();
    return query.refetch();
  });

  // Rows can be derived from items, so the position is converted in proportion.
  function reportScrollPosition(): void {
    if (!listRef.current || !query.data || data.length === 0) return;
    const rowIndex = listRef.current.getFirstVisibleIndex();
    if (rowIndex >= 0) query.reportFirstVisibleItem((rowIndex * query.data.length) / data.length);
  }

  // The query can outlive an earlier list that was scrolled further down.
  const reportTopPosition = useEffectEvent(() => query.reportFirstVisibleItem(0));
  useEffect(() => reportTopPosition(), []);

  const canFetchNextPage = query.hasNextPage && !query.isFetching;
  const isLoaded = query.data !== undefined;

  return (
    <FlashList
      contentContainerStyle={[contentContainerStyle, data.length === 0 && styles.fill]}
      ItemSeparatorComponent={CardSeparator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default, rows that are inserted at the top stay hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      tabIndex={0}
      {...listProps}
      ref={listRef}
      data={data}
      refreshControl={refreshControl}
      onScroll={event => {
        reportScrollPosition();
        listProps.onScroll?.(event);
      }}
      onEndReached={() => {
        if (canFetchNextPage) void query.fetchNextPage();
      }}
      ListEmptyComponent={
        <View style={styles.fill}>
          {isLoaded ? empty : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <View>{query.hasNextPage ? <NextPageStatus query={query} /> : isLoaded && footer}</View>
      }
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, nextPage: { paddingTop: spacing.lg } });
