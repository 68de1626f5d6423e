import type { ReactElement } from 'react';
import { Banner, Page, Skeleton, SkeletonGroup, TopBar } from '../../components/common';
import { OfflineBar, QueryView, useRefreshControl } from '../../components/data';
import { useDeletionBlockers } from '../../hooks/data/useAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import { BlockerList } from './parts/BlockerList';
import { DeletionButton } from './parts/DeletionButton';
import { DeletionSummary } from './parts/DeletionSummary';
import { useOpenBlocker } from './parts/useOpenBlocker';

const SKELETON = (
  <SkeletonGroup count={3} gap="lg">
    <Skeleton height={120} radius="card" />
  </SkeletonGroup>
);

export function AccountDeletionScreen(): ReactElement {
  const query = useDeletionBlockers();
  const refreshControl = useRefreshControl(query.refetch);
  const openBlocker = useOpenBlocker();
  const isOffline = useIsOffline();
  const canDelete = query.data?.length === 0 && !isOffline;

  return (
    <Page
      header={
        <>
          <TopBar title="Delete account" />
          <OfflineBar />
        </>
      }
      footer={<DeletionButton disabled={!canDelete} />}
      refreshControl={refreshControl}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {blockers =>
          blockers.length === 0 ? (
            <DeletionSummary />
          ) : (
            <>
              <Banner
                tone="caution"
                title="Your account can’t be deleted yet"
                message="Settle what’s listed here first, so that nobody loses a place or money."
              />
              <BlockerList blockers={blockers} onPress={openBlocker} />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
