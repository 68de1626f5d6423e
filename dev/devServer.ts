import { systemClock } from '../server/adapters/systemClock.ts';
import { startServer } from '../server/src/server.ts';
import { createDevContext, type DevContext } from './devContext.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from './localDatabase.ts';
import { startSmtpServer, type ReceivedMail } from './stand-ins/smtpServer.ts';

export interface DevServer {
  context: DevContext;
  stop: () => Promise<void>;
}

function printMail({ recipient, subject, text = '' }: ReceivedMail): void {
  console.log(`\nMail to ${recipient}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
}

export async function startDevServer(): Promise<DevServer> {
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl('unfurl_dev');
  const port = process.env.PORT || '4000';
  await createDatabaseIfMissing(databaseUrl);
  const smtpServer = process.env.SMTP_URL ? null : await startSmtpServer(printMail);

  const environment = {
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT: port,
    SMTP_URL: smtpServer?.url ?? process.env.SMTP_URL,
  };
  const context = await createDevContext(environment, systemClock);
  const stopServer = await startServer(context, context.middleware);

  async function stop(): Promise<void> {
    await stopServer();
    await smtpServer?.stop();
  }

  return { context, stop };
}
