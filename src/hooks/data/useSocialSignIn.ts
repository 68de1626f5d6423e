import { useMutation } from '@tanstack/react-query';
import type { SignInProvider, UnlinkedIdentity } from '@unfurl/contract';
import { useEffect, useState } from 'react';
import {
  finishSocialSignIn,
  parseReturnCode,
  startSocialSignIn,
} from '../../services/socialSignIn';
import { useAppServices } from '../useAppServices';

export interface SocialSignIn {
  startSignIn: (provider: SignInProvider) => void;
  /** The provider whose page is being opened. */
  startingProviderId: string | null;
  isFinishing: boolean;
  error: Error | null;
  /** Set after the first sign-in with an identity, until an e-mail code links it to an account. */
  unlinkedIdentity: (UnlinkedIdentity & { providerName: string }) | null;
  discardIdentity: () => void;
}

export function useSocialSignIn(): SocialSignIn {
  const { api, device, sessionManager } = useAppServices();
  const [unlinkedIdentity, setUnlinkedIdentity] = useState<SocialSignIn['unlinkedIdentity']>(null);

  const finish = useMutation({
    // Mutations in one scope run in turn, so a repeated link finds the attempt already closed.
    scope: { id: 'finishSocialSignIn' },
    async mutationFn(code: string) {
      const outcome = await finishSocialSignIn(api, device, code);
      if (!outcome) return;
      const { result, providerName } = outcome;
      if ('token' in result) await sessionManager.signIn(result);
      else setUnlinkedIdentity({ ...result, providerName });
    },
  });
  const start = useMutation({
    mutationFn: (provider: SignInProvider) => startSocialSignIn(api, device, provider),
    onMutate: finish.reset,
  });

  const redeemCode = finish.mutate;
  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = parseReturnCode(url);
      if (code) redeemCode(code);
    }
    void device.links.getInitialUrl().then(handleUrl);
    return device.links.addUrlListener(handleUrl);
  }, [device, redeemCode]);

  return {
    startSignIn: start.mutate,
    startingProviderId: start.isPending ? start.variables.id : null,
    isFinishing: finish.isPending,
    error: start.error ?? finish.error,
    unlinkedIdentity,
    discardIdentity: () => setUnlinkedIdentity(null),
  };
}
