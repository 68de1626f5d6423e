import {
  useMutation,
  useMutationState,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Teacher } from '@unfurl/contract';
import { fetchFollowedTeachers, followTeacher, unfollowTeacher } from '../../services/follows';
import { useApi } from '../useApi';
import { updateCachedEntity } from './entityCache';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

const FOLLOW_MUTATION_KEY = ['setFollowing'];
const TEACHER_QUERY_KEYS = [queryKeys.teacher, queryKeys.teachers, queryKeys.follows];

interface FollowChange {
  teacherId: string;
  following: boolean;
}

function applyFollowing(teacher: Teacher, following: boolean): Teacher {
  if (teacher.following === following) return teacher;
  return { ...teacher, following, followerCount: teacher.followerCount + (following ? 1 : -1) };
}

/** Lists of teachers are patched and not refetched, so that no row disappears after a tap. */
async function cacheFollowChange(queryClient: QueryClient, change: FollowChange): Promise<void> {
  // A response that is still in flight may predate the change.
  await Promise.all(TEACHER_QUERY_KEYS.map(queryKey => queryClient.cancelQueries({ queryKey })));
  updateCachedEntity(queryClient, 'teacher', change.teacherId, teacher =>
    applyFollowing(teacher, change.following),
  );
  for (const queryKey of TEACHER_QUERY_KEYS) {
    void queryClient.invalidateQueries({ queryKey, predicate: query => !query.state.data });
  }

  void queryClient.invalidateQueries({ queryKey: queryKeys.follows, refetchType: 'none' });
  void queryClient.invalidateQueries({ queryKey: queryKeys.feed });
  void queryClient.invalidateQueries({ queryKey: queryKeys.messages });
}

export function useFollowedTeachers(): PagedQueryResult<Teacher> {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.follows,
    fetchPage: ({ cursor, signal }) => fetchFollowedTeachers(api, cursor, signal),
  });
}

/** `onError` is called even if the component has unmounted. */
export function useSetFollowing(
  onError: (error: Error) => void,
): UseMutationResult<void, Error, FollowChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: FOLLOW_MUTATION_KEY,
    // Mutations in one scope run in sequence, so the server receives rapid taps in order.
    scope: { id: 'follows' },
    mutationFn: ({ teacherId, following }: FollowChange) =>
      following ? followTeacher(api, teacherId) : unfollowTeacher(api, teacherId),
    onSuccess: (_result, change) => cacheFollowChange(queryClient, change),
    onError,
  });
}

/**
 * Returns `teacher` with the latest pending follow change applied. The cache holds only confirmed
 * state, so a failed change rolls back as soon as it stops being pending.
 */
export function useOptimisticTeacher(teacher: Teacher): Teacher {
  const pendingChanges = useMutationState({
    filters: { mutationKey: FOLLOW_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as FollowChange,
  });
  const latestChange = pendingChanges.filter(change => change.teacherId === teacher.id).at(-1);
  return latestChange ? applyFollowing(teacher, latestChange.following) : teacher;
}
