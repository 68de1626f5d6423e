import Stripe from 'stripe';
import type { AccountRequest, AccountSnapshot } from '../../src/ports/paymentProvider.ts';

/** The teacher owns a full Stripe account and bears its fees and losses, so the platform has none. */
export async function createAccount(stripe: Stripe, request: AccountRequest): Promise<string> {
  const account = await stripe.v2.core.accounts.create(
    {
      contact_email: request.email,
      display_name: request.displayName || undefined,
      dashboard: 'full',
      identity: { country: request.country },
      defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
      configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
    },
    { idempotencyKey: request.idempotencyKey },
  );
  return account.id;
}

export async function createOnboardingUrl(
  stripe: Stripe,
  accountId: string,
  returnUrl: string,
): Promise<string> {
  const link = await stripe.v2.core.accountLinks.create({
    account: accountId,
    use_case: {
      type: 'account_onboarding',
      // Only a signed-in teacher may get a new link, so an expired one also leads back to the app.
      account_onboarding: { return_url: returnUrl, refresh_url: returnUrl },
    },
  });
  return link.url;
}

function toAccountSnapshot(account: Stripe.V2.Core.Account): AccountSnapshot {
  if (account.closed) return { status: 'none', needsDetails: false };

  const capabilities = account.configuration?.merchant?.capabilities;
  const cardStatus = capabilities?.card_payments?.status;
  if (cardStatus === 'rejected' || cardStatus === 'unsupported') {
    return { status: 'rejected', needsDetails: false };
  }
  if (cardStatus === 'active' && capabilities?.stripe_balance?.payouts?.status === 'active') {
    return { status: 'active', needsDetails: false };
  }
  const needsDetails = (account.requirements?.entries ?? []).some(
    entry =>
      entry.awaiting_action_from === 'user' && entry.minimum_deadline.status !== 'eventually_due',
  );
  return { status: 'pending', needsDetails };
}

export async function getAccount(stripe: Stripe, accountId: string): Promise<AccountSnapshot> {
  try {
    const account = await stripe.v2.core.accounts.retrieve(accountId, {
      include: ['configuration.merchant', 'requirements'],
    });
    return toAccountSnapshot(account);
  } catch (error) {
    const isDisconnected =
      error instanceof Stripe.errors.StripeError &&
      (error.statusCode === 403 || error.statusCode === 404);
    if (isDisconnected) return { status: 'none', needsDetails: false };
    throw error;
  }
}
