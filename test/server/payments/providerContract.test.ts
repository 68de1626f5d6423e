import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { PaymentProviderError } from '../../../server/src/ports/paymentProvider.ts';
import { startStripeFake } from '../../stand-ins/stripe/index.ts';
import { addRefund } from '../../stand-ins/stripe/payments.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { createTestClock } from '../../support/testClock.ts';

const server = setUpTestServer();
const stripe = await startStripeFake(createTestClock());
afterAll(stripe.stop);

// A driver does what people and banks do at the provider.
const standInDriver = {
  getProvider: () => server.payments.provider,
  approveAccount: accountId => server.payments.setAccountStatus(accountId, 'active'),
  payCheckout: paymentId => server.payments.settleCheckout({ paymentId }, 'paid'),
  refundPart: (paymentId, amount) => server.payments.refundInDashboard({ paymentId }, amount),
  disputePayment: paymentId => server.payments.disputePayment({ paymentId }),
  setRefundStatus: refundStatus => server.payments.setFaults({ refundStatus }),
};
const stripeDriver = {
  getProvider: () => stripe.provider,
  approveAccount: id => stripe.updateAccount(id, { cardStatus: 'active', payoutsStatus: 'active' }),
  payCheckout: id => (stripe.getSession(id).status = 'complete'),
  refundPart: (id, amount) => addRefund(stripe.state, stripe.getSession(id), amount),
  disputePayment: id => (stripe.getSession(id).isDisputed = true),
  setRefundStatus: status => (stripe.state.refundStatus = status),
};

describe.each([
  ['the stand-in', standInDriver],
  ['the Stripe adapter', stripeDriver],
])('%s', (_name, driver) => {
  let provider;
  beforeEach(async () => {
    provider = driver.getProvider();
    await driver.setRefundStatus('succeeded');
  });

  function createAccount(idempotencyKey = randomUUID()) {
    const owner = { email: 'mira@example.com', displayName: 'Mira Shah', country: 'DE' };
    return provider.createAccount({ idempotencyKey, ...owner });
  }

  async function openCheckout(fields = {}) {
    const accountId = await createAccount();
    await driver.approveAccount(accountId);
    const request = {
      paymentId: randomUUID(),
      accountId,
      amountMinor: 2400,
      currency: 'EUR',
      description: 'Slow flow',
      holdExpiresAt: new Date(server.clock.getTimeAfter({ minutes: 15 })),
      returnUrl: `${server.url}/return`,
      backUrl: `${server.url}/back`,
      ...fields,
    };
    const { checkoutId } = await provider.createCheckout(request);
    return { accountId, checkoutId, request };
  }

  async function openPaidCheckout(fields) {
    const checkout = await openCheckout(fields);
    await driver.payCheckout(checkout.checkoutId);
    return checkout;
  }

  /** Returns the payment's snapshot after the request. */
  async function requestRefund(checkout, idempotencyKey = randomUUID()) {
    const { chargeId } = await provider.getPayment(checkout);
    await provider.createRefund({ accountId: checkout.accountId, chargeId, idempotencyKey });
    return provider.getPayment(checkout);
  }

  test('a new account needs details until it is approved', async () => {
    const accountId = await createAccount();
    expect(await provider.getAccount(accountId)).toEqual({ status: 'pending', needsDetails: true });
    await driver.approveAccount(accountId);
    expect(await provider.getAccount(accountId)).toEqual({ status: 'active', needsDetails: false });
  });

  test('a repeated key returns the same account', async () => {
    const idempotencyKey = randomUUID();
    expect(await createAccount(idempotencyKey)).toBe(await createAccount(idempotencyKey));
  });

  test('an unknown account has the status none', async () => {
    expect((await provider.getAccount('acct_unknown')).status).toBe('none');
  });

  test('an account has an onboarding URL', async () => {
    expect(await provider.createOnboardingUrl(await createAccount(), server.url)).toMatch(/^http/);
  });

  test('a payment id has one checkout', async () => {
    const { checkoutId, request } = await openCheckout();
    expect((await provider.createCheckout(request)).checkoutId).toBe(checkoutId);
  });

  test('a checkout is invisible to another account', async () => {
    const reference = { ...(await openCheckout()), accountId: await createAccount() };
    await expect(provider.getPayment(reference)).rejects.toThrow(PaymentProviderError);
  });

  test('a checkout is open until it is closed, which can be repeated', async () => {
    const checkout = await openCheckout();
    expect(await provider.getPayment(checkout)).toEqual({ status: 'open' });
    await provider.closeCheckout(checkout);
    await provider.closeCheckout(checkout);
    expect(await provider.getPayment(checkout)).toEqual({ status: 'closed' });
  });

  test('closing a paid checkout leaves it paid', async () => {
    const checkout = await openPaidCheckout();
    await provider.closeCheckout(checkout);
    expect((await provider.getPayment(checkout)).status).toBe('paid');
  });

  test.each(['EUR', 'JPY', 'ISK', 'HUF'])('%s keeps its ISO minor units', async currency => {
    const snapshot = await requestRefund(await openPaidCheckout({ amountMinor: 17_550, currency }));
    expect(snapshot).toMatchObject({ currency, paidMinor: 17_550, refundedMinor: 17_550 });
  });

  test('a refund covers only what remains', async () => {
    const checkout = await openPaidCheckout();
    await driver.refundPart(checkout.checkoutId, 400);
    await requestRefund(checkout);
    expect((await requestRefund(checkout)).refundedMinor).toBe(2400);
  });

  test('a pending refund is reported apart from succeeded ones', async () => {
    await driver.setRefundStatus('pending');
    const snapshot = await requestRefund(await openPaidCheckout());
    expect(snapshot).toMatchObject({ refundedMinor: 0, pendingRefundMinor: 2400 });
  });

  test('a failed refund is repeated only under a new key', async () => {
    const checkout = await openPaidCheckout();
    await driver.setRefundStatus('failed');
    await requestRefund(checkout, 'first');
    await driver.setRefundStatus('succeeded');
    expect((await requestRefund(checkout, 'first')).refundedMinor).toBe(0);
    expect((await requestRefund(checkout, 'second')).refundedMinor).toBe(2400);
  });

  test('a disputed payment is not refunded', async () => {
    const checkout = await openPaidCheckout();
    await driver.disputePayment(checkout.checkoutId);
    expect(await requestRefund(checkout)).toMatchObject({ isDisputed: true, refundedMinor: 0 });
  });
});
