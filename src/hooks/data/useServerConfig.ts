import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerConfig } from '@unfurl/contract';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';

export function useServerConfig(): UseQueryResult<ServerConfig> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: ({ signal }) => api.get<ServerConfig>('/config', { signal }),
  });
}
