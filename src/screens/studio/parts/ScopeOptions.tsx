import type { SeriesScope, YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { RadioCard, Stack } from '../../../components/common';
import { useEventStats } from '../../../hooks/data/useStudio';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../utils/calendarDates';
import { getWallDate } from '../../../utils/times';

interface ScopeOptionsProps {
  event: YogaEvent;
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

/** Renders nothing for an event that has no later dates. */
export function ScopeOptions({ event, value, onChange }: ScopeOptionsProps): ReactElement | null {
  const now = useNow();
  const { data: series } = useEventStats(event.id, 'following');
  if (event.seriesId === null || series?.eventCount === 1) return null;

  const formatDay = (wallTime: string): string => formatDate(getWallDate(wallTime), now);
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Which dates">
      <RadioCard
        label="This one"
        description={`${formatDay(event.startLocal)} only`}
        selected={value === 'single'}
        onPress={() => onChange('single')}
      />
      <RadioCard
        label="This and later"
        description={
          series && `${series.eventCount} dates, until ${formatDay(series.lastStartLocal)}`
        }
        selected={value === 'following'}
        onPress={() => onChange('following')}
      />
    </Stack>
  );
}
