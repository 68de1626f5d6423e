import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createDevContext } from '../../dev/devContext.ts';
import { startSmtpServer, type ReceivedMail } from '../../dev/stand-ins/smtpServer.ts';
import { mountApplication } from '../../server/src/application.ts';
import { closeInfrastructure, type ServerContext } from '../../server/src/context.ts';
import { createExpressServer } from '../../server/src/http/expressServer.ts';
import type { Environment } from '../../server/src/settings.ts';
import { createHttpClient } from './httpClient.ts';
import { createJobControls } from './jobs.ts';
import { createTestClock } from './testClock.ts';
import { createTestDatabase } from './testDatabase.ts';

export interface TestServerOptions {
  environment?: Environment;
  adapters?: Partial<Pick<ServerContext, 'paymentProvider' | 'identityProviders'>>;
}

/**
 * Starts the real server in this process, with its own database and SMTP server. The clock stands
 * still, and jobs run only when the test asks.
 */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const inbox: ReceivedMail[] = [];
  const smtpServer = await startSmtpServer(mail => inbox.push(mail));
  const { app, httpServer } = createExpressServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const clock = createTestClock();
  const environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    SMTP_URL: smtpServer.url,
    PUBLIC_URL: url,
    LOG_LEVEL: 'error',
    ...options.environment,
  };
  const context = { ...(await createDevContext(environment, clock)), ...options.adapters };
  const application = await mountApplication(context, { app, httpServer }, context.middleware);
  const { closeJobPool, ...jobControls } = createJobControls(context, application.jobs);

  async function stop() {
    await application.closeSockets();
    httpServer.close().closeAllConnections();
    // Requests that are still in flight fail once the pool closes.
    context.logger.level = 'silent';
    context.mailer.close();
    await Promise.all([closeInfrastructure(context), closeJobPool()]);
    await smtpServer.stop();
    await database.drop();
  }

  return {
    url,
    environment,
    context,
    db: context.db,
    clock,
    routes: application.routes,
    payments: context.paymentStandIn,
    /** A client without a session. */
    anonymous: createHttpClient(url),
    getMailsTo: (user: { email: string }) => inbox.filter(mail => mail.recipient === user.email),
    getPushesTo: (user: { id: string }) =>
      context.pushSender.sent.filter(push => push.userIds.includes(user.id)),
    ...jobControls,
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
