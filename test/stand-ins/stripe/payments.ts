import { Router, type Request } from 'express';
import type { Clock } from '../../../server/src/ports/clock.ts';
import { requireAccount, type FakeAccount } from './accounts.ts';
import { generateId, rejectUnknownParameters, requireCondition } from './protocol.ts';

export interface FakeRefund {
  id: string;
  payment_intent: string;
  amount: number;
  currency: string;
  status: 'pending' | 'succeeded' | 'failed';
}

/** A Checkout Session, with the PaymentIntent and the charge that paying it creates. */
export interface FakeSession {
  id: string;
  accountId: string;
  intentId: string;
  amount: number;
  currency: string;
  status: 'open' | 'complete' | 'expired';
  isDisputed: boolean;
  refunds: FakeRefund[];
}

export interface FakeState {
  accounts: Map<string, FakeAccount>;
  sessions: FakeSession[];
  /** The status in which each new refund starts. */
  refundStatus: FakeRefund['status'];
}

// Leaves out payment_method_types, which this API version no longer has.
const SESSION_PARAMETERS = [
  'adaptive_pricing',
  'allowed_payment_method_types',
  'cancel_url',
  'client_reference_id',
  'expires_at',
  'line_items',
  'mode',
  'payment_intent_data',
  'submit_type',
  'success_url',
];

function renderSession(session: FakeSession, expand: unknown[] = []) {
  const { id, intentId, amount, currency, status } = session;
  const intent = expand.includes('payment_intent.latest_charge')
    ? { id: intentId, latest_charge: { amount, currency, disputed: session.isDisputed } }
    : intentId;
  return {
    id,
    status,
    url: status === 'open' ? `https://checkout.stripe.example/${id}` : null,
    payment_status: status === 'complete' ? 'paid' : 'unpaid',
    payment_intent: status === 'complete' ? intent : null,
  };
}

export function addRefund(state: FakeState, session: FakeSession, amount?: number) {
  const remainingAmount = session.refunds
    .filter(refund => refund.status !== 'failed')
    .reduce((remainder, refund) => remainder - refund.amount, session.amount);
  requireCondition(session.status === 'complete', 'The PaymentIntent has no successful charge');
  requireCondition(!session.isDisputed, 'The charge is disputed', { code: 'charge_disputed' });
  requireCondition(remainingAmount > 0, 'The charge has already been refunded', {
    code: 'charge_already_refunded',
  });
  const refund = {
    id: generateId('re'),
    payment_intent: session.intentId,
    amount: amount ?? remainingAmount,
    currency: session.currency,
    status: state.refundStatus,
  };
  session.refunds.push(refund);
  return refund;
}

function createSession(state: FakeState, request: Request, now: Date): FakeSession {
  const { body } = request;
  const accountId = request.get('stripe-account') ?? '';
  const account = requireAccount(state.accounts, accountId);
  const { currency, unit_amount } = body.line_items[0].price_data;
  const amount = unit_amount * body.line_items[0].quantity;
  const lifetimeMinutes = (body.expires_at * 1000 - now.getTime()) / 60_000;

  rejectUnknownParameters(body, SESSION_PARAMETERS);
  requireCondition(account.cardStatus === 'active', 'The account cannot make charges');
  requireCondition(body.mode === 'payment', 'A one-time price needs the mode payment');
  requireCondition(Number.isInteger(amount), 'unit_amount must be an integer');
  // The minimum applies after conversion, and every fake account settles in euros.
  requireCondition(
    currency !== 'inr' || amount >= 5000,
    'The amount must convert to €0.50 or more',
    {
      code: 'amount_too_small',
    },
  );
  requireCondition(currency !== 'isk' || amount % 100 === 0, 'An ISK amount must end in 00');
  requireCondition(
    lifetimeMinutes >= 30 && lifetimeMinutes <= 24 * 60,
    'expires_at must be 30 minutes to 24 hours from now',
  );
  return {
    id: generateId('cs'),
    accountId,
    intentId: generateId('pi'),
    amount,
    currency,
    status: 'open',
    isDisputed: false,
    refunds: [],
  };
}

export function createPaymentRouter(state: FakeState, clock: Clock) {
  /** An object of a direct charge exists only for requests with its account's header. */
  function findSession(request: Request, field: 'id' | 'intentId', value: unknown) {
    const session = state.sessions.find(
      candidate =>
        candidate[field] === value && candidate.accountId === request.get('stripe-account'),
    );
    requireCondition(session, `No such object: ${value}`, {
      status: 404,
      code: 'resource_missing',
    });
    return session;
  }

  return Router()
    .post('/v1/checkout/sessions', (request, response) => {
      const session = createSession(state, request, clock.now());
      state.sessions.push(session);
      response.json(renderSession(session));
    })
    .get('/v1/checkout/sessions/:id', (request, response) => {
      const session = findSession(request, 'id', request.params.id);
      response.json(renderSession(session, [request.query.expand].flat()));
    })
    .post('/v1/checkout/sessions/:id/expire', (request, response) => {
      const session = findSession(request, 'id', request.params.id);
      requireCondition(session.status === 'open', 'Only an open session can be expired');
      session.status = 'expired';
      response.json(renderSession(session));
    })
    .post('/v1/refunds', (request, response) => {
      response.json(
        addRefund(state, findSession(request, 'intentId', request.body.payment_intent)),
      );
    })
    .get('/v1/refunds', (request, response) => {
      const { refunds } = findSession(request, 'intentId', request.query.payment_intent);
      response.json({ object: 'list', data: refunds, has_more: false });
    });
}
