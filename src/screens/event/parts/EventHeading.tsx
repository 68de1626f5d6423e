import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Row, Stack, StatusPill, Text } from '../../../components/common';
import { StyleTag } from '../../../components/styles/StyleTag';
import { PersonRow } from '../../../components/teachers/PersonRow';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatEventType } from '../../../utils/eventLabels';
import { formatTeacherName } from '../../../utils/names';

export function EventHeading({ event }: { event: YogaEvent }): ReactElement {
  const navigation = useStackNavigation();
  const { teacher } = event;

  return (
    <Stack>
      <Row wrap gap="xs">
        <StatusPill label={formatEventType(event)} tone="neutral" solid />
        {event.styles.map(yogaStyle => (
          <StyleTag key={yogaStyle} yogaStyle={yogaStyle} />
        ))}
      </Row>
      <Text role="heading" variant="title">
        {event.title}
      </Text>
      <PersonRow
        name={formatTeacherName(teacher)}
        photoUrl={teacher?.photoUrl}
        subtitle={
          teacher && (
            <Text variant="detailMedium" color="brand">
              View profile
            </Text>
          )
        }
        onPress={teacher ? () => navigation.push('Teacher', { teacherId: teacher.id }) : undefined}
      />
    </Stack>
  );
}
