import type { Router } from 'express';
import type { Infrastructure } from '../../../server/src/context.ts';
import type { PaymentProvider } from '../../../server/src/ports/paymentProvider.ts';
import { createControls, type PaymentControls } from './controls.ts';
import { createPageRouter } from './pages.ts';
import { createProvider } from './provider.ts';
import { createSchema } from './schema.ts';

export interface PaymentStandIn extends PaymentControls {
  provider: PaymentProvider;
  /** Serves the payment page and the onboarding page. */
  router: Router;
}

/** Creates a card processor that moves no money and keeps its state in the server's database. */
export async function createPaymentStandIn(
  infrastructure: Infrastructure,
): Promise<PaymentStandIn> {
  await createSchema(infrastructure.db);
  const provider = createProvider(infrastructure);
  const controls = createControls({ ...infrastructure, paymentProvider: provider });
  return { ...controls, provider, router: createPageRouter(infrastructure.db, controls) };
}
