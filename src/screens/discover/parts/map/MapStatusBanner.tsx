import type { UseQueryResult } from '@tanstack/react-query';
import type { EventPin } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Banner } from '../../../../components/common';
import { useEventCount } from '../../../../hooks/data/useSearch';
import { formatEventCount } from '../../search/labels';
import { buildEventQuery } from '../../search/queries';
import type { SearchPartProps } from '../discoverView';
import { useWideningPrompt } from '../useWideningPrompt';
import { RetryBanner } from './RetryBanner';

interface MapStatusBannerProps extends SearchPartProps {
  pinsQuery: UseQueryResult<EventPin[]>;
}

function WideningBanner(props: SearchPartProps): ReactElement {
  const prompt = useWideningPrompt(props);
  return <Banner icon="calendar-search" {...prompt} />;
}

/** The search may still have matches that are online or outside the viewport. */
function NoPinsBanner(props: SearchPartProps): ReactElement | null {
  const { data: eventCount } = useEventCount(buildEventQuery(props.criteria));
  if (!eventCount) return null;
  if (eventCount.count === 0) return <WideningBanner {...props} />;
  return (
    <Banner
      icon="map-search-outline"
      title="No venues on this part of the map"
      message={`The list has ${formatEventCount(eventCount)} online or further away.`}
    />
  );
}

export function MapStatusBanner({
  pinsQuery,
  ...searchProps
}: MapStatusBannerProps): ReactElement | null {
  if (pinsQuery.error) return <RetryBanner query={pinsQuery} />;
  const hasNoPins = pinsQuery.data?.length === 0 && !pinsQuery.isPlaceholderData;
  return hasNoPins ? <NoPinsBanner {...searchProps} /> : null;
}
