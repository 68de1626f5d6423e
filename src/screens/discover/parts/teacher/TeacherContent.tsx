import type { Teacher } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, SectionHeader, Stack, Text } from '../../../../components/common';
import { useEventSearch } from '../../../../hooks/data/useSearch';
import { sizes, spacing } from '../../../../theme';
import { formatEventLocation } from '../../../../utils/eventLabels';
import { PagedEventList } from '../PagedLists';
import { RecentMessages } from './RecentMessages';
import { TeacherIdentity } from './TeacherIdentity';

interface TeacherContentProps {
  teacher: Teacher;
  onRefresh: () => void;
}

function NoUpcomingEvents({ following }: Pick<Teacher, 'following'>): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon="calendar-blank-outline" size={sizes.field} />
        <Stack fill gap="none">
          <Text variant="bodyStrong">Nothing planned yet</Text>
          <Text variant="detail" color="inkMuted">
            {following
              ? 'New events will appear in your Feed.'
              : 'Follow to see new events in your Feed.'}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function TeacherContent({ teacher, onRefresh }: TeacherContentProps): ReactElement {
  const eventsQuery = useEventSearch({ teacherId: teacher.id });
  return (
    <PagedEventList
      query={eventsQuery}
      formatDetail={formatEventLocation}
      header={
        <Stack gap="xl" style={styles.header}>
          <TeacherIdentity teacher={teacher} />
          {teacher.following && <RecentMessages teacherId={teacher.id} />}
          <SectionHeader title="Upcoming events" />
        </Stack>
      }
      empty={<NoUpcomingEvents following={teacher.following} />}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
