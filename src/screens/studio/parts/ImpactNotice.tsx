import type { UseQueryResult } from '@tanstack/react-query';
import type { EventStats } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Banner, Skeleton, SkeletonGroup } from '../../../components/common';
import { sizes } from '../../../theme';

interface ImpactNoticeProps {
  stats: UseQueryResult<EventStats>;
  describeImpact: (stats: EventStats) => string;
}

/** States how many people a change or a cancellation affects. */
export function ImpactNotice({ stats, describeImpact }: ImpactNoticeProps): ReactElement {
  if (stats.data) {
    return (
      <Banner
        tone={stats.data.attendeeCount > 0 ? 'caution' : 'neutral'}
        icon="account-multiple-outline"
        message={describeImpact(stats.data)}
      />
    );
  }
  if (stats.error) {
    return (
      <Banner
        tone="danger"
        message="We couldn’t check who has booked."
        action={{ label: 'Try again', onPress: () => void stats.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={sizes.listRow} radius="control" />
    </SkeletonGroup>
  );
}
