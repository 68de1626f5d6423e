import type { UseQueryResult } from '@tanstack/react-query';
import type { TeacherSuggestion } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { formatSuggestionReason } from '../../utils/teacherLabels';
import { Rail, Section } from '../common';
import { TeacherTile, TeacherTileSkeleton } from './TeacherTile';

interface SuggestedTeachersProps {
  query: UseQueryResult<TeacherSuggestion[]>;
  onSeeAll?: () => void;
}

/** Renders nothing when there is nobody to suggest or the request failed. */
export function SuggestedTeachers({
  query,
  onSeeAll,
}: SuggestedTeachersProps): ReactElement | null {
  if (!query.isPending && !query.data?.length) return null;

  return (
    <Section
      title="Teachers to follow"
      action={onSeeAll && { label: 'See all', 'aria-label': 'See all teachers', onPress: onSeeAll }}
    >
      <Rail>
        {query.isPending && <TeacherTileSkeleton />}
        {query.data?.map(suggestion => (
          <TeacherTile
            key={suggestion.teacher.id}
            teacher={suggestion.teacher}
            reason={formatSuggestionReason(suggestion)}
          />
        ))}
      </Rail>
    </Section>
  );
}
