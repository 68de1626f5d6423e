import type { Currency, OnboardingLink, PayoutStatus } from '@unfurl/contract';
import type { IncomingHttpHeaders } from 'node:http';

/** The provider was unreachable or refused the call. The call may still have taken effect. */
export class PaymentProviderError extends Error {}

/** The amount is outside the provider's limits once converted to the account's own currency. */
export class AmountRefusedError extends PaymentProviderError {}

/** A webhook request did not come from the provider. */
export class InvalidSignatureError extends Error {}

export interface AccountRequest {
  idempotencyKey: string;
  email: string;
  displayName: string;
  country: string;
}

export interface AccountSnapshot {
  status: PayoutStatus;
  needsDetails: boolean;
}

export interface CheckoutRequest {
  /** Also the idempotency key. */
  paymentId: string;
  accountId: string;
  /** In ISO 4217 minor units, like every amount in this interface. */
  amountMinor: number;
  currency: Currency;
  description: string;
  holdExpiresAt: Date;
  returnUrl: string;
  backUrl: string;
}

export interface CheckoutReference {
  accountId: string;
  checkoutId: string;
}

export interface PaidSnapshot {
  status: 'paid';
  chargeId: string;
  paidMinor: number;
  currency: string;
  /** The sums of the succeeded and of the pending refunds. A failed refund counts in neither. */
  refundedMinor: number;
  pendingRefundMinor: number;
  isDisputed: boolean;
}

/** A declined card leaves the status `open`. `failed` and `closed` are final. */
export type PaymentSnapshot = { status: 'open' | 'failed' | 'closed' } | PaidSnapshot;

export interface RefundRequest {
  accountId: string;
  chargeId: string;
  idempotencyKey: string;
}

/** Names what changed, never how: notices repeat and arrive out of order. */
export type ProviderNotice =
  | { subject: 'account'; accountId: string }
  /** `objectId` is a checkout id or a charge id. */
  | { subject: 'payment'; accountId: string; objectId: string };

/** A card processor. Every asynchronous method rejects with a PaymentProviderError. */
export interface PaymentProvider {
  onboardingOpensIn: OnboardingLink['opensIn'];
  /** The ISO 3166-1 codes of the countries served. The first is the default. */
  countries: [string, ...string[]];
  /** Resolves to the account id. */
  createAccount(request: AccountRequest): Promise<string>;
  createOnboardingUrl(accountId: string, returnUrl: string): Promise<string>;
  getAccount(accountId: string): Promise<AccountSnapshot>;
  createCheckout(request: CheckoutRequest): Promise<{ checkoutId: string; url: string }>;
  getPayment(reference: CheckoutReference): Promise<PaymentSnapshot>;
  /** Stops the page from taking money. Does nothing when it is no longer open. */
  closeCheckout(reference: CheckoutReference): Promise<void>;
  /** Refunds whatever remains of the charge. Does nothing when none remains or it is disputed. */
  createRefund(request: RefundRequest): Promise<void>;
  /** Returns null for a webhook that concerns nothing of ours. Throws an InvalidSignatureError. */
  parseWebhook(body: Buffer, headers: IncomingHttpHeaders): ProviderNotice | null;
}
