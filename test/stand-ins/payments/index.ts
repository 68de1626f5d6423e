import { Router } from 'express';
import type { Infrastructure } from '../../../server/src/context.ts';
import type { PaymentProvider } from '../../../server/src/ports/paymentProvider.ts';

export interface PaymentStandIn {
  provider: PaymentProvider;
  router: Router;
}

export async function createPaymentStandIn(
  _infrastructure: Infrastructure,
): Promise<PaymentStandIn> {
  return { provider: {}, router: Router() };
}
