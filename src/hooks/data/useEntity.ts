import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../useApi';
import { findCachedEntity, replaceCachedEntity, type Entity, type EntityKind } from './entityCache';
import { queryKeys } from './queryKeys';

const COLLECTION_PATHS: Record<EntityKind, string> = {
  event: '/events',
  teacher: '/teachers',
  message: '/messages',
};

/**
 * Fetches one entity under the key `[kind, id]`. A copy from any cached list is returned at once,
 * also offline, and the fetched version is written back to those lists.
 */
export function useEntity<Kind extends EntityKind>(
  kind: Kind,
  id: string,
): UseQueryResult<Entity<Kind>> {
  const api = useApi();
  const queryClient = useQueryClient();

  const cached = useMemo(() => findCachedEntity(queryClient, kind, id), [queryClient, kind, id]);

  return useQuery<Entity<Kind>>({
    queryKey: [...queryKeys[kind], id],
    async queryFn({ signal }) {
      const entity = await api.get<Entity<Kind>>(`${COLLECTION_PATHS[kind]}/${id}`, { signal });
      replaceCachedEntity(queryClient, kind, entity);
      return entity;
    },
    initialData: cached?.entity,
    initialDataUpdatedAt: cached?.updatedAt,
    staleTime: 0,
  });
}
