import type { ReactElement } from 'react';
import { Banner, Row, Skeleton, SkeletonGroup, Stack } from '../../../components/common';
import { PayoutBanner } from '../../../components/payments/PayoutBanner';
import { useStudioSummary } from '../../../hooks/data/useStudio';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { CountTile } from './CountTile';
import { NextEventCard } from './NextEventCard';
import { PlanClassCard } from './PlanClassCard';

function SummaryCards({ now }: { now: Date }): ReactElement | null {
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { data: summary, isPending, refetch } = useStudioSummary();

  if (isPending) {
    return (
      <SkeletonGroup>
        <Stack>
          <Skeleton height={200} radius="card" />
          <Skeleton height={72} radius="card" />
        </Stack>
      </SkeletonGroup>
    );
  }
  if (!summary) {
    const retry = { label: 'Try again', onPress: () => void refetch() };
    return isOffline ? null : (
      <Banner tone="danger" message="Your overview didn’t load." action={retry} />
    );
  }
  return (
    <>
      {summary.nextEvent ? (
        <NextEventCard event={summary.nextEvent} now={now} />
      ) : (
        <PlanClassCard />
      )}
      <Row gap="md" align="stretch">
        <CountTile
          icon="account-heart-outline"
          noun="Follower"
          count={summary.followerCount}
          onPress={() => navigation.navigate('Followers')}
        />
        <CountTile
          icon="message-text-outline"
          noun="Message"
          count={summary.messageCount}
          onPress={() => navigation.navigate('SentMessages')}
        />
      </Row>
    </>
  );
}

export function StudioOverview({ now }: { now: Date }): ReactElement {
  return (
    <Stack>
      <SummaryCards now={now} />
      <PayoutBanner />
    </Stack>
  );
}
