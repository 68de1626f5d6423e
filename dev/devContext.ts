import type { RequestHandler } from 'express';
import { createIdentityProviders } from '../server/adapters/openIdConnect/index.ts';
import { createSmtpMailer } from '../server/adapters/smtpMailer.ts';
import { createSocketPushSender } from '../server/adapters/socketPushSender.ts';
import { createInfrastructure, type ServerContext } from '../server/src/context.ts';
import type { Clock } from '../server/src/ports/clock.ts';
import { readSettings, type Environment } from '../server/src/settings.ts';
import { createPaymentStandIn, type PaymentStandIn } from '../test/stand-ins/payments/index.ts';
import { previewMiddleware } from './previewMiddleware.ts';
import { createMemoryPushSender, type MemoryPushSender } from './stand-ins/memoryPushSender.ts';

const DEFAULT_ENVIRONMENT: Environment = {
  MAIL_FROM: 'Unfurl <hello@unfurl.example>',
  SECRET_KEY: 'development-only-secret-key-0123456789',
  // Every client shares the loopback address, and scripts call far faster than a person does.
  REQUESTS_PER_MINUTE: '1000000',
  SIGN_INS_PER_IP_HOUR: '1000000',
};

export interface DevContext extends ServerContext {
  pushSender: MemoryPushSender;
  paymentStandIn: PaymentStandIn;
  middleware: RequestHandler[];
}

/** Builds the server's context with the stand-ins. The dev server and the tests share it. */
export async function createDevContext(
  environment: Environment,
  clock: Clock,
): Promise<DevContext> {
  const settings = readSettings({ ...DEFAULT_ENVIRONMENT, ...environment });
  const infrastructure = createInfrastructure(settings, clock);
  const paymentStandIn = await createPaymentStandIn(infrastructure);
  return {
    ...infrastructure,
    mailer: createSmtpMailer(settings),
    pushSender: createMemoryPushSender(createSocketPushSender(infrastructure)),
    paymentProvider: paymentStandIn.provider,
    identityProviders: createIdentityProviders(environment),
    paymentStandIn,
    middleware: [previewMiddleware, paymentStandIn.router],
  };
}
