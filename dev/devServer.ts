import { systemClock } from '../server/adapters/systemClock.ts';
import { migrateDatabase } from '../server/src/db/migrate.ts';
import { startServer } from '../server/src/server.ts';
import { createDevContext, type DevContext } from './devContext.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from './localDatabase.ts';
import { createSamplesIfMissing } from './samples/createSamples.ts';
import { startSmtpServer, type ReceivedMail } from './stand-ins/smtpServer.ts';

const PORT = process.env.PORT || '4000';

export const DEV_SERVER_URL = process.env.PUBLIC_URL || `http://127.0.0.1:${PORT}`;

export interface DevServer {
  context: DevContext;
  stop: () => Promise<void>;
}

function printMail({ recipient, subject, text = '' }: ReceivedMail): void {
  console.log(`\nMail to ${recipient}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
}

export async function startDevServer({
  withSamples,
}: {
  withSamples: boolean;
}): Promise<DevServer> {
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl('unfurl_dev');
  await createDatabaseIfMissing(databaseUrl);
  const smtpServer = process.env.SMTP_URL ? null : await startSmtpServer(printMail);

  const environment = {
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    PORT,
    PUBLIC_URL: DEV_SERVER_URL,
    SMTP_URL: smtpServer?.url ?? process.env.SMTP_URL,
  };
  const context = await createDevContext(environment, systemClock);
  if (withSamples) {
    await migrateDatabase(databaseUrl, context.logger);
    await createSamplesIfMissing(context);
  }
  const stopServer = await startServer(context, context.middleware);

  async function stop(): Promise<void> {
    await stopServer();
    await smtpServer?.stop();
  }

  return { context, stop };
}
