import Stripe from 'stripe';
import {
  AmountRefusedError,
  PaymentProviderError,
  type PaymentProvider,
} from '../../src/ports/paymentProvider.ts';
import type { Environment } from '../../src/settings.ts';
import { createAccount, createOnboardingUrl, getAccount } from './accounts.ts';
import { closeCheckout, createCheckout, createRefund, getPayment } from './payments.ts';
import { readStripeSettings, type StripeSettings } from './settings.ts';
import { parseWebhook } from './webhooks.ts';

// Two attempts must fit into the 15 seconds for which the app waits.
const CLIENT_CONFIG = { timeout: 5000, maxNetworkRetries: 1, telemetry: false };

function throwProviderError(error: unknown): never {
  if (!(error instanceof Stripe.errors.StripeError)) throw error;
  const message = `${error.type} (request ${error.requestId}): ${error.message}`;
  const isAmountRefused = error.code === 'amount_too_small' || error.code === 'amount_too_large';
  throw isAmountRefused ? new AmountRefusedError(message) : new PaymentProviderError(message);
}

export function adaptStripeClient(stripe: Stripe, settings: StripeSettings): PaymentProvider {
  return {
    // Stripe does not support its hosted onboarding in a web view.
    onboardingOpensIn: 'browser',
    countries: settings.countries,
    createAccount: request => createAccount(stripe, request).catch(throwProviderError),
    createOnboardingUrl: (accountId, returnUrl) =>
      createOnboardingUrl(stripe, accountId, returnUrl).catch(throwProviderError),
    getAccount: accountId => getAccount(stripe, accountId).catch(throwProviderError),
    createCheckout: request => createCheckout(stripe, request).catch(throwProviderError),
    getPayment: reference => getPayment(stripe, reference).catch(throwProviderError),
    closeCheckout: reference => closeCheckout(stripe, reference).catch(throwProviderError),
    createRefund: request => createRefund(stripe, request).catch(throwProviderError),
    parseWebhook: (body, headers) => parseWebhook(settings, body, headers),
  };
}

/** Returns null when Stripe is not configured. */
export function createStripeProvider(environment: Environment): PaymentProvider | null {
  const settings = readStripeSettings(environment);
  return settings && adaptStripeClient(new Stripe(settings.secretKey, CLIENT_CONFIG), settings);
}
