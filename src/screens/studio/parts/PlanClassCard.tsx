import type { ReactElement } from 'react';
import { Text } from '../../../components/common';
import { useCurrentUser } from '../../../hooks/useSession';
import { CoverCard } from './CoverCard';

/** Replaces the next event while the teacher has none. */
export function PlanClassCard(): ReactElement {
  const { id, teacher } = useCurrentUser();
  const yogaStyle = teacher?.styles[0] ?? 'hatha';
  return (
    <CoverCard event={{ id, styles: [yogaStyle], imageUrl: null }}>
      <Text role="heading" variant="heading">
        Your studio is ready
      </Text>
      <Text variant="detail" color="inkMuted">
        Describe a class once and repeat it weekly. A month’s timetable takes a few minutes.
      </Text>
    </CoverCard>
  );
}
