import type { FlashListRef } from '@shopify/flash-list';
import type { Teacher, YogaEvent } from '@unfurl/contract';
import { memo, useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { PagedListView } from '../../../components/data';
import { EventRow, EventRowSkeleton } from '../../../components/events/EventRow';
import { FollowButton } from '../../../components/teachers/FollowButton';
import { TeacherCard, TeacherCardSkeleton } from '../../../components/teachers/TeacherCard';
import { useOptimisticTeacher } from '../../../hooks/data/useFollows';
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

interface EventListProps extends ListProps<YogaEvent> {
  /** Replaces each row's line with the teacher and the location. */
  formatDetail?: (event: YogaEvent) => string;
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
  formatDetail,
  ...listProps
}: EventListProps): ReactElement {
  const now = useNow();
  const { openEvent } = useDetailNavigation();
  const listRef = useScrollReset<YogaEvent>(scrollResetKey);
  return (
    <PagedListView
      {...listProps}
      listRef={listRef}
      data={listProps.query.data}
      keyExtractor={getItemId}
      renderItem={({ item }) => (
        <EventRow event={item} now={now} detail={formatDetail?.(item)} onPress={openEvent} />
      )}
      ListHeaderComponent={header}
      skeleton={<EventRowSkeleton />}
    />
  );
}

const TeacherListItem = memo(function TeacherListItem({
  teacher,
}: {
  teacher: Teacher;
}): ReactElement {
  const { openTeacher } = useDetailNavigation();
  const optimisticTeacher = useOptimisticTeacher(teacher);
  return (
    <TeacherCard
      teacher={optimisticTeacher}
      onPress={openTeacher}
      action={<FollowButton teacher={teacher} compact />}
    />
  );
});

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
      renderItem={({ item }) => <TeacherListItem teacher={item} />}
      ListHeaderComponent={header}
      skeleton={<TeacherCardSkeleton />}
    />
  );
}
