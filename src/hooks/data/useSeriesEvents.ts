import { useQuery } from '@tanstack/react-query';
import type { YogaEvent } from '@unfurl/contract';
import { fetchSeriesEvents } from '../../services/schedule';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';

/** The upcoming events of a weekly series. It is empty until they have loaded. */
export function useSeriesEvents(seriesId: string): YogaEvent[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...queryKeys.events, 'series', seriesId],
    queryFn: ({ signal }) => fetchSeriesEvents(api, seriesId, signal),
  });
  return data?.items ?? [];
}
