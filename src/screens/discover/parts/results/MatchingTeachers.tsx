import { YOGA_STYLE_LABELS } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../../components/common';
import { FollowButton } from '../../../../components/teachers/FollowButton';
import { PersonRow } from '../../../../components/teachers/PersonRow';
import { useTeacherSearch } from '../../../../hooks/data/useSearch';
import { useDetailNavigation } from '../../../../hooks/useDetailNavigation';
import { spacing } from '../../../../theme';
import { formatTeacherName } from '../../../../utils/names';
import { joinParts } from '../../../../utils/text';
import { buildTeacherQuery, type SearchCriteria } from '../../search/queries';

const MAX_TEACHER_COUNT = 2;

/** The first teachers whose names match, shown above the events. */
export function MatchingTeachers({ criteria }: { criteria: SearchCriteria }): ReactElement | null {
  const { data: teachers } = useTeacherSearch(buildTeacherQuery(criteria));
  const { openTeacher } = useDetailNavigation();
  if (!teachers?.length) return null;

  return (
    <Card padding="md" style={styles.card}>
      {teachers.slice(0, MAX_TEACHER_COUNT).map(teacher => (
        <PersonRow
          key={teacher.id}
          name={formatTeacherName(teacher)}
          photoUrl={teacher.photoUrl}
          subtitle={
            <Text variant="detail" color="inkMuted" numberOfLines={1}>
              {joinParts([
                teacher.primaryCity,
                teacher.styles[0] && YOGA_STYLE_LABELS[teacher.styles[0]],
              ])}
            </Text>
          }
          trailing={<FollowButton teacher={teacher} compact />}
          onPress={() => openTeacher(teacher)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
