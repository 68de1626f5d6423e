import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { User, UserPatch } from '@unfurl/contract';
import { patchCurrentUser } from '../../services/currentUser';
import { useApi } from '../useApi';
import { useSession } from '../useSession';

export function useUpdateUser(): UseMutationResult<User, Error, UserPatch> {
  const api = useApi();
  const { setUser } = useSession();
  return useMutation({
    mutationFn: (patch: UserPatch) => patchCurrentUser(api, patch),
    onSuccess: setUser,
  });
}
