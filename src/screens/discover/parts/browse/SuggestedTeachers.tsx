import type { UseQueryResult } from '@tanstack/react-query';
import type { TeacherSuggestion } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Rail, Section } from '../../../../components/common';
import { FollowButton } from '../../../../components/teachers/FollowButton';
import { TeacherTile, TeacherTileSkeleton } from '../../../../components/teachers/TeacherTile';
import { useDetailNavigation } from '../../../../hooks/useDetailNavigation';
import { formatSuggestionReason } from '../../search/labels';

interface SuggestedTeachersProps {
  query: UseQueryResult<TeacherSuggestion[]>;
  onSeeAll: () => void;
}

/** Renders nothing when there is nobody to suggest or the request failed. */
export function SuggestedTeachers({
  query,
  onSeeAll,
}: SuggestedTeachersProps): ReactElement | null {
  const { openTeacher } = useDetailNavigation();
  if (!query.isPending && !query.data?.length) return null;

  return (
    <Section
      title="Teachers to follow"
      action={{ label: 'See all', 'aria-label': 'See all teachers', onPress: onSeeAll }}
    >
      <Rail>
        {query.isPending && <TeacherTileSkeleton />}
        {query.data?.map(suggestion => (
          <TeacherTile
            key={suggestion.teacher.id}
            teacher={suggestion.teacher}
            reason={formatSuggestionReason(suggestion)}
            onPress={openTeacher}
            action={<FollowButton teacher={suggestion.teacher} compact />}
          />
        ))}
      </Rail>
    </Section>
  );
}
