import type { Message, Teacher, YogaEvent } from '@unfurl/contract';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  listContentStyle,
  SegmentedControl,
  Stack,
  type Option,
} from '../../../../components/common';
import { PagedListView } from '../../../../components/data';
import { EventRow, EventRowSkeleton } from '../../../../components/events/EventRow';
import { MessageCard, MessageCardSkeleton } from '../../../../components/messages/MessageCard';
import { useTeacherMessages } from '../../../../hooks/data/useMessages';
import { useEventSearch } from '../../../../hooks/data/useSearch';
import { useDetailNavigation } from '../../../../hooks/useDetailNavigation';
import { useNow } from '../../../../hooks/useNow';
import { spacing } from '../../../../theme';
import { formatEventLocation } from '../../../../utils/eventLabels';
import { TeacherEmptyCard, type TeacherSection } from './TeacherEmptyCard';
import { TeacherIdentity } from './TeacherIdentity';

const SECTION_OPTIONS: Option<TeacherSection>[] = [
  { value: 'events', label: 'Events' },
  { value: 'messages', label: 'Messages' },
];

interface TeacherContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  teacher: Teacher;
  onRefresh: () => void;
}

export function TeacherContent({ teacher, ...listProps }: TeacherContentProps): ReactElement {
  const now = useNow();
  const { openEvent, openMessage } = useDetailNavigation();
  const [section, setSection] = useState<TeacherSection>('events');
  const eventsQuery = useEventSearch({ teacherId: teacher.id });
  const messagesQuery = useTeacherMessages(teacher.id);
  const query = section === 'events' ? eventsQuery : messagesQuery;
  // The list measures its rows before it paints, so they come in a second render.
  const showsRows = useDeferredValue(true, false);

  function renderItem({ item }: { item: YogaEvent | Message }): ReactElement {
    if ('author' in item) return <MessageCard message={item} now={now} onPress={openMessage} />;
    return (
      <EventRow event={item} now={now} detail={formatEventLocation(item)} onPress={openEvent} />
    );
  }

  return (
    <PagedListView<YogaEvent | Message>
      {...listProps}
      query={query}
      data={showsRows ? query.data : undefined}
      keyExtractor={item => item.id}
      getItemType={() => section}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <TeacherIdentity teacher={teacher} />
          <Stack gutter>
            <SegmentedControl
              label="From this teacher"
              options={SECTION_OPTIONS}
              value={section}
              onChange={setSection}
            />
          </Stack>
        </View>
      }
      skeleton={
        showsRows && (section === 'events' ? <EventRowSkeleton /> : <MessageCardSkeleton />)
      }
      empty={showsRows && <TeacherEmptyCard section={section} following={teacher.following} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...listContentStyle, paddingTop: 0 },
  header: { marginHorizontal: -spacing.gutter, paddingBottom: spacing.md },
});
