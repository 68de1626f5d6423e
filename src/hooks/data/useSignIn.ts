import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CodeChallenge, SessionRequest } from '@unfurl/contract';
import { createSession, requestSignInCode } from '../../services/auth';
import { useApi } from '../useApi';
import { useAppServices } from '../useAppServices';
import { useSession } from '../useSession';

export interface SentCode extends CodeChallenge {
  email: string;
  sentAt: Date;
}

export function useSendSignInCode(): UseMutationResult<SentCode, Error, string> {
  const { api, serverClock } = useAppServices();
  return useMutation({
    async mutationFn(email: string) {
      const { challengeId } = await requestSignInCode(api, email);
      return { challengeId, email, sentAt: serverClock.getNow() };
    },
  });
}

export function useSignInWithCode(): UseMutationResult<void, Error, SessionRequest> {
  const api = useApi();
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (request: SessionRequest) => signIn(await createSession(api, request)),
  });
}
