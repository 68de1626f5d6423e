import type { FlashListRef } from '@shopify/flash-list';
import type { Teacher, YogaEvent } from '@unfurl/contract';
import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { PagedListView } from '../../../components/data';
import { EventRow, EventRowSkeleton } from '../../../components/events/EventRow';
import { TeacherCard, TeacherCardSkeleton } from '../../../components/teachers/TeacherCard';
import type { PagedQueryResult } from '../../../hooks/data/usePagedQuery';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { useNow } from '../../../hooks/useNow';

interface ListProps<Item> {
  query: PagedQueryResult<Item>;
  empty: ReactNode;
  header?: ReactElement;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
  onRefresh?: () => void;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function useScrollReset<Item>(resetKey?: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [resetKey]);
  return listRef;
}

export function PagedEventList({
  header,
  scrollResetKey,
  ...listProps
}: ListProps<YogaEvent>): ReactElement {
  const now = useNow();
  const { openEvent } = useDetailNavigation();
  const listRef = useScrollReset<YogaEvent>(scrollResetKey);
  return (
    <PagedListView
      {...listProps}
      listRef={listRef}
      data={listProps.query.data}
      keyExtractor={getItemId}
      renderItem={({ item }) => <EventRow event={item} now={now} onPress={openEvent} />}
      ListHeaderComponent={header}
      skeleton={<EventRowSkeleton />}
    />
  );
}

export function PagedTeacherList({
  header,
  scrollResetKey,
  ...listProps
}: ListProps<Teacher>): ReactElement {
  const listRef = useScrollReset<Teacher>(scrollResetKey);
  return (
    <PagedListView
      {...listProps}
      listRef={listRef}
      data={listProps.query.data}
      keyExtractor={getItemId}
      renderItem={({ item }) => <TeacherCard teacher={item} />}
      ListHeaderComponent={header}
      skeleton={<TeacherCardSkeleton />}
    />
  );
}
