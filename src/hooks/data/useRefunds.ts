import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { OwedRefund, Refund } from '@unfurl/contract';
import { fetchOwedRefunds, sendRefundAction, type RefundAction } from '../../services/payouts';
import { useApi } from '../useApi';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

const KEYS_WITH_REFUNDS = [
  queryKeys.payouts,
  queryKeys.registrations,
  queryKeys.schedule,
  queryKeys.event,
  queryKeys.deletionBlockers,
];

/** The refunds that the signed-in teacher still owes. */
export function useOwedRefunds(): PagedQueryResult<OwedRefund> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.payouts, 'refunds'],
    fetchPage: ({ cursor, signal }) => fetchOwedRefunds(api, cursor, signal),
  });
}

/** `mutate` takes the refund's id. */
export function useRefundAction(action: RefundAction): UseMutationResult<Refund, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: refundId => sendRefundAction(api, refundId, action),
    onSettled() {
      for (const queryKey of KEYS_WITH_REFUNDS) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
