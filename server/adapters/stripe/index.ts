import type { PaymentProvider } from '../../src/ports/paymentProvider.ts';
import type { Environment } from '../../src/settings.ts';

export function createStripeProvider(_environment: Environment): PaymentProvider | null {
  return null;
}
