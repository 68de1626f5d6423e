import { createIdentityProviders } from './adapters/openIdConnect/index.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import { createSocketPushSender } from './adapters/socketPushSender.ts';
import { createStripeProvider } from './adapters/stripe/index.ts';
import { systemClock } from './adapters/systemClock.ts';
import { createInfrastructure } from './src/context.ts';
import { runMain, waitForShutdownSignal } from './src/lifecycle.ts';
import { startServer } from './src/server.ts';
import { readSettings } from './src/settings.ts';

await runMain(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const settings = readSettings(process.env);
  const infrastructure = createInfrastructure(settings, systemClock);
  const stopServer = await startServer({
    ...infrastructure,
    mailer: createSmtpMailer(settings),
    pushSender: createSocketPushSender(infrastructure),
    paymentProvider: createStripeProvider(process.env),
    identityProviders: createIdentityProviders(process.env),
  });
  await shutdownSignal;
  await stopServer();
});
