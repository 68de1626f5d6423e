import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Row, SegmentedControl, Stack } from '../../../../components/common';
import { useEventCount, useEventSearch, useTeacherSearch } from '../../../../hooks/data/useSearch';
import { spacing } from '../../../../theme';
import { buildEventQuery, buildTeacherQuery } from '../../search/queries';
import { findTextFilter } from '../../search/textFilter';
import type { ResultListView, SearchPartProps } from '../discoverView';
import { PagedEventList, PagedTeacherList } from '../PagedLists';
import { MatchingTeachers } from './MatchingTeachers';
import { NoEventsView } from './NoEventsView';
import { NoTeachersView } from './NoTeachersView';
import { RecentSearchList } from './RecentSearchList';

interface ResultListsProps extends SearchPartProps {
  view: ResultListView;
  showsRecentSearches: boolean;
  onViewChange: (view: ResultListView) => void;
}

function formatSegmentLabel(title: string, count?: number, hasMore?: boolean): string {
  return count === undefined ? title : `${title} · ${count}${hasMore ? '+' : ''}`;
}

export function ResultLists({
  view,
  showsRecentSearches,
  onViewChange,
  ...searchProps
}: ResultListsProps): ReactElement {
  const { criteria, onChange } = searchProps;
  const eventsQuery = useEventSearch(buildEventQuery(criteria));
  const countQuery = useEventCount(buildEventQuery(criteria));
  const teachersQuery = useTeacherSearch(buildTeacherQuery(criteria));
  const scrollResetKey = JSON.stringify(criteria);
  const hasResults = Boolean((view === 'events' ? eventsQuery : teachersQuery).data?.length);
  // An empty list offers the same change as its main action.
  const textFilter = hasResults ? findTextFilter(criteria.text) : undefined;

  const segments = [
    {
      value: 'events',
      label: formatSegmentLabel('Events', countQuery.data?.count, countQuery.data?.capped),
    },
    {
      value: 'teachers',
      label: formatSegmentLabel('Teachers', teachersQuery.data?.length, teachersQuery.hasNextPage),
    },
  ] as const;

  const header = (
    <>
      {showsRecentSearches && criteria.text === '' && (
        <RecentSearchList onSelect={text => onChange({ text })} />
      )}
      {textFilter && (
        <Row style={styles.textFilter}>
          <Chip
            icon="tune-variant"
            label={textFilter.label}
            onPress={() => onChange(textFilter.changes)}
          />
        </Row>
      )}
      {view === 'events' && criteria.text !== '' && <MatchingTeachers criteria={criteria} />}
    </>
  );

  return (
    <>
      <Stack gutter style={styles.segments}>
        <SegmentedControl label="Results" options={segments} value={view} onChange={onViewChange} />
      </Stack>
      {view === 'events' ? (
        <PagedEventList
          query={eventsQuery}
          header={header}
          scrollResetKey={scrollResetKey}
          empty={<NoEventsView {...searchProps} />}
          onRefresh={() => void countQuery.refetch()}
        />
      ) : (
        <PagedTeacherList
          query={teachersQuery}
          header={header}
          scrollResetKey={scrollResetKey}
          empty={<NoTeachersView {...searchProps} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingVertical: spacing.xs },
  textFilter: { paddingBottom: spacing.md },
});
