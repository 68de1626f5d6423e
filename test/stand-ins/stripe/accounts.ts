import { Router } from 'express';
import { generateId, rejectUnknownParameters, requireCondition } from './protocol.ts';

type CapabilityStatus = 'active' | 'pending' | 'restricted' | 'rejected' | 'unsupported';

export interface FakeAccount {
  cardStatus: CapabilityStatus;
  payoutsStatus: CapabilityStatus;
  awaitingActionFrom: 'user' | 'stripe' | null;
  isClosed: boolean;
  isDisconnected: boolean;
}

export function requireAccount(accounts: Map<string, FakeAccount>, accountId = '') {
  const account = accounts.get(accountId);
  requireCondition(account && !account.isDisconnected, `No access to account '${accountId}'`, {
    status: 403,
    code: 'account_invalid',
  });
  return account;
}

/** A section that `include` does not name is null. */
function renderAccount(id: string, account: FakeAccount, include: unknown[]) {
  const capabilities = {
    card_payments: { status: account.cardStatus },
    stripe_balance: { payouts: { status: account.payoutsStatus } },
  };
  const entries = [
    { awaiting_action_from: 'user', minimum_deadline: { status: 'eventually_due' } },
  ];
  if (account.awaitingActionFrom) {
    entries.push({
      awaiting_action_from: account.awaitingActionFrom,
      minimum_deadline: { status: 'past_due' },
    });
  }
  return {
    id,
    object: 'v2.core.account',
    closed: account.isClosed,
    configuration: include.includes('configuration.merchant')
      ? { merchant: { capabilities } }
      : null,
    requirements: include.includes('requirements') ? { entries } : null,
  };
}

export function createAccountRouter(accounts: Map<string, FakeAccount>) {
  return Router()
    .post('/v2/core/accounts', ({ body }, response) => {
      const { fees_collector, losses_collector } = body.defaults?.responsibilities ?? {};
      requireCondition(body.contact_email, 'A merchant needs contact_email');
      requireCondition(body.identity?.country, 'A merchant needs identity.country');
      requireCondition(
        body.dashboard === 'full' && fees_collector === 'stripe' && losses_collector === 'stripe',
        'A full dashboard needs Stripe as fees_collector and losses_collector',
      );
      requireCondition(
        body.configuration?.merchant?.capabilities?.card_payments?.requested,
        'card_payments is not requested',
      );
      const id = generateId('acct');
      const account: FakeAccount = {
        cardStatus: 'restricted',
        payoutsStatus: 'restricted',
        awaitingActionFrom: 'user',
        isClosed: false,
        isDisconnected: false,
      };
      accounts.set(id, account);
      response.json(renderAccount(id, account, []));
    })
    .get('/v2/core/accounts/:id', ({ params, query }, response) => {
      const account = requireAccount(accounts, params.id);
      response.json(renderAccount(params.id, account, [query.include].flat()));
    })
    .post('/v2/core/account_links', ({ body }, response) => {
      requireAccount(accounts, body.account);
      const { type, account_onboarding: options } = body.use_case;
      requireCondition(type === 'account_onboarding' && options?.refresh_url, 'Invalid use_case');
      rejectUnknownParameters(options, ['refresh_url', 'return_url', 'collection_options']);
      response.json({ url: `https://connect.stripe.example/${generateId('link')}` });
    });
}
