import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CodeChallenge, SessionRequest } from '@unfurl/contract';
import { createSession, requestSignInCode } from '../../services/auth';
import { linkIdentity } from '../../services/socialSignIn';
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

/** With `linkToken`, signing in also links that social identity to the account. */
export function useSignInWithCode(
  linkToken?: string,
): UseMutationResult<void, Error, SessionRequest> {
  const api = useApi();
  const { signIn } = useSession();
  return useMutation({
    async mutationFn(request: SessionRequest) {
      const grant = linkToken
        ? await linkIdentity(api, { ...request, linkToken })
        : await createSession(api, request);
      await signIn(grant);
    },
  });
}
