import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { MonthlyTakings, PayoutAccount, PayoutSetupInput } from '@unfurl/contract';
import { createOnboardingLink, fetchPayoutAccount, fetchTakings } from '../../services/payouts';
import { useApi } from '../useApi';
import { useDevice } from '../useDevice';
import { useCurrentUser } from '../useSession';
import { useStackNavigation } from '../useStackNavigation';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

/** Fails with `payments_disabled` on a server without a card processor. */
export function usePayoutAccount(): UseQueryResult<PayoutAccount> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { teacher } = useCurrentUser();
  return useQuery({
    queryKey: [...queryKeys.payouts, 'account'],
    async queryFn({ signal }) {
      const account = await fetchPayoutAccount(api, signal);
      if (account.status !== teacher?.payoutStatus) {
        await queryClient.invalidateQueries({ queryKey: queryKeys.me, exact: true });
      }
      return account;
    },
    // Onboarding can end in the system browser, so each return to the app asks again.
    staleTime: 0,
  });
}

/** Opens the provider's onboarding, in the web view or the system browser as the server says. */
export function useConnectPayouts(): UseMutationResult<void, Error, PayoutSetupInput> {
  const api = useApi();
  const { links } = useDevice();
  const navigation = useStackNavigation();
  return useMutation({
    async mutationFn(input) {
      const { url, opensIn } = await createOnboardingLink(api, input);
      if (opensIn === 'browser') await links.openUrl(url);
      else navigation.navigate('PayoutOnboarding', { url });
    },
  });
}

export function useTakings(): PagedQueryResult<MonthlyTakings> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.payouts, 'takings'],
    fetchPage: ({ cursor, signal }) => fetchTakings(api, cursor, signal),
  });
}
