import type { ReactElement } from 'react';
import { listContentStyle, Skeleton, SkeletonGroup, Stack } from '../../../components/common';
import { TOOLBAR_HEIGHT } from '../../../components/covers/CoverToolbar';
import { PersonPlaceholder } from '../../../components/teachers/PersonRow';
import { COVER_HEIGHT } from './CoverScrollView';

export function EventSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Stack gap="lg" style={listContentStyle}>
        <Skeleton height={COVER_HEIGHT - TOOLBAR_HEIGHT} radius="card" />
        <Skeleton width="35%" height={20} />
        <Skeleton width="80%" height={28} />
        <PersonPlaceholder />
        <PersonPlaceholder />
        <PersonPlaceholder />
      </Stack>
    </SkeletonGroup>
  );
}
