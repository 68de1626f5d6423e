import type { ReactElement } from 'react';
import { Page, Skeleton, SkeletonGroup, TopBar } from '../../components/common';
import { OfflineBar } from '../../components/data';
import { QueryFallback } from '../../components/data/QueryFallback';
import { useSavedTeacherProfile } from '../../hooks/data/useAccount';
import { sizes } from '../../theme';
import { TeacherSetupForm } from './parts/TeacherSetupForm';

const HEADER = (
  <>
    <TopBar title="Teacher mode" />
    <OfflineBar />
  </>
);

const SKELETON = (
  <SkeletonGroup gap="xl">
    <Skeleton height={160} radius="card" />
    <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius="pill" />
    <Skeleton height={sizes.field} radius="control" />
    <Skeleton height={120} radius="control" />
  </SkeletonGroup>
);

export function TeacherSetupScreen(): ReactElement {
  const savedProfile = useSavedTeacherProfile();
  if (savedProfile.data === undefined) {
    return (
      <Page header={HEADER}>
        <QueryFallback query={savedProfile} skeleton={SKELETON} />
      </Page>
    );
  }
  return <TeacherSetupForm header={HEADER} savedProfile={savedProfile.data} />;
}
