import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Blocker, TeacherProfileInput, User, UserPatch } from '@unfurl/contract';
import { useCallback } from 'react';
import {
  deleteCurrentUser,
  disableTeacherMode,
  fetchDeletionBlockers,
  fetchSavedTeacherProfile,
  saveTeacherProfile,
} from '../../services/account';
import { patchCurrentUser } from '../../services/currentUser';
import { useApi } from '../useApi';
import { useAppServices } from '../useAppServices';
import { useSession } from '../useSession';
import { queryKeys } from './queryKeys';

export interface ProfileChanges {
  details: UserPatch;
  /** Saving it turns teacher mode on. */
  teacherProfile: TeacherProfileInput | null;
}

/** The user's name, photo, home and styles affect most other queries, so all are refetched. */
function useApplyUser(): (user: User) => void {
  const queryClient = useQueryClient();
  const { setUser } = useSession();
  return user => {
    void queryClient.invalidateQueries();
    setUser(user);
  };
}

export function useSaveProfile(): UseMutationResult<User, Error, ProfileChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ details, teacherProfile }: ProfileChanges) {
      const user = await patchCurrentUser(api, details);
      return teacherProfile ? saveTeacherProfile(api, teacherProfile) : user;
    },
    onSuccess: useApplyUser(),
    // `details` may have been saved before `teacherProfile` was refused.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}

export function useSavedTeacherProfile(): UseQueryResult<TeacherProfileInput | null> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.savedTeacherProfile,
    queryFn: ({ signal }) => fetchSavedTeacherProfile(api, signal),
    // The result becomes a form's initial values, so an outdated copy must not be returned first.
    gcTime: 0,
  });
}

export function useDisableTeacherMode(): UseMutationResult<User, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => disableTeacherMode(api), onSuccess: useApplyUser() });
}

/** Refetches whenever the screen regains focus, since blockers are cleared on other screens. */
export function useDeletionBlockers(): UseQueryResult<Blocker[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.deletionBlockers,
    queryFn: ({ signal }) => fetchDeletionBlockers(api, signal),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useDeleteUser(): UseMutationResult<void, Error, void> {
  const { api, sessionManager } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteCurrentUser(api),
    onSuccess: () => sessionManager.clearSession(),
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.deletionBlockers }),
  });
}

/** The session observes the user all the time, so no screen's mount would refetch stale data. */
export function useRefetchUserOnFocus(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () => void queryClient.refetchQueries({ queryKey: queryKeys.me, stale: true }),
      [queryClient],
    ),
  );
}
