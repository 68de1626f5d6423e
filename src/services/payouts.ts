import type {
  MonthlyTakings,
  OnboardingLink,
  OwedRefund,
  PagedList,
  PayoutAccount,
  PayoutSetupInput,
  Refund,
} from '@unfurl/contract';
import type { HttpClient } from './httpClient';

/** A teacher can `retry` a refund or record it as `repaid`. A student can `waive` it. */
export type RefundAction = 'retry' | 'repaid' | 'waive';

export function fetchPayoutAccount(api: HttpClient, signal: AbortSignal): Promise<PayoutAccount> {
  return api.get('/me/payouts', { signal });
}

export function createOnboardingLink(
  api: HttpClient,
  input: PayoutSetupInput,
): Promise<OnboardingLink> {
  return api.post('/me/payouts', input);
}

export function fetchTakings(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<PagedList<MonthlyTakings>> {
  return api.get('/me/takings', { query: { cursor }, signal });
}

export function fetchOwedRefunds(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<PagedList<OwedRefund>> {
  return api.get('/me/refunds', { query: { cursor }, signal });
}

export function sendRefundAction(
  api: HttpClient,
  refundId: string,
  action: RefundAction,
): Promise<Refund> {
  return api.post(`/refunds/${refundId}/${action}`);
}
